export default `
eesti | genitiveAttribute | A1
  sense: Estonian | эсто́нский | естонський | estonien | estnisch
  definition: eestlastele omane
  example: Kas sa räägid eesti keelt? | Ты говоришь по-эстонски?

haige | adjective | A1
  forms: haige, haige, haiget, -, haigete, haigeid
  sense: ill, sick | больно́й | хворий | malade | krank
  definition: selline, kelle tervis ei ole korras
  example: Laps on haige. | Ребёнок болен.

halb | adjective | A1
  forms: halb, halva, halba, halba, halbade, halbu/halbasid
  sense: bad | плохо́й | поганий | mauvais | schlecht
  definition: selline, mis ei meeldi ega sobi
  picture: 👎
  example: Täna on halb ilm. | Сегодня плохая погода.

hea | adjective | A1
  forms: hea, hea, head, -, heade, häid
  sense: good | хоро́ший | добрий, гарний | bon | gut
  definition: selline, mis meeldib või sobib
  picture: 👍
  example: See on väga hea mõte. | Это очень хорошая мысль.

huvitav | adjective | A1
  forms: huvitav, huvitava, huvitavat, -, huvitavate, huvitavaid
  sense: interesting | интере́сный | цікавий | intéressant | interessant
  definition: selline, millest tahaks rohkem teada
  example: See raamat on väga huvitav. | Эта книга очень интересная.

ilus | adjective | A1
  forms: ilus, ilusa, ilusat, -, ilusate, ilusaid
  sense: beautiful, pretty | краси́вый | гарний, красивий | beau, joli | schön
  definition: selline, mida on hea vaadata
  example: Sul on ilus kleit. | У тебя красивое платье.

inglise | genitiveAttribute | A1
  sense: English | англи́йский | англійський | anglais | englisch
  definition: inglastele omane
  example: Ta õpib inglise keelt. | Она учит английский язык.

järgmine | adjective | A1
  forms: järgmine, järgmise, järgmist, järgmisse, järgmiste, järgmisi/järgmiseid
  sense: next | сле́дующий | наступний | prochain, suivant | nächste
  definition: selline, mis tuleb kohe pärast seda
  example: Millal tuleb järgmine buss? | Когда придёт следующий автобус?

kallis | adjective | A1
  forms: kallis, kalli, kallist, -, kalliste/kallite, kalleid
  sense: expensive | дорого́й | дорогий | cher | teuer
  definition: selline, mis maksab palju
  example: See auto on liiga kallis. | Эта машина слишком дорогая.
  sense: dear | ми́лый | любий | chéri | lieb
  definition: selline, keda armastatakse
  example: Sa oled mulle väga kallis. | Ты мне очень дорог.

kerge | adjective | A1
  forms: kerge, kerge, kerget, -, kergete, kergeid
  sense: easy, light | лёгкий | легкий | facile, léger | leicht
  definition: selline, mis ei nõua palju jõudu ega vaeva
  example: See kott on kerge. | Эта сумка лёгкая.

kollane | adjective | A1
  forms: kollane, kollase, kollast, -, kollaste, kollaseid
  sense: yellow | жёлтый | жовтий | jaune | gelb
  definition: sidruni värvi
  picture: 🟡
  example: Me elame kollases majas. | Мы живём в жёлтом доме.

külm | adjective | A1
  forms: külm, külma, külma, külma, külmade, külmi/külmasid
  sense: cold | холо́дный | холодний | froid | kalt
  definition: madala temperatuuriga
  picture: 🥶
  example: Mul on külm. | Мне холодно.

lai | adjective | A1
  forms: lai, laia, laia, laia, laiade, laiu/laiasid
  sense: wide, broad | широ́кий | широкий | large | breit
  definition: selline, mille servad on teineteisest kaugel
  example: See tänav on lai. | Эта улица широкая.

lihtne | adjective | A1
  forms: lihtne, lihtsa, lihtsat, -, lihtsate, lihtsaid
  sense: simple, easy | просто́й | простий | simple | einfach
  definition: selline, mida on kerge teha või mõista
  example: See on lihtne küsimus. | Это простой вопрос.

lühike | adjective | A1
  forms: lühike, lühikese, lühikest, lühikesse, lühikeste, lühikesi
  sense: short | коро́ткий | короткий | court | kurz
  definition: väikese pikkusega
  example: Talvel on päevad lühikesed. | Зимой дни короткие.

must | adjective | A1
  forms: must, musta, musta, musta, mustade, musti/mustasid
  sense: black | чёрный | чорний | noir | schwarz
  definition: kõige tumedamat värvi
  picture: ⚫
  example: Meil on must kass. | У нас чёрная кошка.
  sense: dirty | гря́зный | брудний | sale | schmutzig
  definition: selline, mis ei ole puhas
  example: Su käed on mustad. | У тебя грязные руки.

noor | adjective | A1
  forms: noor, noore, noort, noorde, noorte, noori
  sense: young | молодо́й | молодий | jeune | jung
  definition: vähe aega elanud
  example: Meie õpetaja on noor. | Наш учитель молодой.

odav | adjective | A1
  forms: odav, odava, odavat, -, odavate, odavaid
  sense: cheap | дешёвый | дешевий | bon marché | billig
  definition: selline, mis maksab vähe
  example: Pilet oli odav. | Билет был дешёвый.

parem | adjective | A1
  forms: parem, parema, paremat, -, paremate, paremaid
  sense: better | лу́чший | кращий | meilleur | besser
  definition: rohkem hea kui teine
  example: Täna on ilm parem kui eile. | Сегодня погода лучше, чем вчера.
  sense: right | пра́вый | правий | droit | rechte
  definition: vasaku vastas olev
  example: Ma kirjutan parema käega. | Я пишу правой рукой.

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
