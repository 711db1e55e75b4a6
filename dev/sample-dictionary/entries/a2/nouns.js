export default `
e-post | noun | A2
  forms: e-post, e-posti, e-posti, e-posti, e-postide, e-poste/e-postisid
  sense: email | электро́нная по́чта | електронна пошта | courriel | E-Mail
  definition: kirjade saatmine interneti kaudu
  picture: 📧
  example: Saatke taotlus e-postiga. | Отправьте заявление по электронной почте.

keskus | noun | A2
  forms: keskus, keskuse, keskust, keskusse, keskuste, keskusi/keskuseid
  sense: centre | центр | центр | centre | Zentrum
  definition: koht, kuhu on koondatud palju teenuseid
  example: Uus keskus asub jaama juures. | Новый центр находится у вокзала.

perearst | noun | A2
  forms: perearst, perearsti, perearsti, perearsti, perearstide, perearste/perearstisid
  sense: family doctor | семе́йный врач | сімейний лікар | médecin de famille | Hausarzt
  definition: arst, kelle juurde minnakse kõigepealt
  example: Helistage oma perearstile. | Позвоните своему семейному врачу.

teema | noun | A2
  forms: teema, teema, teemat, -, teemade, teemasid
  sense: topic, subject | те́ма | тема | sujet, thème | Thema
  definition: see, millest räägitakse või kirjutatakse
  example: See on huvitav teema. | Это интересная тема.

vastuvõtt | noun | A2
  forms: vastuvõtt, vastuvõtu, vastuvõttu, vastuvõttu, vastuvõttude, vastuvõtte/vastuvõttusid
  sense: reception, appointment | приём | прийом | réception, consultation | Empfang, Sprechstunde
  definition: aeg, millal arst või ametnik inimestega kohtub
  example: Arsti vastuvõtt algab kell kaks. | Приём у врача начинается в два часа.

äri | noun | A2
  forms: äri, äri, äri, ärri, äride, ärisid
  sense: business | би́знес | бізнес | affaires, commerce | Geschäft
  definition: ostmine ja müümine, millega teenitakse raha
  example: Tal on oma väike äri. | У него свой маленький бизнес.

üür | noun | A2
  forms: üür, üüri, üüri, üüri, üüride, üüre/üürisid
  sense: rent | аре́ндная пла́та | орендна плата | loyer | Miete
  definition: raha, mida makstakse korteri kasutamise eest
  example: Me maksame üüri iga kuu. | Мы платим за аренду каждый месяц.
`;
