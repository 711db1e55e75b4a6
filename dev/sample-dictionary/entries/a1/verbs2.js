export default `
mõtlema | verb | A1
  forms: mõtlema, mõelda/mõtelda, mõtlen, mõeldud/mõteldud
  sense: think | ду́мать | думати | penser | denken
  definition: peas mõtteid liigutama
  government: kellele, millele
  picture: 🤔
  example: Ma mõtlen tihti sinule. | Я часто думаю о тебе.

mängima | verb | A1
  forms: mängima, mängida, mängin, mängitud
  sense: play | игра́ть | грати | jouer | spielen
  definition: lõbu pärast midagi tegema
  government: mida, millega
  picture: 🎲
  example: Lapsed mängivad toas. | Дети играют в комнате.

müüma | verb | A1
  forms: müüma, müüa, müün, müüdud
  irregular: IndPrIps müüakse
  sense: sell | продава́ть | продавати | vendre | verkaufen
  definition: midagi raha eest ära andma
  government: mida, kellele
  example: Turul müüakse õunu. | На рынке продают яблоки.

nõudma | verb | A1
  forms: nõudma, nõuda, nõuan, nõutud
  sense: demand, require | тре́бовать | вимагати | exiger | fordern
  definition: ütlema, et midagi peab tegema või andma
  government: mida
  example: See töö nõuab aega. | Эта работа требует времени.

nägema | verb | A1
  forms: nägema, näha, näen, nähtud
  irregular: IndIpfSg1 nägin, PtsPtPs näinud, ImpPrPl2 nähke, IndPrIps nähakse
  sense: see | ви́деть | бачити | voir | sehen
  definition: silmadega märkama
  government: keda, mida
  picture: 👀
  example: Ma näen aknast merd. | Я вижу из окна море.

näitama | verb | A1
  forms: näitama, näidata, näitan, näidatud
  sense: show | пока́зывать | показувати | montrer | zeigen
  definition: laskma kellelgi midagi näha
  government: mida, kellele
  example: Palun näidake piletit. | Покажите, пожалуйста, билет.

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

ootama | verb | A1
  forms: ootama, oodata, ootan, oodatud
  sense: wait, expect | ждать | чекати | attendre | warten
  definition: paigal olema, kuni keegi tuleb või miski juhtub
  government: keda, mida
  example: Ma ootan bussi. | Я жду автобус.

oskama | verb | A1
  forms: oskama, osata, oskan, osatud
  sense: know how, can | уме́ть | уміти | savoir | können
  definition: midagi teha suutma, sest see on õpitud
  government: mida teha
  example: Kas sa oskad ujuda? | Ты умеешь плавать?

ostma | verb | A1
  forms: ostma, osta, ostan, ostetud
  sense: buy | покупа́ть | купувати | acheter | kaufen
  definition: raha eest midagi endale saama
  government: mida
  picture: 🛒
  example: Ma ostsin uue telefoni. | Я купил новый телефон.

otsima | verb | A1
  forms: otsima, otsida, otsin, otsitud
  sense: look for, search | иска́ть | шукати | chercher | suchen
  definition: püüdma midagi leida
  government: keda, mida
  picture: 🔍
  example: Ma otsin tööd. | Я ищу работу.

paistma | verb | A1
  forms: paistma, paista, paistan, paistetud
  sense: shine | свети́ть | світити | briller | scheinen
  definition: valgust andma
  example: Täna paistab päike. | Сегодня светит солнце.
  sense: seem | каза́ться | здаватися | sembler | wirken
  definition: mingit muljet jätma
  example: Paistab, et hakkab sadama. | Кажется, начинается дождь.

paluma | verb | A1
  forms: paluma, paluda, palun, palutud
  sense: ask, request | проси́ть | просити | demander, prier | bitten
  definition: viisakalt ütlema, mida sa soovid
  government: mida, kellelt
  example: Ta palus minult abi. | Он попросил у меня помощи.

panema | verb | A1
  forms: panema, panna, panen, pandud
  irregular: IndIpfSg1 panin, PtsPtPs pannud, ImpPrPl2 pange, IndPrIps pannakse
  sense: put | класть, ста́вить | класти, ставити | mettre | legen, stellen
  definition: midagi kuhugi asetama
  government: mida, kuhu
  example: Pane raamat lauale. | Положи книгу на стол.

pesema | verb | A1
  forms: pesema, pesta, pesen, pestud
  irregular: IndIpfSg1 pesin
  sense: wash | мыть | мити | laver | waschen
  definition: veega puhtaks tegema
  government: mida
  picture: 🧼
  example: Isa peseb autot. | Папа моет машину.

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
  irregular: IndIpfSg1 pidin, ImpPrSg2 -, ImpPrPl2 -, SupIn -, SupEl -, SupTr -, SupAb -
  irregular: Ger -, PtsPrPs -
  sense: must, have to | быть до́лжным | мусити | devoir | müssen
  definition: näitab, et midagi on kindlasti vaja teha
  government: mida tegema
  example: Ma pean tööle minema. | Я должен идти на работу.

puhkama | verb | A1
  forms: puhkama, puhata, puhkan, puhatud
  sense: rest | отдыха́ть | відпочивати | se reposer | sich ausruhen
  definition: mitte töötama, et jõudu koguda
  example: Suvel puhkame maal. | Летом мы отдыхаем в деревне.

rääkima | verb | A1
  forms: rääkima, rääkida, räägin, räägitud
  sense: speak, talk | говори́ть | говорити | parler | sprechen
  definition: sõnadega mõtteid edasi andma
  government: kellega, millest
  picture: 🗣️
  example: Palun rääkige aeglaselt. | Говорите, пожалуйста, медленно.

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

sadama | verb | A1
  forms: sadama, sadada, sajan, sajatud
  sense: rain, fall | идти́, выпада́ть | іти, падати | pleuvoir, tomber | regnen, fallen
  definition: vihma või lumena alla tulema
  example: Eile sadas terve päeva. | Вчера весь день шёл дождь.

seisma | verb | A1
  forms: seisma, seista, seisan, seistud
  sense: stand | стоя́ть | стояти | être debout | stehen
  definition: püsti ühe koha peal olema
  example: Auto seisab maja ees. | Машина стоит перед домом.

sobima | verb | A1
  forms: sobima, sobida, sobin, sobitud
  sense: suit, fit | подходи́ть | пасувати, підходити | convenir | passen
  definition: kellegi jaoks hea või õige olema
  government: kellele
  example: See aeg sobib mulle. | Это время мне подходит.
`;
