export default `
elama | verb | A1
  forms: elama, elada, elan, elatud
  sense: live | жить | жити | vivre, habiter | leben, wohnen
  definition: elus olema või kuskil kodu omama
  government: kus
  example: Ma elan Tallinnas. | Я живу в Таллинне.

helistama | verb | A1
  forms: helistama, helistada, helistan, helistatud
  sense: call, phone | звони́ть | дзвонити, телефонувати | appeler, téléphoner | anrufen
  definition: telefoniga kellegagi ühendust võtma
  government: kellele
  example: Ma helistan sulle õhtul. | Я позвоню тебе вечером.

jooksma | verb | A1
  forms: jooksma, joosta, jooksen, joostud
  sense: run | бежа́ть, бе́гать | бігти, бігати | courir | laufen, rennen
  definition: jalgadel väga kiiresti liikuma
  picture: 🏃
  example: Poiss jookseb kooli. | Мальчик бежит в школу.
  sense: flow | течь | текти | couler | fließen
  definition: vedeliku kohta: voolama
  example: Vesi jookseb põrandale. | Вода течёт на пол.
  sense: be showing | идти́ | іти | passer | gezeigt werden
  definition: filmi kohta: kavas olema
  register: kõnek
  example: See film jookseb praegu kinos. | Этот фильм сейчас идёт в кино.

jääma | verb | A1
  forms: jääma, jääda, jään, jäädud
  irregular: IndIpfSg1 jäin
  sense: stay, remain | остава́ться | залишатися | rester | bleiben
  definition: samas kohas edasi olema
  government: kuhu
  example: Ma jään täna koju. | Я сегодня останусь дома.
  sense: become | станови́ться | ставати | devenir | werden
  definition: uude olekusse minema
  government: milliseks
  example: Laps jäi haigeks. | Ребёнок заболел.

kirjutama | verb | A1
  forms: kirjutama, kirjutada, kirjutan, kirjutatud
  sense: write | писа́ть | писати | écrire | schreiben
  definition: tähti ja sõnu paberile või arvutisse panema
  government: mida, kellele
  picture: ✍️
  example: Ma kirjutan sõbrale kirja. | Я пишу другу письмо.

lugema | verb | A1
  forms: lugema, lugeda, loen, loetud
  sense: read | чита́ть | читати | lire | lesen
  definition: kirjutatud teksti vaatama ja mõistma
  government: mida
  example: Isa loeb ajalehte. | Папа читает газету.
  sense: count | счита́ть | рахувати | compter | zählen
  definition: arve järjest ütlema
  example: Laps loeb kümneni. | Ребёнок считает до десяти.

maksma | verb | A1
  forms: maksma, maksta, maksan, makstud
  sense: pay | плати́ть | платити | payer | zahlen, bezahlen
  definition: millegi eest raha andma
  government: mille eest, kellele
  picture: 💳
  example: Kas ma saan kaardiga maksta? | Можно заплатить картой?
  sense: cost | сто́ить | коштувати | coûter | kosten
  definition: mingi hinnaga olema
  example: Kui palju see maksab? | Сколько это стоит?

minema | verb | A1
  forms: minema, minna, lähen, mindud
  irregular: IndPrPl1 läheme/lähme, IndIpfSg1 läksin, IndIpfSg3 läks, PtsPtPs läinud
  irregular: ImpPrSg2 mine, ImpPrPl1 mingem/läki, ImpPrPl2 minge, IndPrIps minnakse
  sense: go | идти́, е́хать | іти, їхати | aller | gehen
  definition: siit kuhugi mujale liikuma
  government: kuhu, mida tegema
  example: Me läheme õhtul kinno. | Вечером мы идём в кино.
  sense: become, turn | станови́ться | ставати | devenir | werden
  definition: teistsuguseks muutuma
  government: milliseks
  example: Ilm läheb külmaks. | Становится холодно.
  sense: fare | скла́дываться | складатися | se passer | verlaufen
  definition: hästi või halvasti edenema
  government: kellel
  example: Kuidas sul läheb? | Как у тебя дела?

nägema | verb | A1
  forms: nägema, näha, näen, nähtud
  irregular: IndIpfSg1 nägin, PtsPtPs näinud, ImpPrPl2 nähke, IndPrIps nähakse
  sense: see | ви́деть | бачити | voir | sehen
  definition: silmadega märkama
  government: keda, mida
  picture: 👀
  example: Ma näen aknast merd. | Я вижу из окна море.

olema | verb | A1
  forms: olema, olla, olen, oldud
  irregular: IndPrSg3 on, IndPrPl3 on, IndIpfSg1 olin, PtsPtPs olnud, ImpPrPl2 olge
  irregular: IndPrIps ollakse, IndPrPsN pole, IndIpfPsN polnud, KndPrPsN poleks
  irregular: KndPtPsN polnuks, KvtPrPsN polevat, KvtPtPsN polnuvat, IndPrIpsN polda
  irregular: IndIpfIpsN poldud, KndPrIpsN poldaks, KndPtIpsN polduks, KvtPrIpsN poldavat
  irregular: KvtPtIpsN polduvat, InfN polla
  sense: be, exist | быть | бути | être | sein
  definition: näitab, kes, mis, milline või kus keegi on
  example: Ma olen kodus. | Я дома.
  sense: have | име́ть | мати | avoir | haben
  definition: näitab, et miski kuulub kellelegi
  government: kellel
  example: Mul on kaks last. | У меня двое детей.

ostma | verb | A1
  forms: ostma, osta, ostan, ostetud
  sense: buy | покупа́ть | купувати | acheter | kaufen
  definition: raha eest midagi endale saama
  government: mida
  picture: 🛒
  example: Ma ostsin uue telefoni. | Я купил новый телефон.

paluma | verb | A1
  forms: paluma, paluda, palun, palutud
  sense: ask, request | проси́ть | просити | demander, prier | bitten
  definition: viisakalt ütlema, mida sa soovid
  government: mida, kellelt
  example: Ta palus minult abi. | Он попросил у меня помощи.

pidama 1 | verb | A1
  forms: pidama, pidada, pean, peetud
  sense: hold, keep | проводи́ть, держа́ть | проводити, тримати | tenir, organiser | halten, abhalten
  definition: pidu või koosolekut korraldama
  government: mida
  example: Me pidasime eile sünnipäeva. | Вчера мы отмечали день рождения.
  sense: consider | счита́ть | вважати | considérer | halten für
  definition: arvama, et keegi on mingisugune
  government: keda, kelleks
  example: Ma pean teda heaks sõbraks. | Я считаю его хорошим другом.

pidama 2 | verb | A1
  forms: pidama, pidada, pean, -
  irregular: IndIpfSg1 pidin
  sense: must, have to | быть до́лжным | мусити | devoir | müssen
  definition: näitab, et midagi on kindlasti vaja teha
  government: mida tegema
  example: Ma pean tööle minema. | Я должен идти на работу.

saama | verb | A1
  forms: saama, saada, saan, saadud
  irregular: IndIpfSg1 sain
  sense: get, receive | получа́ть | отримувати | recevoir, obtenir | bekommen, erhalten
  definition: kellegi käest midagi endale võtma
  government: mida, kellelt
  example: Ma sain sõbralt kirja. | Я получил письмо от друга.
  sense: can, be able | мочь | могти | pouvoir | können
  definition: võimeline olema midagi tegema
  government: mida teha
  example: Kas sa saad mind aidata? | Ты можешь мне помочь?
  sense: become | станови́ться | ставати | devenir | werden
  definition: kellekski või millekski muutuma
  government: kelleks
  example: Ta tahab saada arstiks. | Она хочет стать врачом.
  sense: reach | попада́ть | потрапляти | parvenir | gelangen
  definition: kuhugi pääsema või jõudma
  government: kuhu
  example: Kuidas ma saan jaama? | Как мне попасть на вокзал?
  sense: turn | исполня́ться | виповнюватися | atteindre | vollenden
  definition: mingi vanuse või ajani jõudma
  example: Kell saab varsti kuus. | Скоро будет шесть часов.
  sense: suffice | хвата́ть | вистачати | suffire | reichen
  definition: küllalt olema
  register: kõnek
  example: Sellest saab küll. | Этого хватит.

tahtma | verb | A1
  forms: tahtma, tahta, tahan, tahetud
  sense: want | хоте́ть | хотіти | vouloir | wollen
  definition: midagi soovima
  government: mida, mida teha
  example: Ma tahan koju minna. | Я хочу пойти домой.

teadma | verb | A1
  forms: teadma, teada, tean, teatud
  sense: know | знать | знати | savoir | wissen
  definition: millegi kohta infot omama
  government: mida
  example: Ma ei tea, kus ta elab. | Я не знаю, где он живёт.

tegema | verb | A1
  forms: tegema, teha, teen, tehtud
  irregular: IndIpfSg1 tegin, PtsPtPs teinud, ImpPrPl2 tehke, IndPrIps tehakse
  sense: do, make | де́лать | робити | faire | machen, tun
  definition: millegagi tegevuses olema
  government: mida
  example: Mida sa täna teed? | Что ты сегодня делаешь?
  sense: prepare | гото́вить | готувати | préparer | zubereiten
  definition: toitu või jooki valmistama
  example: Isa teeb suppi. | Папа готовит суп.

tulema | verb | A1
  forms: tulema, tulla, tulen, tuldud
  irregular: IndIpfSg1 tulin, PtsPtPs tulnud, ImpPrPl2 tulge, IndPrIps tullakse
  sense: come | приходи́ть, приезжа́ть | приходити, приїжджати | venir | kommen
  definition: siia poole liikuma
  government: kuhu, kust
  example: Tule homme meile! | Приходи завтра к нам!
  sense: be necessary | сле́довать | належати | falloir | müssen
  definition: vaja olema
  government: mida teha
  example: Arve tuleb täna maksta. | Счёт нужно оплатить сегодня.

viima | verb | A1
  forms: viima, viia, viin, viidud
  irregular: IndPrIps viiakse
  sense: take, carry | отводи́ть, относи́ть | відводити, відносити | emmener, emporter | bringen
  definition: kedagi või midagi siit teise kohta toimetama
  government: keda, kuhu
  example: Isa viib lapse lasteaeda. | Папа отводит ребёнка в детский сад.

võtma | verb | A1
  forms: võtma, võtta, võtan, võetud
  sense: take | брать, взять | брати, взяти | prendre | nehmen
  definition: midagi kätte või endaga kaasa haarama
  government: mida
  example: Võta üks õun! | Возьми яблоко!
  sense: require | занима́ть | займати | demander | dauern
  definition: aega või jõudu nõudma
  example: See töö võtab palju aega. | Эта работа занимает много времени.
`;
