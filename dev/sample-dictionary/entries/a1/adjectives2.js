export default `
pikk | adjective | A1
  forms: pikk, pika, pikka, pikka, pikkade, pikki/pikkasid
  sense: long, tall | дли́нный, высо́кий | довгий, високий | long, grand | lang, groß
  definition: selline, mille otsad on teineteisest kaugel
  example: See oli pikk päev. | Это был долгий день.

puhas | adjective | A1
  forms: puhas, puhta, puhast/puhtat, -, puhaste/puhtate, puhtaid
  sense: clean | чи́стый | чистий | propre | sauber
  definition: selline, millel ei ole mustust
  example: Tuba on puhas. | Комната чистая.

punane | adjective | A1
  forms: punane, punase, punast, -, punaste, punaseid
  sense: red | кра́сный | червоний | rouge | rot
  definition: vere värvi
  picture: 🔴
  example: Tal on punane auto. | У него красная машина.

raske | adjective | A1
  forms: raske, raske, rasket, -, raskete, raskeid
  sense: difficult, heavy | тру́дный, тяжёлый | важкий | difficile, lourd | schwer
  definition: selline, mis nõuab palju jõudu või vaeva
  example: Kas eesti keel on raske? | Эстонский язык трудный?

roheline | adjective | A1
  forms: roheline, rohelise, rohelist, rohelisse, roheliste, rohelisi
  sense: green | зелёный | зелений | vert | grün
  definition: rohu värvi
  picture: 🟢
  example: Kevadel on mets roheline. | Весной лес зелёный.

selge | adjective | A1
  forms: selge, selge, selget, -, selgete, selgeid
  sense: clear | я́сный | ясний | clair | klar
  definition: selline, millest on kerge aru saada
  example: Nüüd on kõik selge. | Теперь всё ясно.

sinine | adjective | A1
  forms: sinine, sinise, sinist, -, siniste, siniseid
  sense: blue | си́ний | синій | bleu | blau
  definition: selge taeva värvi
  picture: 🔵
  example: Meri on täna sinine. | Море сегодня синее.

soe | adjective | A1
  forms: soe, sooja, sooja, sooja, soojade, sooje/soojasid
  sense: warm | тёплый | теплий | chaud | warm
  definition: külma ja kuuma vahepealne
  example: Vesi on soe. | Вода тёплая.

suur | adjective | A1
  forms: suur, suure, suurt, suurde, suurte, suuri
  sense: big, large | большо́й | великий | grand | groß
  definition: selline, mis võtab palju ruumi
  example: Tallinn on suur linn. | Таллинн — большой город.

terve | adjective | A1
  forms: terve, terve, tervet, -, tervete, terveid
  sense: whole | це́лый | цілий | entier | ganz
  definition: algusest lõpuni kõik
  example: Ma olin terve päeva kodus. | Я весь день был дома.
  sense: healthy | здоро́вый | здоровий | en bonne santé | gesund
  definition: selline, kes ei ole haige
  example: Nüüd olen jälle terve. | Теперь я снова здоров.

uus | adjective | A1
  forms: uus, uue, uut, uude, uute, uusi, uusi
  sense: new | но́вый | новий | nouveau, neuf | neu
  definition: hiljuti tehtud või saadud
  example: Mul on uus töö. | У меня новая работа.

vaba | adjective | A1
  forms: vaba, vaba, vaba, -, vabade, vabu/vabasid
  sense: free, vacant | свобо́дный | вільний | libre | frei
  definition: selline, mida keegi ei kasuta ega piira
  example: Homme on mul vaba päev. | Завтра у меня выходной.

valge | adjective | A1
  forms: valge, valge, valget, -, valgete, valgeid
  sense: white | бе́лый | білий | blanc | weiß
  definition: lume värvi
  picture: ⚪
  example: Lumi on valge. | Снег белый.

valmis | adjective | A1
  sense: ready, finished | гото́вый | готовий | prêt | fertig, bereit
  definition: lõpuni tehtud või alustamiseks korras
  example: Kas sa oled valmis? | Ты готов?

vana | adjective | A1
  forms: vana, vana, vana, -, vanade, vanu/vanasid
  sense: old | ста́рый | старий | vieux | alt
  definition: kaua elanud või ammu tehtud
  example: Kui vana sa oled? | Сколько тебе лет?

vene | genitiveAttribute | A1
  sense: Russian | ру́сский | російський | russe | russisch
  definition: venelastele omane
  example: Ma räägin natuke vene keelt. | Я немного говорю по-русски.

viimane | adjective | A1
  forms: viimane, viimase, viimast, -, viimaste, viimaseid
  sense: last | после́дний | останній | dernier | letzte
  definition: selline, mille järel enam teisi ei tule
  example: Viimane rong läheb kell kümme. | Последний поезд уходит в десять.

väike | adjective | A1
  forms: väike, väikese, väikest, väikesse, väikeste, väikesi/väikeseid
  forms: väike, väikse, väikest, -, väikeste, väikseid
  sense: small, little | ма́ленький | малий, маленький | petit | klein
  definition: selline, mis võtab vähe ruumi
  example: Meil on väike korter. | У нас маленькая квартира.

õige | adjective | A1
  forms: õige, õige, õiget, -, õigete, õigeid
  sense: right, correct | пра́вильный | правильний | juste, correct | richtig
  definition: selline, milles ei ole viga
  example: Kas see on õige buss? | Это нужный автобус?
`;
