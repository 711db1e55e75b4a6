export default `
aeg | noun | A1
  forms: aeg, aja, aega, aega, aegade, aegu/aegasid
  sense: time | вре́мя | час | temps | Zeit
  definition: see, mida mõõdetakse tundide, päevade ja aastatega
  picture: ⏳
  example: Mul ei ole täna aega. | У меня сегодня нет времени.
  sense: appointment | за́пись | запис | rendez-vous | Termin
  definition: kohtumiseks kokku lepitud kellaaeg
  example: Sain arsti juurde aja. | Я записался к врачу.

ema | noun | A1
  forms: ema, ema, ema, -, emade, emasid
  sense: mother, mum | мать, ма́ма | мати, мама | mère, maman | Mutter
  definition: naine, kellel on laps
  example: Minu ema on õpetaja. | Моя мама — учительница.

euro | noun | A1
  forms: euro, euro, eurot, -, eurode, eurosid
  sense: euro | е́вро | євро | euro | Euro
  definition: raha, mida kasutatakse Eestis ja paljudes Euroopa riikides
  picture: 💶
  example: Pilet maksab kaks eurot. | Билет стоит два евро.

ilm | noun | A1
  forms: ilm, ilma, ilma, ilma, ilmade, ilmu/ilmasid
  sense: weather | пого́да | погода | temps, météo | Wetter
  definition: see, kas õues on soe või külm, kuiv või märg
  picture: ⛅
  example: Täna on ilus ilm. | Сегодня хорошая погода.

jalg | noun | A1
  forms: jalg, jala, jalga, jalga, jalgade/jalge, jalgu/jalgasid
  sense: leg, foot | нога́ | нога | jambe, pied | Bein, Fuß
  definition: keha osa, millega seistakse ja kõnnitakse
  picture: 🦵
  example: Mu jalg valutab. | У меня болит нога.
  sense: stand | но́жка | ніжка | pied | Ständer
  definition: osa, mille peal laud või tool seisab
  example: Laual on neli jalga. | У стола четыре ножки.

jäätis | noun | A1
  forms: jäätis, jäätise, jäätist, jäätisse, jäätiste, jäätisi/jäätiseid
  sense: ice cream | моро́женое | морозиво | glace | Eis, Speiseeis
  definition: külm magus toit, mida tehakse koorest
  picture: 🍦
  example: Suvel sööme palju jäätist. | Летом мы едим много мороженого.

kell | noun | A1
  forms: kell, kella, kella, kella, kellade, kellu/kellasid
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

king | noun | A1
  forms: king, kinga, kinga, kinga, kingade, kingi/kingasid
  sense: shoe | ту́фля | туфля | chaussure | Schuh
  definition: madal jalanõu
  picture: 👞
  example: Need kingad on uued. | Эти туфли новые.

kiri | noun | A1
  forms: kiri, kirja, kirja, kirja, kirjade, kirju/kirjasid
  sense: letter | письмо́ | лист | lettre | Brief
  definition: tekst, mille üks inimene teisele saadab
  picture: ✉️
  example: Sain emalt kirja. | Я получил письмо от мамы.
  sense: script, print | шрифт | шрифт | écriture | Schrift
  definition: tähed, millega tekst on kirjutatud
  example: Selle raamatu kiri on liiga väike. | В этой книге слишком мелкий шрифт.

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

kuu | noun | A1
  forms: kuu, kuu, kuud, -, kuude, kuid/kuusid
  sense: month | ме́сяц | місяць | mois | Monat
  definition: umbes kolmkümmend päeva
  picture: 📅
  example: Ma olen siin elanud kolm kuud. | Я живу здесь три месяца.
  sense: moon | луна́ | місяць | lune | Mond
  definition: hele taevakeha, mida näeb öösel
  example: Öösel paistab kuu. | Ночью светит луна.

laps | noun | A1
  forms: laps, lapse, last, lapse, laste, lapsi
  sense: child, kid | ребёнок | дитина | enfant | Kind
  definition: väike poiss või tüdruk
  picture: 🧒
  example: Lapsed mängivad õues. | Дети играют на улице.

lasteaed | noun | A1
  forms: lasteaed, lasteaia, lasteaeda, lasteaeda, lasteaedade, lasteaedu/lasteaedasid
  sense: kindergarten | де́тский сад | дитячий садок | école maternelle | Kindergarten
  definition: koht, kus väikesed lapsed päeval mängivad ja õpivad
  example: Mu tütar käib lasteaias. | Моя дочь ходит в детский сад.

leib | noun | A1
  forms: leib, leiva, leiba, leiba, leibade, leibu/leibasid
  sense: bread, rye bread | хлеб | хліб | pain | Brot
  definition: tume rukkijahust küpsetatud toit
  picture: 🍞
  example: Eesti leib on must. | Эстонский хлеб чёрный.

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
`;
