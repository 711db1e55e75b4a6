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

muutuma | verb | A2
  forms: muutuma, muutuda, muutun, muututud
  sense: change | меня́ться | змінюватися | changer | sich ändern
  definition: teistsuguseks saama
  government: milliseks
  example: Ilm muutub kiiresti.

mõjutama | verb | A2
  forms: mõjutama, mõjutada, mõjutan, mõjutatud
  sense: influence, affect | влия́ть | впливати | influencer | beeinflussen
  definition: kedagi või midagi muutuma panema
  government: keda, mida
  example: Ilm mõjutab meie tervist. | Погода влияет на наше здоровье.

mäletama | verb | A2
  forms: mäletama, mäletada, mäletan, mäletatud
  sense: remember | по́мнить | памʼятати | se souvenir | sich erinnern
  definition: meeles hoidma
  government: keda, mida
  example: Kas sa mäletad mind? | Ты меня помнишь?

otsustama | verb | A2
  forms: otsustama, otsustada, otsustan, otsustatud
  sense: decide | реша́ть | вирішувати | décider | entscheiden
  definition: valima, mida teha
  government: mida teha
  example: Me otsustasime koju jääda. | Мы решили остаться дома.

pöörama | verb | A2
  forms: pöörama, pöörata, pööran, pööratud
  sense: turn | повора́чивать | повертати | tourner | abbiegen, drehen
  definition: teisele poole liikuma hakkama
  government: kuhu
  example: Pöörake siit paremale. | Поверните здесь направо.

püüdma | verb | A2
  forms: püüdma, püüda, püüan, püütud
  sense: try | стара́ться | намагатися | essayer | versuchen
  definition: tegema kõik, et miski hästi läheks
  government: mida teha
  example: Ma püüan eesti keeles rääkida. | Я стараюсь говорить по-эстонски.
  sense: catch | лови́ть | ловити | attraper | fangen
  definition: kedagi või midagi kinni võtma
  example: Vanaisa püüab kala. | Дедушка ловит рыбу.

ravima | verb | A2
  forms: ravima, ravida, ravin, ravitud
  sense: treat, cure | лечи́ть | лікувати | soigner | behandeln
  definition: haiget terveks tegema
  government: keda
  example: See arst ravib lapsi. | Этот врач лечит детей.

saatma | verb | A2
  forms: saatma, saata, saadan, saadetud
  sense: send | посыла́ть | надсилати | envoyer | schicken
  definition: midagi kellegi poole teele panema
  government: mida, kellele
  example: Saada mulle pilt! | Пришли мне фотографию!

sõltuma | verb | A2
  forms: sõltuma, sõltuda, sõltun, sõltutud
  sense: depend | зави́сеть | залежати | dépendre | abhängen
  definition: millegi järgi muutuma
  government: kellest, millest
  example: Kõik sõltub ilmast. | Всё зависит от погоды.

tasuma | verb | A2
  forms: tasuma, tasuda, tasun, tasutud
  sense: pay, settle | опла́чивать | сплачувати | régler, payer | begleichen, bezahlen
  definition: arvet ära maksma
  government: mida, mille eest
  example: Palun tasuge arve täna. | Пожалуйста, оплатите счёт сегодня.
  sense: be worth | сто́ить | бути вартим | valoir la peine | sich lohnen
  definition: kasulik olema
  government: mida teha
  example: Seda filmi tasub vaadata. | Этот фильм стоит посмотреть.

tellima | verb | A2
  forms: tellima, tellida, tellin, tellitud
  sense: order | зака́зывать | замовляти | commander | bestellen
  definition: paluma, et midagi raha eest toodaks
  government: mida
  example: Ma tellisin supi ja kohvi. | Я заказал суп и кофе.

tutvuma | verb | A2
  forms: tutvuma, tutvuda, tutvun, tutvutud
  sense: get acquainted | знако́миться | знайомитися | faire connaissance | kennenlernen
  definition: kellegagi esimest korda kokku saama
  government: kellega
  example: Me tutvusime koolis. | Мы познакомились в школе.

tõlkima | verb | A2
  forms: tõlkima, tõlkida, tõlgin, tõlgitud
  sense: translate | переводи́ть | перекладати | traduire | übersetzen
  definition: teksti teise keelde panema
  government: mida
  example: Tõlgi see kiri eesti keelde. | Переведи это письмо на эстонский.

täitma | verb | A2
  forms: täitma, täita, täidan, täidetud
  sense: fill, fulfil | заполня́ть, выполня́ть | заповнювати, виконувати | remplir | ausfüllen, erfüllen
  definition: täis tegema või nõutut ära tegema
  government: mida
  example: Palun täitke see taotlus. | Пожалуйста, заполните это заявление.

tänama | verb | A2
  forms: tänama, tänada, tänan, tänatud
  sense: thank | благодари́ть | дякувати | remercier | danken
  definition: aitäh ütlema
  government: keda, mille eest
  example: Tänan teid abi eest. | Благодарю вас за помощь.

valetama | verb | A2
  forms: valetama, valetada, valetan, valetatud
  sense: lie, tell lies | лгать | брехати | mentir | lügen
  definition: meelega ütlema seda, mis ei ole tõsi
  government: kellele
  example: Ära valeta mulle! | Не лги мне!

ärkama | verb | A2
  forms: ärkama, ärgata, ärkan, ärgatud
  sense: wake up | просыпа́ться | прокидатися | se réveiller | aufwachen
  definition: magamist lõpetama
  example: Ma ärkan vara. | Я рано просыпаюсь.
`;
