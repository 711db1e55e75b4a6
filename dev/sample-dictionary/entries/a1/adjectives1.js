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

meeldiv | adjective | A1
  forms: meeldiv, meeldiva, meeldivat, -, meeldivate, meeldivaid
  sense: pleasant, nice | прия́тный | приємний | agréable | angenehm
  definition: selline, mis meeldib
  example: Väga meeldiv tutvuda! | Очень приятно познакомиться!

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
`;
