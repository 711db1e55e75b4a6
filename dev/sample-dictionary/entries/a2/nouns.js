export default `
abi | noun | A2
  forms: abi, abi, abi, appi, abide, abisid
  sense: help | по́мощь | допомога | aide | Hilfe
  definition: see, mida tehakse, et teisel oleks kergem
  example: Aitäh abi eest! | Спасибо за помощь!

arve | noun | A2
  forms: arve, arve, arvet, -, arvete, arveid
  sense: bill, invoice | счёт | рахунок | facture, addition | Rechnung
  definition: paber, mis näitab, kui palju peab maksma
  picture: 🧾
  example: Palun tooge arve. | Принесите, пожалуйста, счёт.

e-post | noun | A2
  forms: e-post, e-posti, e-posti, e-posti, e-postide, e-poste/e-postisid
  sense: email | электро́нная по́чта | електронна пошта | courriel | E-Mail
  definition: kirjade saatmine interneti kaudu
  picture: 📧
  example: Saatke taotlus e-postiga. | Отправьте заявление по электронной почте.

eksam | noun | A2
  forms: eksam, eksami, eksamit, -, eksamite, eksameid
  sense: exam | экза́мен | іспит | examen | Prüfung
  definition: teadmiste ametlik kontroll
  picture: 📝
  example: Mul on homme eesti keele eksam. | Завтра у меня экзамен по эстонскому.

haigus | noun | A2
  forms: haigus, haiguse, haigust, haigusse, haiguste, haigusi/haiguseid
  sense: illness, disease | боле́знь | хвороба | maladie | Krankheit
  definition: olek, kus inimene ei ole terve
  picture: 🤒
  example: See haigus ei ole raske.

haridus | noun | A2
  forms: haridus, hariduse, haridust, haridusse, hariduste, haridusi
  sense: education | образова́ние | освіта | éducation | Bildung
  definition: teadmised ja oskused, mis saadakse koolis
  example: Tal on hea haridus.

keskus | noun | A2
  forms: keskus, keskuse, keskust, keskusse, keskuste, keskusi/keskuseid
  sense: centre | центр | центр | centre | Zentrum
  definition: koht, kuhu on koondatud palju teenuseid
  example: Uus keskus asub jaama juures. | Новый центр находится у вокзала.

luba | noun | A2
  forms: luba, loa, luba, -, lubade, lube/lubasid
  sense: permission, permit | разреше́ние | дозвіл | permission, permis | Erlaubnis
  definition: nõusolek, et midagi võib teha
  example: Ma küsisin emalt luba. | Я спросил разрешения у мамы.

maailm | noun | A2
  forms: maailm, maailma, maailma, maailma, maailmade, maailmu/maailmasid
  sense: world | мир | світ | monde | Welt
  definition: kõik maad ja inimesed
  picture: 🌍
  example: Maailm on suur. | Мир велик.

mõte | noun | A2
  forms: mõte, mõtte, mõtet, -, mõtete, mõtteid
  sense: thought, idea | мысль, иде́я | думка, ідея | pensée, idée | Gedanke, Idee
  definition: see, mis tuleb pähe, kui mõeldakse
  picture: 💡
  example: Mul on üks mõte. | У меня есть идея.

naaber | noun | A2
  forms: naaber, naabri, naabrit, -, naabrite, naabreid
  sense: neighbour | сосе́д | сусід | voisin | Nachbar
  definition: inimene, kes elab sinu kõrval
  example: Meie naabril on suur koer. | У нашего соседа большая собака.

osa | noun | A2
  forms: osa, osa, osa, ossa, osade, osi/osasid
  sense: part | часть | частина | partie | Teil
  definition: üks tükk tervikust
  example: Filmi esimene osa oli parem. | Первая часть фильма была лучше.

palk | noun | A2
  forms: palk, palga, palka, palka, palkade, palku/palkasid
  sense: salary, wage | зарпла́та | зарплата | salaire | Gehalt, Lohn
  definition: raha, mida töö eest iga kuu saadakse
  example: Ta saab head palka. | Он получает хорошую зарплату.

perearst | noun | A2
  forms: perearst, perearsti, perearsti, perearsti, perearstide, perearste/perearstisid
  sense: family doctor | семе́йный врач | сімейний лікар | médecin de famille | Hausarzt
  definition: arst, kelle juurde minnakse kõigepealt
  example: Helistage oma perearstile. | Позвоните своему семейному врачу.

plaan | noun | A2
  forms: plaan, plaani, plaani, plaani, plaanide, plaane/plaanisid
  sense: plan | план | план | plan, projet | Plan
  definition: mõte sellest, mida ja kuidas teha
  example: Mis plaanid sul homme on? | Какие у тебя планы на завтра?

ravim | noun | A2
  forms: ravim, ravimi, ravimit, -, ravimite, ravimeid
  sense: medicine, drug | лека́рство | ліки | médicament | Medikament
  definition: aine, mis aitab terveks saada
  picture: 💊
  example: Võtke ravimit kaks korda päevas. | Принимайте лекарство два раза в день.

saar | noun | A2
  forms: saar, saare, saart, saarde, saarte, saari
  sense: island | о́стров | острів | île | Insel
  definition: maa, mille ümber on vesi
  picture: 🏝️
  example: Eestis on palju saari. | В Эстонии много островов.

teema | noun | A2
  forms: teema, teema, teemat, -, teemade, teemasid
  sense: topic, subject | те́ма | тема | sujet, thème | Thema
  definition: see, millest räägitakse või kirjutatakse
  example: See on huvitav teema. | Это интересная тема.

tervis | noun | A2
  forms: tervis, tervise, tervist, -, terviste, terviseid
  sense: health | здоро́вье | здоровʼя | santé | Gesundheit
  definition: see, kui hästi keha töötab
  example: Kuidas su tervis on? | Как твоё здоровье?

valu | noun | A2
  forms: valu, valu, valu, vallu, valude, valusid
  sense: pain | боль | біль | douleur | Schmerz
  definition: halb tunne haiges kohas
  example: Mul on seljas valu.

vastuvõtt | noun | A2
  forms: vastuvõtt, vastuvõtu, vastuvõttu, vastuvõttu, vastuvõttude, vastuvõtte/vastuvõttusid
  sense: reception, appointment | приём | прийом | réception, consultation | Empfang, Sprechstunde
  definition: aeg, millal arst või ametnik inimestega kohtub
  example: Arsti vastuvõtt algab kell kaks. | Приём у врача начинается в два часа.

viga | noun | A2
  forms: viga, vea, viga, vikka, vigade, vigu/vigasid
  sense: mistake, error | оши́бка | помилка | erreur, faute | Fehler
  definition: see, mis on valesti tehtud
  example: Ma tegin kirjas ühe vea. | Я сделал в письме одну ошибку.

õu | noun | A2
  forms: õu, õue, õue, õue, õuede, õuesid
  sense: yard | двор | двір | cour | Hof
  definition: lahtine ala maja juures
  example: Lähme õue! | Пойдём на улицу!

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
