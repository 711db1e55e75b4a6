export default `
jäätis | noun | A1
  forms: jäätis, jäätise, jäätist, jäätisse, jäätiste, jäätisi/jäätiseid
  sense: ice cream | моро́женое | морозиво | glace | Eis, Speiseeis
  definition: külm magus toit, mida tehakse koorest
  picture: 🍦
  example: Suvel sööme palju jäätist. | Летом мы едим много мороженого.

kaart | noun | A1
  forms: kaart, kaardi, kaarti, kaarti, kaartide, kaarte/kaartisid
  sense: card | ка́рта, ка́рточка | картка | carte | Karte
  definition: väike plastist asi, millega saab maksta
  example: Ma maksan kaardiga. | Я заплачу картой.
  sense: map | ка́рта | мапа | plan | Landkarte
  definition: joonis, mis näitab, kus kohad asuvad
  example: Näita mulle kaardil, kus sa elad. | Покажи мне на карте, где ты живёшь.

kala | noun | A1
  forms: kala, kala, kala, -, kalade, kalu/kalasid
  sense: fish | ры́ба | риба | poisson | Fisch
  definition: loom, kes elab ja ujub vees
  picture: 🐟
  example: Täna sööme kala. | Сегодня мы едим рыбу.

kartul | noun | A1
  forms: kartul, kartuli, kartulit, -, kartulite, kartuleid
  sense: potato | карто́фель | картопля | pomme de terre | Kartoffel
  definition: köögivili, mis kasvab mulla sees
  picture: 🥔
  example: Me sööme liha ja kartuleid. | Мы едим мясо с картошкой.

kass | noun | A1
  forms: kass, kassi, kassi, kassi, kasside, kasse/kassisid
  sense: cat | ко́шка, кот | кішка, кіт | chat | Katze
  definition: väike koduloom, kes püüab hiiri
  picture: 🐈
  example: Kass magab tooli peal. | Кошка спит на стуле.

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

kõht | noun | A1
  forms: kõht, kõhu, kõhtu, kõhtu, kõhtude, kõhte/kõhtusid
  sense: stomach, belly | живо́т | живіт | ventre | Bauch
  definition: keha osa, kuhu läheb toit
  example: Mu kõht valutab. | У меня болит живот.
`;
