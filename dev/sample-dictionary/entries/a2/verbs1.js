export default `
avama | verb | A2
  forms: avama, avada, avan, avatud
  sense: open | открыва́ть | відкривати | ouvrir | öffnen
  definition: lahti tegema
  government: mida
  example: Pood avatakse kell üheksa. | Магазин открывается в девять.

hoidma | verb | A2
  forms: hoidma, hoida, hoian, hoitud
  sense: hold, keep | держа́ть, бере́чь | тримати, берегти | tenir, garder | halten
  definition: midagi käes või alles pidama
  government: mida
  example: Hoia mu kotti! | Подержи мою сумку!

jalutama | verb | A2
  forms: jalutama, jalutada, jalutan, jalutatud
  sense: walk, stroll | гуля́ть | гуляти | se promener | spazieren
  definition: rahulikult kõndima
  picture: 🚶
  example: Õhtul jalutame pargis. | Вечером мы гуляем в парке.

juhtuma | verb | A2
  forms: juhtuma, juhtuda, juhtun, juhtutud
  sense: happen | случа́ться | траплятися | arriver, se passer | passieren
  definition: ootamatult toimuma
  government: kellega
  example: Mis sinuga juhtus? | Что с тобой случилось?

jõudma | verb | A2
  forms: jõudma, jõuda, jõuan, jõutud
  sense: arrive, reach | прибыва́ть | прибувати | arriver | ankommen
  definition: liikudes kohale saama
  government: kuhu
  example: Me jõudsime hilja koju. | Мы поздно добрались домой.
  sense: manage | успева́ть | встигати | avoir le temps | schaffen
  definition: millekski piisavalt aega või jõudu omama
  government: mida teha
  example: Ma ei jõua täna tulla. | Я не успею сегодня прийти.

jätma | verb | A2
  forms: jätma, jätta, jätan, jäetud
  sense: leave | оставля́ть | залишати | laisser | lassen
  definition: midagi mitte kaasa võtma
  government: mida, kuhu
  example: Ma jätsin koti koju. | Я оставил сумку дома.

jääma | verb | A2
  forms: jääma, jääda, jään, jäädud
  irregular: IndIpfSg1 jäin
  sense: stay, remain | остава́ться | залишатися | rester | bleiben
  definition: samas kohas edasi olema
  government: kuhu
  example: Ma jään täna koju. | Я сегодня останусь дома.
  sense: become | станови́ться | ставати | devenir | werden
  definition: uude olekusse minema
  government: milliseks
  example: Laps jäi haigeks. | Ребёнок заболел.

kandma | verb | A2
  forms: kandma, kanda, kannan, kantud
  sense: carry, wear | нести́, носи́ть | нести, носити | porter | tragen
  definition: midagi käes või seljas hoidma
  government: mida
  example: Ta kannab prille. | Он носит очки.

kartma | verb | A2
  forms: kartma, karta, kardan, kardetud
  sense: fear, be afraid | боя́ться | боятися | craindre | fürchten
  definition: hirmu tundma
  government: keda, mida
  picture: 😨
  example: Laps kardab koera. | Ребёнок боится собаки.

kestma | verb | A2
  forms: kestma, kesta, kestan, kestetud
  sense: last | дли́ться | тривати | durer | dauern
  definition: mingi aja jooksul toimuma
  example: Film kestab kaks tundi. | Фильм длится два часа.

kolima | verb | A2
  forms: kolima, kolida, kolin, kolitud
  sense: move, relocate | переезжа́ть | переїжджати | déménager | umziehen
  definition: uude kohta elama minema
  government: kuhu
  example: Me kolime uude korterisse. | Мы переезжаем в новую квартиру.

kordama | verb | A2
  forms: kordama, korrata, kordan, korratud
  sense: repeat | повторя́ть | повторювати | répéter | wiederholen
  definition: veel kord ütlema või tegema
  government: mida
  picture: 🔁
  example: Palun korrake seda lauset. | Повторите, пожалуйста, это предложение.

kutsuma | verb | A2
  forms: kutsuma, kutsuda, kutsun, kutsutud
  sense: invite, call | приглаша́ть, звать | запрошувати, кликати | inviter | einladen
  definition: paluma kellelgi tulla
  government: keda, kuhu
  example: Ma kutsusin sõbrad sünnipäevale. | Я пригласил друзей на день рождения.

kuuluma | verb | A2
  forms: kuuluma, kuuluda, kuulun, kuulutud
  sense: belong | принадлежа́ть | належати | appartenir | gehören
  definition: kellegi oma olema
  government: kellele
  example: See maja kuulub linnale. | Этот дом принадлежит городу.

lootma | verb | A2
  forms: lootma, loota, loodan, loodetud
  sense: hope | наде́яться | сподіватися | espérer | hoffen
  definition: soovima ja uskuma, et miski läheb hästi
  example: Ma loodan, et sa tuled. | Надеюсь, что ты придёшь.

lööma | verb | A2
  forms: lööma, lüüa, löön, löödud
  irregular: IndIpfSg1 lõin, IndPrIps lüüakse
  sense: hit, strike | бить, ударя́ть | бити, ударяти | frapper | schlagen
  definition: käe, jala või asjaga hoopi andma
  example: Süda lööb kiiresti. | Сердце бьётся быстро.

muutma | verb | A2
  forms: muutma, muuta, muudan, muudetud
  sense: change, alter | изменя́ть | змінювати | modifier | ändern
  definition: teistsuguseks tegema
  government: mida
  example: Me muutsime oma plaani. | Мы изменили свой план.
`;
