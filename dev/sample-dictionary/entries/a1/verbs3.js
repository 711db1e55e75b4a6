export default `
soovima | verb | A1
  forms: soovima, soovida, soovin, soovitud
  sense: wish | жела́ть | бажати | souhaiter | wünschen
  definition: midagi tahtma
  government: mida, kellele
  example: Mida te soovite? | Что вы желаете?

sõitma | verb | A1
  forms: sõitma, sõita, sõidan, sõidetud
  sense: ride, drive, travel | е́хать | їхати | rouler, voyager | fahren
  definition: sõidukiga liikuma
  government: millega, kuhu
  example: Me sõidame homme Tallinna. | Завтра мы едем в Таллинн.

sööma | verb | A1
  forms: sööma, süüa, söön, söödud
  irregular: IndIpfSg1 sõin, IndPrIps süüakse
  sense: eat | есть | їсти | manger | essen
  definition: toitu suhu panema ja alla neelama
  government: mida
  example: Me sööme kell üks. | Мы едим в час.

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

toimuma | verb | A1
  forms: toimuma, toimuda, toimun, toimutud
  sense: take place, happen | происходи́ть | відбуватися | avoir lieu | stattfinden
  definition: mingil ajal ja mingis kohas olema
  example: Kontsert toimub pargis. | Концерт проходит в парке.

tooma | verb | A1
  forms: tooma, tuua, toon, toodud
  irregular: IndIpfSg1 tõin, IndPrIps tuuakse
  sense: bring | приноси́ть | приносити | apporter | bringen, holen
  definition: midagi siia kandma
  government: mida, kellele
  example: Too mulle klaas vett. | Принеси мне стакан воды.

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

tundma | verb | A1
  forms: tundma, tunda, tunnen, tuntud
  sense: feel | чу́вствовать | відчувати | sentir | fühlen
  definition: midagi kehas või hinges kogema
  government: mida
  example: Ma tunnen end hästi. | Я хорошо себя чувствую.
  sense: know | знать | знати | connaître | kennen
  definition: kellegagi tuttav olema
  government: keda
  example: Kas sa tunned teda? | Ты его знаешь?

tõusma | verb | A1
  forms: tõusma, tõusta, tõusen, tõustud
  sense: rise | поднима́ться | підніматися | monter, se lever | steigen
  definition: kõrgemale liikuma või suuremaks muutuma
  example: Hinnad tõusevad. | Цены растут.
  sense: get up | встава́ть | вставати | se lever | aufstehen
  definition: voodist või toolilt püsti tulema
  example: Ma tõusen kell seitse. | Я встаю в семь часов.

tähendama | verb | A1
  forms: tähendama, tähendada, tähendan, tähendatud
  sense: mean | зна́чить | означати | signifier | bedeuten
  definition: mingit mõtet kandma
  government: mida
  example: Mida see sõna tähendab? | Что значит это слово?

töötama | verb | A1
  forms: töötama, töötada, töötan, töötatud
  sense: work | рабо́тать | працювати | travailler | arbeiten
  definition: tööd tegema
  government: kus, kellena
  example: Ma töötan koolis. | Я работаю в школе.
  sense: function | де́йствовать | діяти | fonctionner | funktionieren
  definition: masina kohta: korras olema
  example: Mu telefon ei tööta. | Мой телефон не работает.

ujuma | verb | A1
  forms: ujuma, ujuda, ujun, ujutud
  sense: swim | пла́вать | плавати | nager | schwimmen
  definition: vees edasi liikuma
  picture: 🏊
  example: Mulle meeldib meres ujuda. | Я люблю плавать в море.

unustama | verb | A1
  forms: unustama, unustada, unustan, unustatud
  sense: forget | забыва́ть | забувати | oublier | vergessen
  definition: enam mitte mäletama
  government: mida
  example: Ma unustasin võtme koju. | Я забыл ключ дома.

uskuma | verb | A1
  forms: uskuma, uskuda, usun, usutud/ustud
  sense: believe | ве́рить | вірити | croire | glauben
  definition: arvama, et miski on tõsi
  government: keda, mida
  example: Ma usun sind. | Я тебе верю.

vaatama | verb | A1
  forms: vaatama, vaadata, vaatan, vaadatud
  sense: watch, look | смотре́ть | дивитися | regarder | schauen, ansehen
  definition: silmi millegi poole suunama
  government: keda, mida
  example: Õhtul vaatame filmi. | Вечером мы посмотрим фильм.

vabandama | verb | A1
  forms: vabandama, vabandada, vabandan, vabandatud
  sense: excuse, apologise | извиня́ть | вибачати | excuser | entschuldigen
  definition: andeks paluma või andma
  example: Vabandage, kus on jaam? | Извините, где вокзал?

valima | verb | A1
  forms: valima, valida, valin, valitud
  sense: choose | выбира́ть | вибирати | choisir | wählen
  definition: mitme seast ühte võtma
  government: mida
  example: Vali üks raamat. | Выбери одну книгу.

valutama | verb | A1
  forms: valutama, valutada, valutan, valutatud
  sense: ache, hurt | боле́ть | боліти | faire mal | wehtun
  definition: valus olema
  example: Mu pea valutab. | У меня болит голова.

vastama | verb | A1
  forms: vastama, vastata, vastan, vastatud
  sense: answer, reply | отвеча́ть | відповідати | répondre | antworten
  definition: küsimuse peale midagi ütlema
  government: kellele, millele
  example: Palun vasta mu küsimusele. | Ответь, пожалуйста, на мой вопрос.

viima | verb | A1
  forms: viima, viia, viin, viidud
  irregular: IndPrIps viiakse
  sense: take, carry | отводи́ть, относи́ть | відводити, відносити | emmener, emporter | bringen
  definition: kedagi või midagi siit teise kohta toimetama
  government: keda, kuhu
  example: Isa viib lapse lasteaeda. | Папа отводит ребёнка в детский сад.

võima | verb | A1
  forms: võima, võida, võin, võidud
  sense: may, can | мочь | могти | pouvoir | dürfen, können
  definition: näitab, et miski on lubatud või võimalik
  government: mida teha
  example: Kas ma võin sisse tulla? | Можно войти?

võtma | verb | A1
  forms: võtma, võtta, võtan, võetud
  sense: take | брать, взять | брати, взяти | prendre | nehmen
  definition: midagi kätte või endaga kaasa haarama
  government: mida
  example: Võta üks õun! | Возьми яблоко!
  sense: require | занима́ть | займати | demander | dauern
  definition: aega või jõudu nõudma
  example: See töö võtab palju aega. | Эта работа занимает много времени.

õpetama | verb | A1
  forms: õpetama, õpetada, õpetan, õpetatud
  sense: teach | учи́ть, преподава́ть | навчати | enseigner | lehren, unterrichten
  definition: teisele teadmisi andma
  government: mida, kellele
  example: Ta õpetab lastele muusikat. | Она преподаёт детям музыку.

õppima | verb | A1
  forms: õppima, õppida, õpin, õpitud
  sense: learn, study | учи́ться, изуча́ть | вчитися, вивчати | apprendre, étudier | lernen
  definition: uusi teadmisi või oskusi omandama
  government: mida
  picture: 📚
  example: Mu tütar õpib Tartus. | Моя дочь учится в Тарту.

ütlema | verb | A1
  forms: ütlema, öelda/ütelda, ütlen, öeldud/üteldud
  sense: say, tell | сказа́ть | сказати | dire | sagen
  definition: midagi sõnadega teatama
  government: mida, kellele
  example: Mida sa ütlesid? | Что ты сказал?
`;
