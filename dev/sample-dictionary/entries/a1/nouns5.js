export default `
restoran | noun | A1
  forms: restoran, restorani, restorani, restorani, restoranide, restorane
  sense: restaurant | рестора́н | ресторан | restaurant | Restaurant
  definition: koht, kus toit tellitakse ja tuuakse lauda
  picture: 🍽️
  example: Me sööme täna restoranis. | Сегодня мы едим в ресторане.

rong | noun | A1
  forms: rong, rongi, rongi, rongi, rongide, ronge/rongisid
  sense: train | по́езд | потяг, поїзд | train | Zug
  definition: pikk sõiduk, mis liigub raudteel
  picture: 🚆
  example: Ma sõidan rongiga Tartusse. | Я еду на поезде в Тарту.

ruum | noun | A1
  forms: ruum, ruumi, ruumi, ruumi, ruumide, ruume/ruumisid
  sense: space, room | помеще́ние, ме́сто | приміщення, простір | espace, salle | Raum
  definition: vaba koht või seintega osa majast
  example: Autos on veel ruumi. | В машине ещё есть место.

sai | noun | A1
  forms: sai, saia, saia, saia, saiade, saiu/saiasid
  sense: white bread | бу́лка, бе́лый хлеб | булка, білий хліб | pain blanc | Weißbrot
  definition: hele nisujahust küpsetatud toit
  picture: 🥖
  example: Osta poest saia ja piima. | Купи в магазине булку и молоко.

sein | noun | A1
  forms: sein, seina, seina, seina, seinte/seinade, seinu/seinasid
  sense: wall | стена́ | стіна | mur | Wand
  definition: toa või maja püstine külg
  picture: 🧱
  example: Toa seinad on valged. | Стены комнаты белые.

selg | noun | A1
  forms: selg, selja, selga, selga, selgade, selgi/selgasid, -
  sense: back | спина́ | спина | dos | Rücken
  definition: keha tagumine pool kaelast allpool
  example: Isa selg on haige. | У отца болит спина.

silm | noun | A1
  forms: silm, silma, silma, silma, silmade, silmi/silmasid
  irregular: PlG silmade/silme
  sense: eye | глаз | око | œil | Auge
  definition: keha osa, millega nähakse
  picture: 👁️
  example: Tal on sinised silmad. | У неё голубые глаза.

soov | noun | A1
  forms: soov, soovi, soovi, soovi, soovide, soove/soovisid
  sense: wish, desire | жела́ние | бажання | souhait | Wunsch
  definition: see, mida keegi tahab
  example: Mul on üks soov. | У меня есть одно желание.

suhkur | noun | A1
  forms: suhkur, suhkru, suhkrut, -, suhkrute, suhkruid
  sense: sugar | са́хар | цукор | sucre | Zucker
  definition: valge aine, mis teeb toidu magusaks
  example: Ma joon teed ilma suhkruta. | Я пью чай без сахара.

supp | noun | A1
  forms: supp, supi, suppi, suppi, suppide, suppe/suppisid
  sense: soup | суп | суп | soupe | Suppe
  definition: vedel toit, mida süüakse lusikaga
  picture: 🍲
  example: Supp on kuum. | Суп горячий.

suvi | noun | A1
  forms: suvi, suve, suve, suvve, suvede, suvesid
  sense: summer | ле́то | літо | été | Sommer
  definition: kõige soojem aastaaeg
  picture: 🌻
  example: Suvi on Eestis lühike. | Лето в Эстонии короткое.

sõber | noun | A1
  forms: sõber, sõbra, sõpra, sõpra, sõprade, sõpru/sõprasid
  sense: friend | друг, прия́тель | друг, приятель | ami, copain | Freund
  definition: inimene, keda sa hästi tunned ja kes sulle meeldib
  example: Minu sõber elab Tartus. | Мой друг живёт в Тарту.

sõna | noun | A1
  forms: sõna, sõna, sõna, sõnna, sõnade, sõnu/sõnasid
  sense: word | сло́во | слово | mot | Wort
  definition: keele osa, millel on oma tähendus
  example: Ma õpin iga päev uusi sõnu. | Я каждый день учу новые слова.

sügis | noun | A1
  forms: sügis, sügise, sügist, -, sügiste, sügiseid
  sense: autumn, fall | о́сень | осінь | automne | Herbst
  definition: aastaaeg suve ja talve vahel
  picture: 🍂
  example: Sügisel sajab tihti vihma. | Осенью часто идёт дождь.

sünnipäev | noun | A1
  forms: sünnipäev, sünnipäeva, sünnipäeva, sünnipäeva, sünnipäevade, sünnipäevi/sünnipäevasid
  sense: birthday | день рожде́ния | день народження | anniversaire | Geburtstag
  definition: päev, mil inimene saab aasta vanemaks
  picture: 🎂
  example: Homme on mu õe sünnipäev. | Завтра день рождения моей сестры.

šokolaad | noun | A1
  forms: šokolaad, šokolaadi, šokolaadi, šokolaadi, šokolaadide, šokolaade/šokolaadisid
  sense: chocolate | шокола́д | шоколад | chocolat | Schokolade
  definition: pruun maiustus, mida tehakse kakaost
  picture: 🍫
  example: Lapsed armastavad šokolaadi. | Дети любят шоколад.

taim | noun | A1
  forms: taim, taime, taime, taime, taimede, taimi/taimesid
  sense: plant | расте́ние | рослина | plante | Pflanze
  definition: puu, lill või muu, mis kasvab maa seest
  picture: 🪴
  example: Taim vajab vett. | Растению нужна вода.

talv | noun | A1
  forms: talv, talve, talve, talve, talvede, talvi/talvesid
  sense: winter | зима́ | зима | hiver | Winter
  definition: kõige külmem aastaaeg
  picture: ⛄
  example: Talvel on külm. | Зимой холодно.

tee 1 | noun | A1
  forms: tee, tee, teed, -, teede, teid/teesid
  sense: road, way, path | доро́га, путь | дорога, шлях | route, chemin | Weg, Straße
  definition: maa riba, mida mööda käiakse või sõidetakse
  picture: 🛣️
  example: See tee viib linna. | Эта дорога ведёт в город.
  sense: means | спо́соб | спосіб | moyen | Mittel
  definition: viis, kuidas eesmärgini jõuda
  example: Teist teed ei ole. | Другого пути нет.

tee 2 | noun | A1
  forms: tee, tee, teed, -, teede, teid/teesid
  sense: tea | чай | чай | thé | Tee
  definition: kuum jook, mida tehakse taime lehtedest
  picture: 🍵
  example: Kas sa tahad teed või kohvi? | Ты хочешь чаю или кофе?

teisipäev | noun | A1
  forms: teisipäev, teisipäeva, teisipäeva, teisipäeva, teisipäevade, teisipäevi/teisipäevasid
  sense: Tuesday | вто́рник | вівторок | mardi | Dienstag
  definition: nädala teine päev
  example: Täna on teisipäev. | Сегодня вторник.

tekst | noun | A1
  forms: tekst, teksti, teksti, teksti, tekstide, tekste/tekstisid
  sense: text | текст | текст | texte | Text
  definition: laused, mis on kirja pandud
  example: Lugege see tekst läbi. | Прочитайте этот текст.

telefon | noun | A1
  forms: telefon, telefoni, telefoni, telefoni, telefonide, telefone/telefonisid
  sense: phone, telephone | телефо́н | телефон | téléphone | Telefon
  definition: seade, millega helistatakse
  picture: 📱
  example: Kus mu telefon on? | Где мой телефон?

tervis | noun | A1
  forms: tervis, tervise, tervist, tervisse, terviste, tervisi/terviseid
  sense: health | здоро́вье | здоровʼя | santé | Gesundheit
  definition: see, kui hästi keha töötab
  example: Kuidas su tervis on? | Как твоё здоровье?

toit | noun | A1
  forms: toit, toidu, toitu, toitu, toitude, toite/toitusid
  sense: food, dish | еда́, блю́до | їжа, страва | nourriture, plat | Essen, Speise
  definition: see, mida süüakse
  example: Toit on valmis. | Еда готова.

tool | noun | A1
  forms: tool, tooli, tooli, tooli, toolide, toole/toolisid
  sense: chair | стул | стілець | chaise | Stuhl
  definition: iste ühele inimesele
  picture: 🪑
  example: Istu sellele toolile. | Сядь на этот стул.

tualett | noun | A1
  forms: tualett, tualeti, tualetti, tualetti, tualettide, tualette/tualettisid
  sense: toilet | туале́т | туалет | toilettes | Toilette
  definition: väike ruum, kus on WC
  picture: 🚻
  example: Vabandust, kus on tualett? | Извините, где туалет?

tuba | noun | A1
  forms: tuba, toa, tuba, tuppa, tubade, tube/tubasid
  sense: room | ко́мната | кімната | pièce, chambre | Zimmer
  definition: ruum, kus elatakse
  example: Minu tuba on väike ja soe. | Моя комната маленькая и тёплая.
`;
