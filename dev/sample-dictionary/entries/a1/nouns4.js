export default `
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

poeg | noun | A1
  forms: poeg, poja, poega, poega, poegade, poegi/poegasid, -
  sense: son | сын | син | fils | Sohn
  definition: meessoost laps oma vanemate jaoks
  example: Mu poeg käib koolis. | Мой сын ходит в школу.

poiss | noun | A1
  forms: poiss, poisi, poissi, poissi, poiste/poisside, poisse/poissisid
  sense: boy | ма́льчик | хлопчик | garçon | Junge
  definition: meessoost laps
  picture: 👦
  example: Poiss mängib koeraga. | Мальчик играет с собакой.

politsei | noun | A1
  forms: politsei, politsei, politseid, -, politseide, politseisid
  sense: police | поли́ция | поліція | police | Polizei
  definition: asutus, mis hoiab korda ja uurib kuritegusid
  picture: 🚓
  example: Helistage politseisse! | Позвоните в полицию!

pood | noun | A1
  forms: pood, poe, poodi, poodi, poodide, poode/poodisid
  sense: shop, store | магази́н | магазин, крамниця | magasin, boutique | Laden, Geschäft
  definition: koht, kust saab toitu ja muid asju osta
  picture: 🏪
  example: Ma lähen poodi leiba ostma. | Я иду в магазин за хлебом.

puu | noun | A1
  forms: puu, puu, puud, -, puude, puid/puusid
  sense: tree, wood | де́рево | дерево | arbre, bois | Baum, Holz
  definition: kõrge taim, millel on tüvi ja oksad
  picture: 🌳
  example: Maja ees kasvab suur puu. | Перед домом растёт большое дерево.

põrand | noun | A1
  forms: põrand, põranda, põrandat, -, põrandate, põrandaid
  sense: floor | пол | підлога | sol, plancher | Fußboden
  definition: toa alumine pind, mille peal käiakse
  example: Põrand on puhas. | Пол чистый.

päev | noun | A1
  forms: päev, päeva, päeva, päeva, päevade, päevi/päevasid
  sense: day | день | день | jour, journée | Tag
  definition: aeg hommikust õhtuni või kakskümmend neli tundi
  example: Täna on ilus päev. | Сегодня прекрасный день.

päike | noun | A1
  forms: päike, päikese, päikest, päikesse, päikeste, päikesi/päikeseid
  forms: päike, päikse, päikest, -, päikeste, päikseid
  sense: sun | со́лнце | сонце | soleil | Sonne
  definition: taevakeha, mis annab päeval valgust ja sooja
  picture: ☀️
  example: Päike tõuseb vara. | Солнце встаёт рано.

pühapäev | noun | A1
  forms: pühapäev, pühapäeva, pühapäeva, pühapäeva, pühapäevade, pühapäevi/pühapäevasid
  sense: Sunday | воскресе́нье | неділя | dimanche | Sonntag
  definition: nädala seitsmes päev
  example: Pühapäeval me puhkame. | В воскресенье мы отдыхаем.

raamat | noun | A1
  forms: raamat, raamatu, raamatut, -, raamatute, raamatuid
  sense: book | кни́га | книга, книжка | livre | Buch
  definition: kaante vahele köidetud lehed, mida loetakse
  picture: 📖
  example: Ma loen head raamatut. | Я читаю хорошую книгу.

raha | noun | A1
  forms: raha, raha, raha, -, rahade, rahasid
  sense: money | де́ньги | гроші | argent | Geld
  definition: see, millega asjade eest makstakse
  picture: 💰
  example: Mul ei ole raha. | У меня нет денег.

reede | noun | A1
  forms: reede, reede, reedet, -, reedete, reedeid
  sense: Friday | пя́тница | пʼятниця | vendredi | Freitag
  definition: nädala viies päev
  example: Reedel läheme kinno. | В пятницу мы идём в кино.
`;
