export default `
olukord | noun | A2
  forms: olukord, olukorra, olukorda, olukorda, olukordade, olukordi/olukordasid
  sense: situation | ситуа́ция | ситуація | situation | Lage
  definition: see, kuidas asjad mingil ajal on
  example: Olukord on keeruline. | Ситуация сложная.

otsus | noun | A2
  forms: otsus, otsuse, otsust, -, otsuste, otsuseid
  sense: decision | реше́ние | рішення | décision | Entscheidung
  definition: valik, mis tehakse pärast mõtlemist
  example: See oli raske otsus. | Это было трудное решение.

palk | noun | A2
  forms: palk, palga, palka, palka, palkade, palku/palkasid
  sense: salary, wage | зарпла́та | зарплата | salaire | Gehalt, Lohn
  definition: raha, mida töö eest iga kuu saadakse
  example: Ta saab head palka. | Он получает хорошую зарплату.

pank 1 | noun | A2
  forms: pank, panga, panka, panka, pankade, panku/pankasid
  sense: bank | банк | банк | banque | Bank
  definition: asutus, kus hoitakse ja laenatakse raha
  picture: 🏦
  example: Pank on täna kinni. | Банк сегодня закрыт.

perearst | noun | A2
  forms: perearst, perearsti, perearsti, perearsti, perearstide, perearste/perearstisid
  sense: family doctor | семе́йный врач | сімейний лікар | médecin de famille | Hausarzt
  definition: arst, kelle juurde minnakse kõigepealt
  example: Helistage oma perearstile. | Позвоните своему семейному врачу.

prillid | noun | A2
  forms: -, -, -, -, prillide, prille/prillisid, prille
  irregular: PlN prillid
  sense: glasses, spectacles | очки́ | окуляри | lunettes | Brille
  definition: raamiga klaasid, mis aitavad paremini näha
  picture: 👓
  example: Kus mu prillid on? | Где мои очки?

probleem | noun | A2
  forms: probleem, probleemi, probleemi, probleemi, probleemide, probleeme/probleemisid
  sense: problem | пробле́ма | проблема | problème | Problem
  definition: raske olukord, mis vajab lahendust
  example: See ei ole probleem. | Это не проблема.

põhjus | noun | A2
  forms: põhjus, põhjuse, põhjust, põhjusse, põhjuste, põhjusi/põhjuseid
  sense: reason, cause | причи́на | причина | raison, cause | Grund
  definition: see, miks midagi juhtub
  example: Mis on selle põhjus?

püksid | noun | A2
  forms: -, -, -, -, pükste/pükside, pükse/püksisid, pükse
  irregular: PlN püksid
  sense: trousers, pants | брю́ки, штаны́ | штани | pantalon | Hose
  definition: riideese, mis katab mõlemat jalga
  picture: 👖
  example: Need püksid on liiga pikad. | Эти брюки слишком длинные.

rand | noun | A2
  forms: rand, ranna, randa, randa, randade, randu/randasid
  sense: beach, shore | пляж, бе́рег | пляж, берег | plage | Strand
  definition: liivane ala vee ääres
  picture: 🏖️
  example: Suvel käime rannas. | Летом мы ходим на пляж.

riik | noun | A2
  forms: riik, riigi, riiki, riiki, riikide, riike/riikisid
  sense: state, country | госуда́рство | держава | État, pays | Staat
  definition: maa, millel on oma piirid ja valitsus
  example: Eesti on väike riik. | Эстония — маленькое государство.

saar | noun | A2
  forms: saar, saare, saart, saarde, saarte, saari
  sense: island | о́стров | острів | île | Insel
  definition: maa, mille ümber on vesi
  picture: 🏝️
  example: Eestis on palju saari. | В Эстонии много островов.

seadus | noun | A2
  forms: seadus, seaduse, seadust, seadusse, seaduste, seadusi/seaduseid
  sense: law | зако́н | закон | loi | Gesetz
  definition: riigi reegel, mida kõik peavad täitma
  picture: ⚖️
  example: Uus seadus kehtib juba. | Новый закон уже действует.

sport | noun | A2
  forms: sport, spordi, sporti, sporti, sportide, sporte/sportisid
  sense: sport | спорт | спорт | sport | Sport
  definition: keha treenimine ja võistlemine
  picture: ⚽
  example: Ma teen iga päev sporti. | Я каждый день занимаюсь спортом.

sõiduk | noun | A2
  forms: sõiduk, sõiduki, sõidukit, -, sõidukite, sõidukeid
  sense: vehicle | тра́нспортное сре́дство | транспортний засіб | véhicule | Fahrzeug
  definition: auto, buss või muu asi, millega sõidetakse
  example: Kelle sõiduk see on?

särk | noun | A2
  forms: särk, särgi, särki, särki, särkide, särke/särkisid
  sense: shirt | руба́шка | сорочка | chemise | Hemd
  definition: kerge riideese, mis pannakse selga
  picture: 👕
  example: Kui palju see särk maksab? | Сколько стоит эта рубашка?

süda | noun | A2
  forms: süda, südame, südant, -, südamete, südameid
  sense: heart | се́рдце | серце | cœur | Herz
  definition: elund, mis paneb vere liikuma
  picture: ❤️
  example: Tal on hea süda. | У него доброе сердце.

tasu | noun | A2
  forms: tasu, tasu, tasu, -, tasude, tasusid
  sense: fee, pay | пла́та | плата | frais, rémunération | Gebühr, Entgelt
  definition: raha, mida töö või teenuse eest makstakse
  example: Teenuse tasu on viis eurot. | Плата за услугу — пять евро.

teema | noun | A2
  forms: teema, teema, teemat, -, teemade, teemasid
  sense: topic, subject | те́ма | тема | sujet, thème | Thema
  definition: see, millest räägitakse või kirjutatakse
  example: See on huvitav teema. | Это интересная тема.

teler | noun | A2
  forms: teler, teleri, telerit, -, telerite, telereid
  sense: television, TV | телеви́зор | телевізор | téléviseur | Fernseher
  definition: seade, millest vaadatakse saateid ja filme
  picture: 📺
  example: Õhtul vaatan ma telerit. | Вечером я смотрю телевизор.

tulemus | noun | A2
  forms: tulemus, tulemuse, tulemust, tulemusse, tulemuste, tulemusi
  sense: result | результа́т | результат | résultat | Ergebnis
  definition: see, mis töö või tegevuse lõpuks saadakse
  example: Eksami tulemus oli hea.

valu | noun | A2
  forms: valu, valu, valu, -, valude, valusid
  sense: pain | боль | біль | douleur | Schmerz
  definition: halb tunne haiges kohas
  example: Mul on seljas valu.

vanem | noun | A2
  forms: vanem, vanema, vanemat, -, vanemate, vanemaid
  sense: parent | роди́тель | один із батьків | parent | Elternteil
  definition: ema või isa
  example: Mu vanemad elavad maal. | Мои родители живут в деревне.

vastuvõtt | noun | A2
  forms: vastuvõtt, vastuvõtu, vastuvõttu, vastuvõttu, vastuvõttude, vastuvõtte/vastuvõttusid
  sense: reception, appointment | приём | прийом | réception, consultation | Empfang, Sprechstunde
  definition: aeg, millal arst või ametnik inimestega kohtub
  example: Arsti vastuvõtt algab kell kaks. | Приём у врача начинается в два часа.

õnn | noun | A2
  forms: õnn, õnne, õnne, õnne, õnnede, õnni/õnnesid
  sense: happiness, luck | сча́стье | щастя | bonheur, chance | Glück
  definition: tunne, et elus on kõik hästi
  picture: 🍀
  example: Palju õnne sünnipäevaks! | С днём рождения!

äri | noun | A2
  forms: äri, äri, äri, -, äride, ärisid
  sense: business | би́знес | бізнес | affaires, commerce | Geschäft
  definition: ostmine ja müümine, millega teenitakse raha
  example: Tal on oma väike äri. | У него свой маленький бизнес.

ühiskond | noun | A2
  forms: ühiskond, ühiskonna, ühiskonda, ühiskonda, ühiskondade, ühiskondi/ühiskondasid
  sense: society | о́бщество | суспільство | société | Gesellschaft
  definition: inimesed, kes elavad koos ühiste reeglite järgi
  example: Ühiskond muutub kiiresti.

üür | noun | A2
  forms: üür, üüri, üüri, üüri, üüride, üüre/üürisid
  sense: rent | аре́ндная пла́та | орендна плата | loyer | Miete
  definition: raha, mida makstakse korteri kasutamise eest
  example: Me maksame üüri iga kuu. | Мы платим за аренду каждый месяц.
`;
