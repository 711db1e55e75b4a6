export default `
aitama | verb | A1
  forms: aitama, aidata, aitan, aidatud
  sense: help | помога́ть | допомагати | aider | helfen
  definition: tegema midagi, et teisel oleks kergem
  government: keda
  example: Palun aidake mind! | Помогите мне, пожалуйста!

algama | verb | A1
  forms: algama, alata, algan, alatud
  sense: begin, start | начина́ться | починатися | commencer | beginnen
  definition: pihta hakkama
  example: Film algab kell kaheksa. | Фильм начинается в восемь.

andma | verb | A1
  forms: andma, anda, annan, antud
  sense: give | дава́ть | давати | donner | geben
  definition: midagi teise kätte ulatama
  government: mida, kellele
  example: Anna mulle natuke aega. | Дай мне немного времени.

armastama | verb | A1
  forms: armastama, armastada, armastan, armastatud
  sense: love | люби́ть | любити, кохати | aimer | lieben
  definition: kedagi või midagi väga kalliks pidama
  government: keda, mida
  picture: 🥰
  example: Ma armastan sind. | Я тебя люблю.

arvama | verb | A1
  forms: arvama, arvata, arvan, arvatud
  sense: think, suppose | счита́ть, полага́ть | вважати, гадати | penser, croire | meinen
  definition: mingil seisukohal olema
  government: millest
  example: Mida sina sellest arvad? | Что ты об этом думаешь?

avama | verb | A1
  forms: avama, avada, avan, avatud
  sense: open | открыва́ть | відкривати | ouvrir | öffnen
  definition: lahti tegema
  government: mida
  example: Pood avatakse kell üheksa. | Магазин открывается в девять.

elama | verb | A1
  forms: elama, elada, elan, elatud
  sense: live | жить | жити | vivre, habiter | leben, wohnen
  definition: elus olema või kuskil kodu omama
  government: kus
  example: Ma elan Tallinnas. | Я живу в Таллинне.

hakkama | verb | A1
  forms: hakkama, hakata, hakkan, hakatud
  sense: start, begin | начина́ть | починати | commencer | anfangen
  definition: mingit tegevust alustama
  government: mida tegema
  example: Ma hakkan eesti keelt õppima. | Я начинаю учить эстонский.

helistama | verb | A1
  forms: helistama, helistada, helistan, helistatud
  sense: call, phone | звони́ть | дзвонити, телефонувати | appeler, téléphoner | anrufen
  definition: telefoniga kellegagi ühendust võtma
  government: kellele
  example: Ma helistan sulle õhtul. | Я позвоню тебе вечером.

istuma | verb | A1
  forms: istuma, istuda, istun, istutud
  sense: sit | сиде́ть | сидіти | être assis | sitzen
  definition: toolil või muul istmel olema
  example: Me istume kohvikus. | Мы сидим в кафе.

jalutama | verb | A1
  forms: jalutama, jalutada, jalutan, jalutatud
  sense: walk, stroll | гуля́ть | гуляти | se promener | spazieren
  definition: rahulikult kõndima
  picture: 🚶
  example: Õhtul jalutame pargis. | Вечером мы гуляем в парке.

jooksma | verb | A1
  forms: jooksma, joosta, jooksen, joostud
  sense: run | бежа́ть, бе́гать | бігти, бігати | courir | laufen, rennen
  definition: jalgadel väga kiiresti liikuma
  picture: 🏃
  example: Poiss jookseb kooli. | Мальчик бежит в школу.
  sense: flow | течь | текти | couler | fließen
  definition: vedeliku kohta: voolama
  example: Vesi jookseb põrandale. | Вода течёт на пол.
  sense: be showing | идти́ | іти | passer | gezeigt werden
  definition: filmi kohta: kavas olema
  register: kõnek
  example: See film jookseb praegu kinos. | Этот фильм сейчас идёт в кино.

jooma | verb | A1
  forms: jooma, juua, joon, joodud
  irregular: IndIpfSg1 jõin, IndPrIps juuakse
  sense: drink | пить | пити | boire | trinken
  definition: vedelikku alla neelama
  government: mida
  example: Ma joon palju vett. | Я пью много воды.

jõudma | verb | A1
  forms: jõudma, jõuda, jõuan, jõutud
  sense: arrive, reach | прибыва́ть | прибувати | arriver | ankommen
  definition: liikudes kohale saama
  government: kuhu
  example: Me jõudsime hilja koju. | Мы поздно добрались домой.
  sense: manage | успева́ть | встигати | avoir le temps | schaffen
  definition: millekski piisavalt aega või jõudu omama
  government: mida teha
  example: Ma ei jõua täna tulla. | Я не успею сегодня прийти.

jääma | verb | A1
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

kirjutama | verb | A1
  forms: kirjutama, kirjutada, kirjutan, kirjutatud
  sense: write | писа́ть | писати | écrire | schreiben
  definition: tähti ja sõnu paberile või arvutisse panema
  government: mida, kellele
  picture: ✍️
  example: Ma kirjutan sõbrale kirja. | Я пишу другу письмо.

kutsuma | verb | A1
  forms: kutsuma, kutsuda, kutsun, kutsutud
  sense: invite, call | приглаша́ть, звать | запрошувати, кликати | inviter | einladen
  definition: paluma kellelgi tulla
  government: keda, kuhu
  example: Ma kutsusin sõbrad sünnipäevale. | Я пригласил друзей на день рождения.

kuulama | verb | A1
  forms: kuulama, kuulata, kuulan, kuulatud
  sense: listen | слу́шать | слухати | écouter | zuhören
  definition: tähelepanelikult kuulda püüdma
  government: keda, mida
  picture: 🎧
  example: Kuula mind! | Послушай меня!

kuulma | verb | A1
  forms: kuulma, kuulda, kuulen, kuuldud
  sense: hear | слы́шать | чути | entendre | hören
  definition: kõrvadega heli tajuma
  government: keda, mida
  picture: 👂
  example: Ma ei kuule sind. | Я тебя не слышу.

käima | verb | A1
  forms: käima, käia, käin, käidud
  irregular: IndPrIps käiakse
  sense: walk, attend, go | ходи́ть | ходити | marcher, fréquenter | gehen, besuchen
  definition: kuhugi minema ja tagasi tulema
  government: kus
  example: Ma käin iga päev tööl. | Я каждый день хожу на работу.

küsima | verb | A1
  forms: küsima, küsida, küsin, küsitud
  sense: ask | спра́шивать | питати | demander | fragen
  definition: ütlema midagi, et vastust saada
  government: mida, kellelt
  example: Küsi õpetajalt! | Спроси у учителя!

laulma | verb | A1
  forms: laulma, laulda, laulan, lauldud
  sense: sing | петь | співати | chanter | singen
  definition: häälega muusikat tegema
  picture: 🎤
  example: Lapsed laulavad hästi. | Дети хорошо поют.

leidma | verb | A1
  forms: leidma, leida, leian, leitud
  sense: find | находи́ть | знаходити | trouver | finden
  definition: otsitud asja kätte saama
  government: mida
  example: Ta leidis uue töö. | Он нашёл новую работу.

lugema | verb | A1
  forms: lugema, lugeda, loen, loetud
  sense: read | чита́ть | читати | lire | lesen
  definition: kirjutatud teksti vaatama ja mõistma
  government: mida
  example: Isa loeb ajalehte. | Папа читает газету.
  sense: count | счита́ть | рахувати | compter | zählen
  definition: arve järjest ütlema
  example: Laps loeb kümneni. | Ребёнок считает до десяти.

lõppema | verb | A1
  forms: lõppema, lõppeda, lõpen, lõpetud
  sense: end, finish | конча́ться | закінчуватися | finir | enden
  definition: läbi saama
  example: Tund lõpeb kell kolm. | Урок кончается в три.

magama | verb | A1
  forms: magama, magada, magan, magatud
  sense: sleep | спать | спати | dormir | schlafen
  definition: unes olema
  picture: 😴
  example: Laps magab juba. | Ребёнок уже спит.
`;
