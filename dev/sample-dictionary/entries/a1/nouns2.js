export default `
keel | noun | A1
  forms: keel, keele, keelt, keelde, keelte, keeli
  sense: language | язы́к | мова | langue | Sprache
  definition: sõnad ja reeglid, mille abil inimesed räägivad
  picture: 💬
  example: Ma õpin eesti keelt. | Я учу эстонский язык.
  sense: tongue | язы́к | язик | langue | Zunge
  definition: liikuv osa suus, millega tuntakse maitset
  example: Näita arstile keelt. | Покажи врачу язык.

kell | noun | A1
  forms: kell, kella, kella, kella, kellade, kelli/kellasid
  sense: clock, watch | часы́ | годинник | horloge, montre | Uhr
  definition: asi, mis näitab aega
  picture: ⏰
  example: Seinal on suur kell. | На стене большие часы.
  sense: o'clock | час | година | heure | Uhrzeit
  definition: sõna, millega öeldakse aega
  example: Mis kell on? | Который час?
  sense: bell | звоно́к, ко́локол | дзвінок, дзвін | cloche, sonnette | Glocke, Klingel
  definition: asi, mis heliseb
  example: Kas sa kuuled kiriku kella? | Ты слышишь церковный колокол?

kevad | noun | A1
  forms: kevad, kevade, kevadet, -, kevadete, kevadeid
  sense: spring | весна́ | весна | printemps | Frühling
  definition: aastaaeg talve ja suve vahel
  picture: 🌷
  example: Kevadel tulevad linnud tagasi. | Весной птицы возвращаются.

kino | noun | A1
  forms: kino, kino, kino, kinno, kinode, kinosid
  sense: cinema | кино́ | кіно | cinéma | Kino
  definition: koht, kus näidatakse filme
  picture: 🎦
  example: Me käisime eile kinos. | Вчера мы ходили в кино.

kiri | noun | A1
  forms: kiri, kirja, kirja, kirja, kirjade, kirju/kirjasid
  sense: letter | письмо́ | лист | lettre | Brief
  definition: tekst, mille üks inimene teisele saadab
  picture: ✉️
  example: Sain emalt kirja. | Я получил письмо от мамы.
  sense: script, print | шрифт | шрифт | écriture | Schrift
  definition: tähed, millega tekst on kirjutatud
  example: Selle raamatu kiri on liiga väike. | В этой книге слишком мелкий шрифт.

klaas | noun | A1
  forms: klaas, klaasi, klaasi, klaasi, klaaside, klaase/klaasisid
  sense: glass | стака́н, стекло́ | склянка, скло | verre | Glas
  definition: läbipaistev nõu, millest juuakse
  example: Ma jõin klaasi piima. | Я выпил стакан молока.

kodu | noun | A1
  forms: kodu, kodu, kodu, koju, kodude, kodusid
  sense: home | дом | дім, домівка | foyer, maison | Zuhause
  definition: koht, kus inimene elab
  picture: 🏡
  example: Ma olen õhtul kodus. | Вечером я дома.

koer | noun | A1
  forms: koer, koera, koera, koera, koerte, koeri/koerasid, -
  forms: koer, koera, koera, koera, koerade, koeri/koerasid
  sense: dog | соба́ка, пёс | собака, пес | chien | Hund
  definition: koduloom, kes haugub
  picture: 🐕
  example: Koer jookseb aias. | Собака бегает в саду.

koht | noun | A1
  forms: koht, koha, kohta, kohta, kohtade, kohti/kohtasid
  sense: place, spot | ме́сто | місце | endroit, lieu | Ort, Platz
  definition: ala või punkt, kus miski asub
  example: See on ilus koht. | Это красивое место.
  sense: seat | сиде́нье | сидіння | place | Sitzplatz
  definition: iste bussis, kinos või teatris
  example: Kas see koht on vaba? | Это место свободно?

kohv | noun | A1
  forms: kohv, kohvi, kohvi, kohvi, kohvide, kohve/kohvisid
  sense: coffee | ко́фе | кава | café | Kaffee
  definition: kuum tume jook, mis teeb erksaks
  picture: ☕
  example: Palun üks kohv piimaga. | Один кофе с молоком, пожалуйста.

kohvik | noun | A1
  forms: kohvik, kohviku, kohvikut, -, kohvikute, kohvikuid
  sense: café | кафе́ | кафе, кавʼярня | café | Café
  definition: koht, kus saab kohvi juua ja süüa
  example: Saame kohvikus kokku. | Встретимся в кафе.

kolmapäev | noun | A1
  forms: kolmapäev, kolmapäeva, kolmapäeva, kolmapäeva, kolmapäevade, kolmapäevi/kolmapäevasid
  sense: Wednesday | среда́ | середа | mercredi | Mittwoch
  definition: nädala kolmas päev
  example: Eksam on kolmapäeval. | Экзамен в среду.

kontsert | noun | A1
  forms: kontsert, kontserdi, kontserti, kontserti, kontsertide, kontserte/kontsertisid
  sense: concert | конце́рт | концерт | concert | Konzert
  definition: üritus, kus esitatakse muusikat
  example: Kontsert algab kell seitse. | Концерт начинается в семь.

kook | noun | A1
  forms: kook, koogi, kooki, kooki, kookide, kooke/kookisid
  sense: cake | пиро́жное, пиро́г | тістечко, пиріг | gâteau | Kuchen
  definition: magus toit, mida küpsetatakse ahjus
  picture: 🍰
  example: Vanaema tegi kooki. | Бабушка пекла пирог.

kool | noun | A1
  forms: kool, kooli, kooli, kooli, koolide, koole/koolisid
  sense: school | шко́ла | школа | école | Schule
  definition: koht, kus lapsed õpivad
  picture: 🏫
  example: Lapsed lähevad hommikul kooli. | Утром дети идут в школу.

kord | noun | A1
  forms: kord, korra, korda, korda, kordade, kordi/kordasid
  sense: time, occasion | раз | раз | fois | Mal
  definition: üks juhtum mitmest
  example: Ma olen Tartus käinud kaks korda. | Я был в Тарту два раза.
  sense: order | поря́док | порядок | ordre | Ordnung
  definition: olek, kus kõik on omal kohal
  example: Kõik on korras. | Всё в порядке.

korter | noun | A1
  forms: korter, korteri, korterit, -, korterite, kortereid
  sense: flat, apartment | кварти́ра | квартира | appartement | Wohnung
  definition: ühe pere toad suures majas
  picture: 🏢
  example: Meie korteris on kolm tuba. | В нашей квартире три комнаты.

kott | noun | A1
  forms: kott, koti, kotti, kotti, kottide, kotte/kottisid
  sense: bag | су́мка | сумка | sac | Tasche
  definition: ese, mille sees asju kantakse
  picture: 👜
  example: Raamat on kotis. | Книга в сумке.

kuu | noun | A1
  forms: kuu, kuu, kuud, -, kuude, kuid/kuusid
  sense: month | ме́сяц | місяць | mois | Monat
  definition: umbes kolmkümmend päeva
  picture: 📅
  example: Ma olen siin elanud kolm kuud. | Я живу здесь три месяца.
  sense: moon | луна́ | місяць | lune | Mond
  definition: hele taevakeha, mida näeb öösel
  example: Öösel paistab kuu. | Ночью светит луна.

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

liha | noun | A1
  forms: liha, liha, liha, lihha, lihade, lihasid
  sense: meat | мя́со | мʼясо | viande | Fleisch
  definition: looma keha osa, mida süüakse
  picture: 🥩
  example: Ma ei söö liha. | Я не ем мяса.
`;
