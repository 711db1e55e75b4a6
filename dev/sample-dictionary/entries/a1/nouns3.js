export default `
käsi | noun | A1
  forms: käsi, käe, kätt, kätte, käte, käsi, käsi
  sense: hand, arm | рука́ | рука | main, bras | Hand, Arm
  definition: keha osa, millega asju võetakse
  picture: ✋
  example: Pese käed puhtaks! | Вымой руки!

köök | noun | A1
  forms: köök, köögi, kööki, kööki, köökide, kööke/köökisid
  sense: kitchen | ку́хня | кухня | cuisine | Küche
  definition: ruum, kus tehakse süüa
  picture: 🍳
  example: Ema on köögis. | Мама на кухне.

küsimus | noun | A1
  forms: küsimus, küsimuse, küsimust, küsimusse, küsimuste, küsimusi
  sense: question | вопро́с | питання | question | Frage
  definition: lause, millele oodatakse vastust
  picture: ❓
  example: Mul on üks küsimus. | У меня есть вопрос.

laev | noun | A1
  forms: laev, laeva, laeva, laeva, laevade, laevu/laevasid
  sense: ship, boat | кора́бль | корабель | bateau | Schiff
  definition: suur sõiduk, mis liigub vee peal
  picture: 🚢
  example: Me sõidame laevaga Soome. | Мы плывём на корабле в Финляндию.

laps | noun | A1
  forms: laps, lapse, last, -, laste, lapsi
  sense: child, kid | ребёнок | дитина | enfant | Kind
  definition: väike poiss või tüdruk
  picture: 🧒
  example: Lapsed mängivad õues. | Дети играют на улице.

laud | noun | A1
  forms: laud, laua, lauda, lauda, laudade, laudu/laudasid
  sense: table, desk | стол | стіл | table | Tisch
  definition: mööbliese, mille taga süüakse või töötatakse
  example: Toit on laual. | Еда на столе.

laul | noun | A1
  forms: laul, laulu, laulu, laulu, laulude, laule/laulusid
  sense: song | пе́сня | пісня | chanson | Lied
  definition: sõnad koos viisiga
  picture: 🎵
  example: See on ilus laul. | Это красивая песня.

laupäev | noun | A1
  forms: laupäev, laupäeva, laupäeva, laupäeva, laupäevade, laupäevi/laupäevasid
  sense: Saturday | суббо́та | субота | samedi | Samstag
  definition: nädala kuues päev
  example: Laupäeval ma ei tööta. | В субботу я не работаю.

leht | noun | A1
  forms: leht, lehe, lehte, lehte, lehtede, lehti/lehtesid
  sense: leaf, sheet | лист | листок, аркуш | feuille | Blatt
  definition: taime roheline osa või üks tükk paberit
  picture: 🍃
  example: Sügisel on lehed kollased. | Осенью листья жёлтые.

leib | noun | A1
  forms: leib, leiva, leiba, leiba, leibade, leibu/leibasid
  sense: bread, rye bread | хлеб | хліб | pain | Brot
  definition: tume rukkijahust küpsetatud toit
  picture: 🍞
  example: Eesti leib on must. | Эстонский хлеб чёрный.

lennuk | noun | A1
  forms: lennuk, lennuki, lennukit, -, lennukite, lennukeid
  sense: plane, aeroplane | самолёт | літак | avion | Flugzeug
  definition: tiibadega sõiduk, mis liigub õhus
  picture: ✈️
  example: Lennuk jõuab kell viis. | Самолёт прибывает в пять.

liha | noun | A1
  forms: liha, liha, liha, lihha, lihade, lihasid
  sense: meat | мя́со | мʼясо | viande | Fleisch
  definition: looma keha osa, mida süüakse
  picture: 🥩
  example: Ma ei söö liha. | Я не ем мяса.

lill | noun | A1
  forms: lill, lille, lille, lille, lillede, lilli/lillesid
  sense: flower | цвето́к | квітка | fleur | Blume
  definition: ilusa õiega taim
  picture: 🌼
  example: Ma tõin emale lilli. | Я принёс маме цветы.

lind | noun | A1
  forms: lind, linnu, lindu, lindu, lindude, linde/lindusid
  sense: bird | пти́ца | птах | oiseau | Vogel
  definition: loom, kellel on tiivad ja suled
  picture: 🐦
  example: Lind laulab aias. | Птица поёт в саду.

linn | noun | A1
  forms: linn, linna, linna, linna, linnade, linnu/linnasid
  sense: city, town | го́род | місто | ville | Stadt
  definition: koht, kus on palju maju, tänavaid ja inimesi
  picture: 🏙️
  example: Ma sõidan homme linna. | Завтра я еду в город.

loom | noun | A1
  forms: loom, looma, looma, looma, loomade, loomi/loomasid
  sense: animal | живо́тное | тварина | animal | Tier
  definition: elusolend, kes liigub ja otsib ise toitu
  picture: 🐾
  example: Metsas elab palju loomi. | В лесу живёт много животных.

lumi | noun | A1
  forms: lumi, lume, lund, lumme, lumede, lumesid
  sense: snow | снег | сніг | neige | Schnee
  definition: valged helbed, mis talvel taevast sajavad
  picture: ❄️
  example: Õues sajab lund. | На улице идёт снег.

lõuna | noun | A1
  forms: lõuna, lõuna, lõunat, -, lõunate, lõunaid
  sense: lunch | обе́д | обід | déjeuner | Mittagessen
  definition: toit, mida süüakse keset päeva
  example: Sööme koos lõunat! | Пообедаем вместе!
  sense: south | юг | південь | sud | Süden
  definition: suund, kus päike on keset päeva
  example: Sügisel lähevad linnud lõunasse. | Осенью птицы улетают на юг.

maa | noun | A1
  forms: maa, maa, maad, maha, maade, maid/maasid
  sense: country, land | страна́, земля́ | країна, земля | pays, terre | Land
  definition: riik või suur ala
  example: Eesti on väike maa. | Эстония — маленькая страна.
  sense: countryside | дере́вня | село | campagne | Land
  definition: ala väljaspool linna
  example: Vanaema elab maal. | Бабушка живёт в деревне.
  sense: ground | земля́ | земля | sol | Boden
  definition: pind, mille peal me käime
  example: Maa on lumest valge. | Земля белая от снега.

maailm | noun | A1
  forms: maailm, maailma, maailma, maailma, maailmade, maailmu/maailmasid
  sense: world | мир | світ | monde | Welt
  definition: kõik maad ja inimesed
  picture: 🌍
  example: Maailm on suur. | Мир велик.

mahl | noun | A1
  forms: mahl, mahla, mahla, mahla, mahlade, mahlu/mahlasid
  sense: juice | сок | сік | jus | Saft
  definition: puuviljadest või marjadest tehtud jook
  picture: 🧃
  example: Laps joob mahla. | Ребёнок пьёт сок.

maja | noun | A1
  forms: maja, maja, maja, majja, majade, maju/majasid
  sense: house, building | дом, зда́ние | будинок, дім | maison, bâtiment | Haus, Gebäude
  definition: ehitis, milles elatakse või tehakse tööd
  picture: 🏠
  example: Meie maja asub mere ääres. | Наш дом стоит у моря.
  sense: household | дома́шние | домашні | maisonnée | Hausgemeinschaft
  definition: kõik inimesed, kes elavad ühes hoones
  example: Terve maja magab veel. | Весь дом ещё спит.
  sense: institution | учрежде́ние | установа | établissement | Einrichtung
  definition: asutus ja selle ruumid
  example: Arst ei ole täna majas. | Врача сегодня нет на месте.

mees | noun | A1
  forms: mees, mehe, meest, -, meeste, mehi
  sense: man | мужчи́на | чоловік | homme | Mann
  definition: täiskasvanud meessoost inimene
  picture: 👨
  example: Kes see mees on? | Кто этот мужчина?
  sense: husband | муж | чоловік | mari | Ehemann
  definition: meessoost abikaasa
  example: Minu mees on arst. | Мой муж — врач.

meri | noun | A1
  forms: meri, mere, merd, merre, merede, meresid
  sense: sea | мо́ре | море | mer | Meer
  definition: väga suur soolase veega ala
  picture: 🌊
  example: Suvel ujume meres. | Летом мы купаемся в море.

mets | noun | A1
  forms: mets, metsa, metsa, metsa, metsade, metsi/metsasid
  sense: forest | лес | ліс | forêt | Wald
  definition: suur ala, kus kasvavad puud
  picture: 🌲
  example: Me jalutame metsas. | Мы гуляем в лесу.
`;
