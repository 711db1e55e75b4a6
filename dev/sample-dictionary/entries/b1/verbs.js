export default `
arenema | verb | B1
  forms: arenema, areneda, arenen, arenetud
  sense: develop | развива́ться | розвиватися | se développer | sich entwickeln
  definition: aja jooksul paremaks või suuremaks muutuma
  example: Linn areneb kiiresti.

eeldama | verb | B1
  forms: eeldama, eeldada, eeldan, eeldatud
  sense: assume, presuppose | предполага́ть | припускати | supposer | voraussetzen
  definition: arvama, et miski on nii, ilma seda kontrollimata
  government: mida
  example: Ma eeldan, et sa tead seda.

harjuma | verb | B1
  forms: harjuma, harjuda, harjun, harjutud
  sense: get used | привыка́ть | звикати | s'habituer | sich gewöhnen
  definition: hakkama midagi tavaliseks pidama
  government: millega
  example: Ma harjusin külma ilmaga. | Я привык к холодной погоде.

keelama | verb | B1
  forms: keelama, keelata, keelan, keelatud
  sense: forbid, prohibit | запреща́ть | забороняти | interdire | verbieten
  definition: ütlema, et midagi ei tohi teha
  government: kellel, mida teha
  example: Arst keelas tal joosta. | Врач запретил ему бегать.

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

kohanema | verb | B1
  forms: kohanema, kohaneda, kohanen, kohanetud
  sense: adapt, adjust | приспоса́бливаться | пристосовуватися | s'adapter | sich anpassen
  definition: uute oludega harjuma
  government: millega
  example: Laps kohanes uue kooliga kiiresti. | Ребёнок быстро привык к новой школе.

laskma | verb | B1
  forms: laskma, lasta, lasen, lastud
  irregular: IndIpfSg1 lasksin/lasin, IndIpfSg3 laskis/lasi, ImpPrPl2 laske
  sense: let, allow | позволя́ть, пуска́ть | дозволяти, пускати | laisser | lassen
  definition: lubama kellelgi midagi teha
  government: kellel, mida teha
  example: Lase koer tuppa! | Впусти собаку в комнату!

loobuma | verb | B1
  forms: loobuma, loobuda, loobun, loobutud
  sense: give up | отка́зываться | відмовлятися | renoncer | verzichten
  definition: otsustama, et sa midagi enam ei tee või ei taha
  government: millest
  example: Ta loobus kohvist.

mõistma | verb | B1
  forms: mõistma, mõista, mõistan, mõistetud
  sense: comprehend | понима́ть | розуміти | comprendre | begreifen
  definition: aru saama
  government: keda, mida
  example: Ma mõistan sind hästi.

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

põhinema | verb | B1
  forms: põhinema, põhineda, põhinen, põhinetud
  sense: be based | осно́вываться | ґрунтуватися | reposer | beruhen
  definition: millelegi toetuma
  government: millel
  example: Film põhineb raamatul. | Фильм основан на книге.

tantsima | verb | B1
  forms: tantsima, tantsida, tantsin, tantsitud
  sense: dance | танцева́ть | танцювати | danser | tanzen
  definition: muusika järgi liikuma
  picture: 💃
  example: Talle meeldib tantsida. | Ей нравится танцевать.

taotlema | verb | B1
  forms: taotlema, taotleda, taotlen, taotletud
  sense: apply for | хода́тайствовать | клопотатися | solliciter | beantragen
  definition: midagi ametlikult paluma
  government: mida
  example: Ta taotleb elamisluba. | Он ходатайствует о виде на жительство.

teenima | verb | B1
  forms: teenima, teenida, teenin, teenitud
  sense: earn, serve | зараба́тывать, служи́ть | заробляти, служити | gagner, servir | verdienen, dienen
  definition: töö eest raha saama
  government: mida
  example: Ta teenib hästi. | Он хорошо зарабатывает.

toetama | verb | B1
  forms: toetama, toetada, toetan, toetatud
  sense: support | подде́рживать | підтримувати | soutenir | unterstützen
  definition: kellelegi abiks olema
  government: keda
  example: Pere toetab mind alati.

täpsustama | verb | B1
  forms: täpsustama, täpsustada, täpsustan, täpsustatud
  sense: specify, clarify | уточня́ть | уточнювати | préciser | präzisieren
  definition: midagi täpsemalt ütlema
  government: mida
  example: Palun täpsustage oma aadressi. | Пожалуйста, уточните свой адрес.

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

vajama | verb | B1
  forms: vajama, vajada, vajan, vajatud
  sense: need | нужда́ться | потребувати | avoir besoin | brauchen
  definition: millestki puudust tundma
  government: keda, mida
  example: Ma vajan sinu abi. | Мне нужна твоя помощь.

vältima | verb | B1
  forms: vältima, vältida, väldin, välditud
  sense: avoid | избега́ть | уникати | éviter | vermeiden
  definition: millestki eemale hoidma
  government: keda, mida
  example: Ta väldib magusat toitu.
`;
