export default `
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
`;
