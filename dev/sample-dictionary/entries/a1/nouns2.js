export default `
meri | noun | A1
  forms: meri, mere, merd, merre, merede, meresid
  sense: sea | мо́ре | море | mer | Meer
  definition: väga suur soolase veega ala
  picture: 🌊
  example: Suvel ujume meres. | Летом мы купаемся в море.

nimi | noun | A1
  forms: nimi, nime, nime, nimme, nimede, nimesid
  sense: name | и́мя, назва́ние | імʼя, назва | nom | Name
  definition: sõna, millega kedagi või midagi kutsutakse
  example: Mis su nimi on? | Как тебя зовут?

pank 1 | noun | A1
  forms: pank, panga, panka, panka, pankade, panku/pankasid
  sense: bank | банк | банк | banque | Bank
  definition: asutus, kus hoitakse ja laenatakse raha
  picture: 🏦
  example: Pank on täna kinni. | Банк сегодня закрыт.

pood | noun | A1
  forms: pood, poe, poodi, poodi, poodide, poode/poodisid
  sense: shop, store | магази́н | магазин, крамниця | magasin, boutique | Laden, Geschäft
  definition: koht, kust saab toitu ja muid asju osta
  picture: 🏪
  example: Ma lähen poodi leiba ostma. | Я иду в магазин за хлебом.

püksid | noun | A1
  forms: -, -, -, -, pükste/pükside, pükse/püksisid, pükse
  irregular: PlN püksid
  sense: trousers, pants | брю́ки, штаны́ | штани | pantalon | Hose
  definition: riideese, mis katab mõlemat jalga
  picture: 👖
  example: Need püksid on liiga pikad. | Эти брюки слишком длинные.

raamat | noun | A1
  forms: raamat, raamatu, raamatut, -, raamatute, raamatuid
  sense: book | кни́га | книга, книжка | livre | Buch
  definition: kaante vahele köidetud lehed, mida loetakse
  picture: 📖
  example: Ma loen head raamatut. | Я читаю хорошую книгу.

sai | noun | A1
  forms: sai, saia, saia, saia, saiade, saiu/saiasid
  sense: white bread | бу́лка, бе́лый хлеб | булка, білий хліб | pain blanc | Weißbrot
  definition: hele nisujahust küpsetatud toit
  picture: 🥖
  example: Osta poest saia ja piima. | Купи в магазине булку и молоко.

selg | noun | A1
  forms: selg, selja, selga, selga, selgade, selgi/selgasid
  sense: back | спина́ | спина | dos | Rücken
  definition: keha tagumine pool kaelast allpool
  example: Isa selg on haige. | У отца болит спина.

sõber | noun | A1
  forms: sõber, sõbra, sõpra, sõpra, sõprade, sõpru/sõprasid
  sense: friend | друг, прия́тель | друг, приятель | ami, copain | Freund
  definition: inimene, keda sa hästi tunned ja kes sulle meeldib
  example: Minu sõber elab Tartus. | Мой друг живёт в Тарту.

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

tuba | noun | A1
  forms: tuba, toa, tuba, tuppa, tubade, tube/tubasid
  sense: room | ко́мната | кімната | pièce, chambre | Zimmer
  definition: ruum, kus elatakse
  example: Minu tuba on väike ja soe. | Моя комната маленькая и тёплая.

tänav | noun | A1
  forms: tänav, tänava, tänavat, -, tänavate, tänavaid
  sense: street | у́лица | вулиця | rue | Straße
  definition: tee linnas majade vahel
  example: Me elame vaiksel tänaval. | Мы живём на тихой улице.

töö | noun | A1
  forms: töö, töö, tööd, -, tööde, töid/töösid
  sense: work, job | рабо́та, труд | робота, праця | travail, emploi | Arbeit
  definition: see, mida inimene teeb, et raha teenida
  picture: 💼
  example: Ma lähen bussiga tööle. | Я еду на работу на автобусе.

vesi | noun | A1
  forms: vesi, vee, vett, vette, vete, vesi
  sense: water | вода́ | вода | eau | Wasser
  definition: selge vedelik, mida juuakse ja millega pestakse
  picture: 💧
  example: Palun üks klaas vett. | Стакан воды, пожалуйста.

või 1 | noun | A1
  forms: või, või, võid, -, võide, võisid
  sense: butter | сли́вочное ма́сло | вершкове масло | beurre | Butter
  definition: kollane rasv, mida tehakse koorest
  picture: 🧈
  example: Ma panen leiva peale võid. | Я мажу хлеб маслом.

õun | noun | A1
  forms: õun, õuna, õuna, õuna, õunte, õunu/õunasid, -
  forms: õun, õuna, õuna, õuna, õunade, õunu/õunasid
  sense: apple | я́блоко | яблуко | pomme | Apfel
  definition: ümmargune punane, kollane või roheline puuvili
  picture: 🍎
  example: Laps sööb õuna. | Ребёнок ест яблоко.

öö | noun | A1
  forms: öö, öö, ööd, -, ööde, öid/öösid
  sense: night | ночь | ніч | nuit | Nacht
  definition: pime aeg õhtu ja hommiku vahel
  picture: 🌃
  example: Öö oli külm. | Ночь была холодной.
`;
