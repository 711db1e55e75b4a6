export default `
arenema | verb | B1
  forms: arenema, areneda, arenen, arenetud
  sense: develop | развива́ться | розвиватися | se développer | sich entwickeln
  definition: aja jooksul paremaks või suuremaks muutuma
  example: Linn areneb kiiresti.

harjuma | verb | B1
  forms: harjuma, harjuda, harjun, harjutud
  sense: get used | привыка́ть | звикати | s'habituer | sich gewöhnen
  definition: hakkama midagi tavaliseks pidama
  government: millega
  example: Ma harjusin külma ilmaga. | Я привык к холодной погоде.

kehtima | verb | B1
  forms: kehtima, kehtida, kehtin, kehtitud
  sense: be valid, apply | де́йствовать | бути чинним | être valable | gelten
  definition: ametlikult jõus olema
  example: Pilet kehtib ühe tunni. | Билет действует один час.

kinnitama | verb | B1
  forms: kinnitama, kinnitada, kinnitan, kinnitatud
  sense: confirm | подтвержда́ть | підтверджувати | confirmer | bestätigen
  definition: ütlema, et miski on õige
  government: mida
  example: Palun kinnitage oma aadress.

loobuma | verb | B1
  forms: loobuma, loobuda, loobun, loobutud
  sense: give up | отка́зываться | відмовлятися | renoncer | verzichten
  definition: otsustama, et sa midagi enam ei tee või ei taha
  government: millest
  example: Ta loobus kohvist.

mõjutama | verb | B1
  forms: mõjutama, mõjutada, mõjutan, mõjutatud
  sense: influence, affect | влия́ть | впливати | influencer | beeinflussen
  definition: kedagi või midagi muutuma panema
  government: keda, mida
  example: Ilm mõjutab meie tervist. | Погода влияет на наше здоровье.

nõustuma | verb | B1
  forms: nõustuma, nõustuda, nõustun, nõustutud
  sense: agree | соглаша́ться | погоджуватися | accepter | zustimmen
  definition: ütlema, et arvad samamoodi
  government: kellega, millega
  example: Ma nõustun sinuga. | Я с тобой согласен.

omama | verb | B1
  forms: omama, omada, oman, omatud
  sense: own, possess | владе́ть | володіти | posséder | besitzen
  definition: millegi omanik olema
  government: mida
  example: Ta omab kahte korterit.

sõltuma | verb | B1
  forms: sõltuma, sõltuda, sõltun, sõltutud
  sense: depend | зави́сеть | залежати | dépendre | abhängen
  definition: millegi järgi muutuma
  government: kellest, millest
  example: Kõik sõltub ilmast. | Всё зависит от погоды.

taotlema | verb | B1
  forms: taotlema, taotleda/taotella, taotlen, taotletud/taoteldud
  sense: apply for | хода́тайствовать | клопотатися | solliciter | beantragen
  definition: midagi ametlikult paluma
  government: mida
  example: Ta taotleb elamisluba. | Он ходатайствует о виде на жительство.

tasuma | verb | B1
  forms: tasuma, tasuda, tasun, tasutud
  sense: pay, settle | опла́чивать | сплачувати | régler, payer | begleichen, bezahlen
  definition: arvet ära maksma
  government: mida, mille eest
  example: Palun tasuge arve täna. | Пожалуйста, оплатите счёт сегодня.
  sense: be worth | сто́ить | бути вартим | valoir la peine | sich lohnen
  definition: kasulik olema
  government: mida teha
  example: Seda filmi tasub vaadata. | Этот фильм стоит посмотреть.

toetama | verb | B1
  forms: toetama, toetada, toetan, toetatud
  sense: support | подде́рживать | підтримувати | soutenir | unterstützen
  definition: kellelegi abiks olema
  government: keda
  example: Pere toetab mind alati.

usaldama | verb | B1
  forms: usaldama, usaldada, usaldan, usaldatud
  sense: trust | доверя́ть | довіряти | faire confiance | vertrauen
  definition: uskuma, et keegi on aus
  government: keda
  example: Ma usaldan oma arsti. | Я доверяю своему врачу.

uurima | verb | B1
  forms: uurima, uurida, uurin, uuritud
  sense: investigate, study | иссле́довать | досліджувати | étudier, examiner | untersuchen
  definition: millegi kohta täpselt teada saada püüdma
  government: mida
  example: Politsei uurib, mis juhtus.

valetama | verb | B1
  forms: valetama, valetada, valetan, valetatud
  sense: lie, tell lies | лгать | брехати | mentir | lügen
  definition: meelega ütlema seda, mis ei ole tõsi
  government: kellele
  example: Ära valeta mulle! | Не лги мне!

vältima | verb | B1
  forms: vältima, vältida, väldin, välditud
  sense: avoid | избега́ть | уникати | éviter | vermeiden
  definition: millestki eemale hoidma
  government: keda, mida
  example: Ta väldib magusat toitu.
`;
