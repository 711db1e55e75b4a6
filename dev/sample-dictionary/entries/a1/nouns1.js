export default `
aadress | noun | A1
  forms: aadress, aadressi, aadressi, aadressi, aadresside, aadresse/aadressisid
  sense: address | а́дрес | адреса | adresse | Adresse
  definition: tänav, maja ja linn, kus keegi elab
  example: Mis su aadress on? | Какой у тебя адрес?

aasta | noun | A1
  forms: aasta, aasta, aastat, -, aastate, aastaid
  sense: year | год | рік | an, année | Jahr
  definition: kaksteist kuud
  example: Ma olen kakskümmend aastat vana. | Мне двадцать лет.

abi | noun | A1
  forms: abi, abi, abi, appi, abide, abisid
  sense: help | по́мощь | допомога | aide | Hilfe
  definition: see, mida tehakse, et teisel oleks kergem
  example: Aitäh abi eest! | Спасибо за помощь!

abikaasa | noun | A1
  forms: abikaasa, abikaasa, abikaasat, -, abikaasade, abikaasasid
  sense: spouse | супру́г, супру́га | чоловік, дружина | conjoint | Ehepartner
  definition: inimene, kellega ollakse abielus
  picture: 💍
  example: See on minu abikaasa. | Это мой супруг.

aed | noun | A1
  forms: aed, aia, aeda, aeda, aedade, aedu/aedasid, aiu
  sense: garden | сад | сад | jardin | Garten
  definition: koht maja juures, kus kasvavad puud ja lilled
  example: Aias kasvavad lilled. | В саду растут цветы.
  sense: fence | забо́р | паркан | clôture | Zaun
  definition: piire maja või õue ümber
  example: Maja ümber on kõrge aed. | Вокруг дома высокий забор.

aeg | noun | A1
  forms: aeg, aja, aega, aega, aegade, aegu/aegasid
  sense: time | вре́мя | час | temps | Zeit
  definition: see, mida mõõdetakse tundide, päevade ja aastatega
  picture: ⏳
  example: Mul ei ole täna aega. | У меня сегодня нет времени.
  sense: appointment | за́пись | запис | rendez-vous | Termin
  definition: kohtumiseks kokku lepitud kellaaeg
  example: Sain arsti juurde aja. | Я записался к врачу.

aken | noun | A1
  forms: aken, akna, akent, -, akende, aknaid
  sense: window | окно́ | вікно | fenêtre | Fenster
  definition: klaasiga ava seinas
  picture: 🪟
  example: Palun tee aken lahti. | Открой, пожалуйста, окно.

arst | noun | A1
  forms: arst, arsti, arsti, arsti, arstide, arste/arstisid
  sense: doctor | врач | лікар | médecin | Arzt
  definition: inimene, kes ravib haigeid
  picture: 🩺
  example: Ma pean arsti juurde minema. | Мне надо пойти к врачу.

arv | noun | A1
  forms: arv, arvu, arvu, arvu, arvude, arve/arvusid
  sense: number | число́ | число | nombre | Zahl
  definition: see, mis näitab, kui palju midagi on
  example: Õpilaste arv kasvab. | Число учеников растёт.

arvuti | noun | A1
  forms: arvuti, arvuti, arvutit, -, arvutite, arvuteid
  sense: computer | компью́тер | компʼютер | ordinateur | Computer
  definition: masin, millega töötatakse ja käiakse internetis
  picture: 💻
  example: Ma töötan arvutiga. | Я работаю за компьютером.

asi | noun | A1
  forms: asi, asja, asja, asja, asjade, asju/asjasid
  sense: thing | вещь | річ | chose | Ding, Sache
  definition: miski, mida saab näha ja kätte võtta
  example: Kus minu asjad on? | Где мои вещи?
  sense: matter | де́ло | справа | affaire | Angelegenheit
  definition: see, millega tuleb tegelda
  example: See on tähtis asi. | Это важное дело.

auto | noun | A1
  forms: auto, auto, autot, -, autode, autosid
  sense: car | маши́на, автомоби́ль | автомобіль, машина | voiture | Auto
  definition: nelja rattaga sõiduk
  picture: 🚗
  example: Me sõidame autoga maale. | Мы едем на машине за город.

buss | noun | A1
  forms: buss, bussi, bussi, bussi, busside, busse/bussisid
  sense: bus | авто́бус | автобус | bus | Bus
  definition: suur sõiduk paljudele inimestele
  picture: 🚌
  example: Buss tuleb viie minuti pärast. | Автобус придёт через пять минут.

eestlane | noun | A1
  forms: eestlane, eestlase, eestlast, eestlasse, eestlaste, eestlasi/eestlaseid
  sense: Estonian | эсто́нец | естонець | Estonien | Este
  definition: inimene, kes kuulub eesti rahva hulka
  example: Mu sõber on eestlane. | Мой друг — эстонец.

elu | noun | A1
  forms: elu, elu, elu, ellu, elude, elusid
  sense: life | жизнь | життя | vie | Leben
  definition: aeg sünnist surmani
  example: Elu on ilus. | Жизнь прекрасна.

ema | noun | A1
  forms: ema, ema, ema, -, emade, emasid
  sense: mother, mum | мать, ма́ма | мати, мама | mère, maman | Mutter
  definition: naine, kellel on laps
  example: Minu ema on õpetaja. | Моя мама — учительница.

esmaspäev | noun | A1
  forms: esmaspäev, esmaspäeva, esmaspäeva, esmaspäeva, esmaspäevade, esmaspäevi/esmaspäevasid
  sense: Monday | понеде́льник | понеділок | lundi | Montag
  definition: nädala esimene päev
  example: Esmaspäeval lähen tööle. | В понедельник я иду на работу.

euro | noun | A1
  forms: euro, euro, eurot, -, eurode, eurosid
  sense: euro | е́вро | євро | euro | Euro
  definition: raha, mida kasutatakse Eestis ja paljudes Euroopa riikides
  picture: 💶
  example: Pilet maksab kaks eurot. | Билет стоит два евро.

film | noun | A1
  forms: film, filmi, filmi, filmi, filmide, filme/filmisid
  sense: film, movie | фильм | фільм | film | Film
  definition: lugu, mida vaadatakse kinos või telerist
  picture: 🎬
  example: Me vaatasime eile head filmi. | Вчера мы смотрели хороший фильм.

hind | noun | A1
  forms: hind, hinna, hinda, hinda, hindade, hindu/hindasid
  sense: price | цена́ | ціна | prix | Preis
  definition: raha, mis tuleb asja eest maksta
  picture: 🏷️
  example: Hind on liiga kõrge. | Цена слишком высокая.

hommik | noun | A1
  forms: hommik, hommiku, hommikut, -, hommikute, hommikuid
  sense: morning | у́тро | ранок | matin | Morgen
  definition: päeva algus
  picture: 🌅
  example: Hommikul joon ma kohvi. | Утром я пью кофе.

ilm | noun | A1
  forms: ilm, ilma, ilma, ilma, ilmade, ilmu/ilmasid
  sense: weather | пого́да | погода | temps, météo | Wetter
  definition: see, kas õues on soe või külm, kuiv või märg
  picture: ⛅
  example: Täna on ilus ilm. | Сегодня хорошая погода.

inimene | noun | A1
  forms: inimene, inimese, inimest, inimesse, inimeste, inimesi
  sense: person, human | челове́к | людина | personne | Mensch
  definition: mees, naine või laps
  picture: 🧑
  example: Ta on hea inimene. | Он хороший человек.

isa | noun | A1
  forms: isa, isa, isa, -, isade, isasid
  sense: father, dad | оте́ц, па́па | батько, тато | père, papa | Vater
  definition: mees, kellel on laps
  example: Isa tuleb õhtul koju. | Папа придёт домой вечером.

jalg | noun | A1
  forms: jalg, jala, jalga, jalga, jalgade, jalgu/jalgasid
  irregular: PlG jalgade/jalge
  sense: leg, foot | нога́ | нога | jambe, pied | Bein, Fuß
  definition: keha osa, millega seistakse ja kõnnitakse
  picture: 🦵
  example: Mu jalg valutab. | У меня болит нога.
  sense: stand | но́жка | ніжка | pied | Ständer
  definition: osa, mille peal laud või tool seisab
  example: Laual on neli jalga. | У стола четыре ножки.

juust | noun | A1
  forms: juust, juustu, juustu, juustu, juustude, juuste/juustusid
  sense: cheese | сыр | сир | fromage | Käse
  definition: kollane toit, mida tehakse piimast
  picture: 🧀
  example: Ma söön leiba juustuga. | Я ем хлеб с сыром.

jõgi | noun | A1
  forms: jõgi, jõe, jõge, jõkke, jõgede, jõgesid
  sense: river | река́ | річка | rivière, fleuve | Fluss
  definition: suur vesi, mis voolab merre või järve
  example: Jõgi on siin lai. | Река здесь широкая.

järv | noun | A1
  forms: järv, järve, järve, järve, järvede, järvi/järvesid
  sense: lake | о́зеро | озеро | lac | See
  definition: suur veekogu, mille ümber on maa
  example: Me ujusime järves. | Мы плавали в озере.
`;
