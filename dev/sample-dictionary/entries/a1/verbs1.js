export default `
aitama | verb | A1
  forms: aitama, aidata, aitan, aidatud
  sense: help | помога́ть | допомагати | aider | helfen
  definition: tegema midagi, et teisel oleks kergem
  government: keda
  example: Palun aidake mind! | Помогите мне, пожалуйста!

algama | verb | A1
  forms: algama, alata, algan, alatud
  sense: begin, start | начина́ться | починатися | commencer | beginnen
  definition: pihta hakkama
  example: Film algab kell kaheksa. | Фильм начинается в восемь.

alustama | verb | A1
  forms: alustama, alustada, alustan, alustatud
  sense: begin, start | начина́ть | починати | commencer | beginnen
  definition: midagi tegema hakkama
  government: mida
  example: Ma alustan tööd kell üheksa. | Я начинаю работу в девять.

andma | verb | A1
  forms: andma, anda, annan, antud
  sense: give | дава́ть | давати | donner | geben
  definition: midagi teise kätte ulatama
  government: mida, kellele
  example: Anna mulle natuke aega. | Дай мне немного времени.

armastama | verb | A1
  forms: armastama, armastada, armastan, armastatud
  sense: love | люби́ть | любити, кохати | aimer | lieben
  definition: kedagi või midagi väga kalliks pidama
  government: keda, mida
  picture: 🥰
  example: Ma armastan sind. | Я тебя люблю.

arvama | verb | A1
  forms: arvama, arvata, arvan, arvatud
  sense: think, suppose | счита́ть, полага́ть | вважати, гадати | penser, croire | meinen
  definition: mingil seisukohal olema
  government: millest
  example: Mida sina sellest arvad? | Что ты об этом думаешь?

asuma | verb | A1
  forms: asuma, asuda, asun, asutud
  sense: be located | находи́ться | знаходитися | se trouver | sich befinden
  definition: mingis kohas olema
  government: kus
  example: Kool asub pargi kõrval. | Школа находится рядом с парком.

elama | verb | A1
  forms: elama, elada, elan, elatud
  sense: live | жить | жити | vivre, habiter | leben, wohnen
  definition: elus olema või kuskil kodu omama
  government: kus
  example: Ma elan Tallinnas. | Я живу в Таллинне.

hakkama | verb | A1
  forms: hakkama, hakata, hakkan, hakatud
  sense: start, begin | начина́ть | починати | commencer | anfangen
  definition: mingit tegevust alustama
  government: mida tegema
  example: Ma hakkan eesti keelt õppima. | Я начинаю учить эстонский.

helistama | verb | A1
  forms: helistama, helistada, helistan, helistatud
  sense: call, phone | звони́ть | дзвонити, телефонувати | appeler, téléphoner | anrufen
  definition: telefoniga kellegagi ühendust võtma
  government: kellele
  example: Ma helistan sulle õhtul. | Я позвоню тебе вечером.

istuma | verb | A1
  forms: istuma, istuda, istun, istutud
  sense: sit | сиде́ть | сидіти | être assis | sitzen
  definition: toolil või muul istmel olema
  example: Me istume kohvikus. | Мы сидим в кафе.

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

jooma | verb | A1
  forms: jooma, juua, joon, joodud
  irregular: IndIpfSg1 jõin, IndPrIps juuakse
  sense: drink | пить | пити | boire | trinken
  definition: vedelikku alla neelama
  government: mida
  example: Ma joon palju vett. | Я пью много воды.

kasutama | verb | A1
  forms: kasutama, kasutada, kasutan, kasutatud
  sense: use | испо́льзовать | використовувати | utiliser | benutzen
  definition: millegi abil midagi tegema
  government: mida
  example: Kas ma võin su telefoni kasutada? | Можно воспользоваться твоим телефоном?

kasvama | verb | A1
  forms: kasvama, kasvada, kasvan, kasvatud
  sense: grow | расти́ | рости | grandir, pousser | wachsen
  definition: suuremaks saama
  picture: 🌱
  example: Lapsed kasvavad kiiresti. | Дети быстро растут.

kirjutama | verb | A1
  forms: kirjutama, kirjutada, kirjutan, kirjutatud
  sense: write | писа́ть | писати | écrire | schreiben
  definition: tähti ja sõnu paberile või arvutisse panema
  government: mida, kellele
  picture: ✍️
  example: Ma kirjutan sõbrale kirja. | Я пишу другу письмо.

kuulama | verb | A1
  forms: kuulama, kuulata, kuulan, kuulatud
  sense: listen | слу́шать | слухати | écouter | zuhören
  definition: tähelepanelikult kuulda püüdma
  government: keda, mida
  picture: 🎧
  example: Kuula mind! | Послушай меня!

kuulma | verb | A1
  forms: kuulma, kuulda, kuulen, kuuldud
  sense: hear | слы́шать | чути | entendre | hören
  definition: kõrvadega heli tajuma
  government: keda, mida
  picture: 👂
  example: Ma ei kuule sind. | Я тебя не слышу.

käima | verb | A1
  forms: käima, käia, käin, käidud
  irregular: IndPrIps käiakse
  sense: walk, attend, go | ходи́ть | ходити | marcher, fréquenter | gehen, besuchen
  definition: kuhugi minema ja tagasi tulema
  government: kus
  example: Ma käin iga päev tööl. | Я каждый день хожу на работу.

küsima | verb | A1
  forms: küsima, küsida, küsin, küsitud
  sense: ask | спра́шивать | питати | demander | fragen
  definition: ütlema midagi, et vastust saada
  government: mida, kellelt
  example: Küsi õpetajalt! | Спроси у учителя!

laulma | verb | A1
  forms: laulma, laulda, laulan, lauldud
  sense: sing | петь | співати | chanter | singen
  definition: häälega muusikat tegema
  picture: 🎤
  example: Lapsed laulavad hästi. | Дети хорошо поют.

leidma | verb | A1
  forms: leidma, leida, leian, leitud
  sense: find | находи́ть | знаходити | trouver | finden
  definition: otsitud asja kätte saama
  government: mida
  example: Ta leidis uue töö. | Он нашёл новую работу.

liikuma | verb | A1
  forms: liikuma, liikuda, liigun, liigutud
  sense: move | дви́гаться | рухатися | bouger | sich bewegen
  definition: ühest kohast teise minema
  example: Rong hakkas liikuma. | Поезд тронулся.

lugema | verb | A1
  forms: lugema, lugeda, loen, loetud
  sense: read | чита́ть | читати | lire | lesen
  definition: kirjutatud teksti vaatama ja mõistma
  government: mida
  example: Isa loeb ajalehte. | Папа читает газету.
  sense: count | счита́ть | рахувати | compter | zählen
  definition: arve järjest ütlema
  example: Laps loeb kümneni. | Ребёнок считает до десяти.

lõppema | verb | A1
  forms: lõppema, lõppeda, lõpen/lõppen, lõpetud/lõppetud
  sense: end, finish | конча́ться | закінчуватися | finir | enden
  definition: läbi saama
  example: Tund lõpeb kell kolm. | Урок кончается в три.

magama | verb | A1
  forms: magama, magada, magan, magatud
  sense: sleep | спать | спати | dormir | schlafen
  definition: unes olema
  picture: 😴
  example: Laps magab juba. | Ребёнок уже спит.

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

meeldima | verb | A1
  forms: meeldima, meeldida, meeldin, meelditud
  sense: please, appeal | нра́виться | подобатися | plaire | gefallen
  definition: kellegi meelest hea olema
  government: kellele
  example: Mulle meeldib see linn. | Мне нравится этот город.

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
`;
