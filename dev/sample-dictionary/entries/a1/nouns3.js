export default `
lill | noun | A1
  forms: lill, lille, lille, lille, lillede, lilli/lillesid
  sense: flower | цвето́к | квітка | fleur | Blume
  definition: ilusa õiega taim
  picture: 🌼
  example: Ma tõin emale lilli. | Я принёс маме цветы.

lind | noun | A1
  forms: lind, linnu, lindu, lindu, lindude, linde/lindusid
  sense: bird | пти́ца | птах | oiseau | Vogel
  definition: loom, kellel on tiivad ja suled
  picture: 🐦
  example: Lind laulab aias. | Птица поёт в саду.

linn | noun | A1
  forms: linn, linna, linna, linna, linnade, linnu/linnasid
  sense: city, town | го́род | місто | ville | Stadt
  definition: koht, kus on palju maju, tänavaid ja inimesi
  picture: 🏙️
  example: Ma sõidan homme linna. | Завтра я еду в город.

loom | noun | A1
  forms: loom, looma, looma, looma, loomade, loomi/loomasid
  sense: animal | живо́тное | тварина | animal | Tier
  definition: elusolend, kes liigub ja otsib ise toitu
  picture: 🐾
  example: Metsas elab palju loomi. | В лесу живёт много животных.

lumi | noun | A1
  forms: lumi, lume, lund, lumme, lumede, lumesid
  sense: snow | снег | сніг | neige | Schnee
  definition: valged helbed, mis talvel taevast sajavad
  picture: ❄️
  example: Õues sajab lund. | На улице идёт снег.

maa | noun | A1
  forms: maa, maa, maad, maha, maade, maid/maasid
  sense: country, land | страна́, земля́ | країна, земля | pays, terre | Land
  definition: riik või suur ala
  example: Eesti on väike maa. | Эстония — маленькая страна.
  sense: countryside | дере́вня | село | campagne | Land
  definition: ala väljaspool linna
  example: Vanaema elab maal. | Бабушка живёт в деревне.
  sense: ground | земля́ | земля | sol | Boden
  definition: pind, mille peal me käime
  example: Maa on lumest valge. | Земля белая от снега.

maailm | noun | A1
  forms: maailm, maailma, maailma, maailma, maailmade, maailmu/maailmasid
  sense: world | мир | світ | monde | Welt
  definition: kõik maad ja inimesed
  picture: 🌍
  example: Maailm on suur. | Мир велик.

mahl | noun | A1
  forms: mahl, mahla, mahla, mahla, mahlade, mahlu/mahlasid
  sense: juice | сок | сік | jus | Saft
  definition: puuviljadest või marjadest tehtud jook
  picture: 🧃
  example: Laps joob mahla. | Ребёнок пьёт сок.

maja | noun | A1
  forms: maja, maja, maja, majja, majade, maju/majasid
  sense: house, building | дом, зда́ние | будинок, дім | maison, bâtiment | Haus, Gebäude
  definition: ehitis, milles elatakse või tehakse tööd
  picture: 🏠
  example: Meie maja asub mere ääres. | Наш дом стоит у моря.
  sense: household | дома́шние | домашні | maisonnée | Hausgemeinschaft
  definition: kõik inimesed, kes elavad ühes hoones
  example: Terve maja magab veel. | Весь дом ещё спит.
  sense: institution | учрежде́ние | установа | établissement | Einrichtung
  definition: asutus ja selle ruumid
  example: Arst ei ole täna majas. | Врача сегодня нет на месте.

mees | noun | A1
  forms: mees, mehe, meest, -, meeste, mehi
  sense: man | мужчи́на | чоловік | homme | Mann
  definition: täiskasvanud meessoost inimene
  picture: 👨
  example: Kes see mees on? | Кто этот мужчина?
  sense: husband | муж | чоловік | mari | Ehemann
  definition: meessoost abikaasa
  example: Minu mees on arst. | Мой муж — врач.

meri | noun | A1
  forms: meri, mere, merd, merre, merede, meresid
  sense: sea | мо́ре | море | mer | Meer
  definition: väga suur soolase veega ala
  picture: 🌊
  example: Suvel ujume meres. | Летом мы купаемся в море.

mets | noun | A1
  forms: mets, metsa, metsa, metsa, metsade, metsi/metsasid
  sense: forest | лес | ліс | forêt | Wald
  definition: suur ala, kus kasvavad puud
  picture: 🌲
  example: Me jalutame metsas. | Мы гуляем в лесу.

minut | noun | A1
  forms: minut, minuti, minutit, -, minutite, minuteid
  sense: minute | мину́та | хвилина | minute | Minute
  definition: kuuskümmend sekundit
  example: Oota viis minutit! | Подожди пять минут!

muna | noun | A1
  forms: muna, muna, muna, -, munade, mune/munasid
  sense: egg | яйцо́ | яйце | œuf | Ei
  definition: ovaalne koorega toit, mille muneb kana
  picture: 🥚
  example: Ma söön hommikul kaks muna. | Утром я съедаю два яйца.

muusika | noun | A1
  forms: muusika, muusika, muusikat, -, muusikate, muusikaid
  sense: music | му́зыка | музика | musique | Musik
  definition: helid, mida lauldakse või mängitakse pillil
  picture: 🎶
  example: Ma kuulan tihti muusikat. | Я часто слушаю музыку.

mõte | noun | A1
  forms: mõte, mõtte, mõtet, -, mõtete, mõtteid
  sense: thought, idea | мысль, иде́я | думка, ідея | pensée, idée | Gedanke, Idee
  definition: see, mis tuleb pähe, kui mõeldakse
  picture: 💡
  example: Mul on üks mõte. | У меня есть идея.

naine | noun | A1
  forms: naine, naise, naist, -, naiste, naisi
  sense: woman | же́нщина | жінка | femme | Frau
  definition: täiskasvanud naissoost inimene
  picture: 👩
  example: See naine on meie õpetaja. | Эта женщина — наша учительница.
  sense: wife | жена́ | дружина | épouse | Ehefrau
  definition: naissoost abikaasa
  example: Mu naine töötab pangas. | Моя жена работает в банке.

neljapäev | noun | A1
  forms: neljapäev, neljapäeva, neljapäeva, neljapäeva, neljapäevade, neljapäevi/neljapäevasid
  sense: Thursday | четве́рг | четвер | jeudi | Donnerstag
  definition: nädala neljas päev
  example: Tule neljapäeval! | Приходи в четверг!

nimi | noun | A1
  forms: nimi, nime, nime, -, nimede, nimesid
  sense: name | и́мя, назва́ние | імʼя, назва | nom | Name
  definition: sõna, millega kedagi või midagi kutsutakse
  example: Mis su nimi on? | Как тебя зовут?

number | noun | A1
  forms: number, numbri, numbrit, -, numbrite, numbreid
  sense: number | но́мер | номер | numéro | Nummer
  definition: märk või märgid, millega arv kirja pannakse
  picture: 🔢
  example: Mis su telefoni number on? | Какой у тебя номер телефона?

nädal | noun | A1
  forms: nädal, nädala, nädalat, -, nädalate, nädalaid
  sense: week | неде́ля | тиждень | semaine | Woche
  definition: seitse päeva
  example: Nädalas on seitse päeva. | В неделе семь дней.

osa | noun | A1
  forms: osa, osa, osa, ossa, osade, osi/osasid
  sense: part | часть | частина | partie | Teil
  definition: üks tükk tervikust
  example: Filmi esimene osa oli parem. | Первая часть фильма была лучше.

park | noun | A1
  forms: park, pargi, parki, parki, parkide, parke/parkisid
  sense: park | парк | парк | parc | Park
  definition: puudega ala linnas, kus jalutatakse
  picture: 🏞️
  example: Lapsed mängivad pargis. | Дети играют в парке.

pea | noun | A1
  forms: pea, pea, pead, pähe, peade, päid/peasid
  sense: head | голова́ | голова | tête | Kopf
  definition: keha osa, kus on silmad, kõrvad ja suu
  example: Mul valutab pea. | У меня болит голова.

pere | noun | A1
  forms: pere, pere, peret, perre, perede, peresid
  sense: family | семья́ | сімʼя, родина | famille | Familie
  definition: vanemad ja nende lapsed
  picture: 👪
  example: Meil on suur pere. | У нас большая семья.

piim | noun | A1
  forms: piim, piima, piima, piima, piimade, piimu/piimasid
  sense: milk | молоко́ | молоко | lait | Milch
  definition: valge jook, mida annab lehm
  picture: 🥛
  example: Kass joob piima. | Кошка пьёт молоко.

pilet | noun | A1
  forms: pilet, pileti, piletit, -, piletite, pileteid
  sense: ticket | биле́т | квиток | billet | Fahrkarte, Ticket
  definition: tõend, et sõidu või sissepääsu eest on makstud
  picture: 🎫
  example: Palun kaks piletit. | Два билета, пожалуйста.

pilt | noun | A1
  forms: pilt, pildi, pilti, pilti, piltide, pilte/piltisid
  sense: picture, photo | карти́на, фотогра́фия | картина, фото | image, photo | Bild
  definition: joonistus, maal või foto
  picture: 🖼️
  example: Seinal on ilus pilt. | На стене красивая картина.

plaan | noun | A1
  forms: plaan, plaani, plaani, plaani, plaanide, plaane/plaanisid
  sense: plan | план | план | plan, projet | Plan
  definition: mõte sellest, mida ja kuidas teha
  example: Mis plaanid sul homme on? | Какие у тебя планы на завтра?
`;
