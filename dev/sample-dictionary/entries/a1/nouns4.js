export default `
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

pilv | noun | A1
  forms: pilv, pilve, pilve, pilve, pilvede, pilvi/pilvesid
  sense: cloud | о́блако | хмара | nuage | Wolke
  definition: valge või hall kogum taevas, millest tuleb vihma
  picture: ☁️
  example: Päike on pilve taga. | Солнце за облаком.

poeg | noun | A1
  forms: poeg, poja, poega, poega, poegade, poegi/poegasid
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

prillid | noun | A1
  forms: -, -, -, -, prillide, prille/prillisid, prille
  irregular: PlN prillid
  sense: glasses, spectacles | очки́ | окуляри | lunettes | Brille
  definition: raamiga klaasid, mis aitavad paremini näha
  picture: 👓
  example: Kus mu prillid on? | Где мои очки?

probleem | noun | A1
  forms: probleem, probleemi, probleemi, probleemi, probleemide, probleeme/probleemisid
  sense: problem | пробле́ма | проблема | problème | Problem
  definition: raske olukord, mis vajab lahendust
  example: See ei ole probleem. | Это не проблема.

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

raha | noun | A1
  forms: raha, raha, raha, rahha, rahade, rahasid
  sense: money | де́ньги | гроші | argent | Geld
  definition: see, millega asjade eest makstakse
  picture: 💰
  example: Mul ei ole raha. | У меня нет денег.

rand | noun | A1
  forms: rand, ranna, randa, randa, randade, randu/randasid
  sense: beach, shore | пляж, бе́рег | пляж, берег | plage | Strand
  definition: liivane ala vee ääres
  picture: 🏖️
  example: Suvel käime rannas. | Летом мы ходим на пляж.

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

riik | noun | A1
  forms: riik, riigi, riiki, riiki, riikide, riike/riikisid
  sense: state, country | госуда́рство | держава | État, pays | Staat
  definition: maa, millel on oma piirid ja valitsus
  example: Eesti on väike riik. | Эстония — маленькое государство.

rong | noun | A1
  forms: rong, rongi, rongi, rongi, rongide, ronge/rongisid
  sense: train | по́езд | потяг, поїзд | train | Zug
  definition: pikk sõiduk, mis liigub raudteel
  picture: 🚆
  example: Ma sõidan rongiga Tartusse. | Я еду на поезде в Тарту.

sai | noun | A1
  forms: sai, saia, saia, saia, saiade, saiu/saiasid
  sense: white bread | бу́лка, бе́лый хлеб | булка, білий хліб | pain blanc | Weißbrot
  definition: hele nisujahust küpsetatud toit
  picture: 🥖
  example: Osta poest saia ja piima. | Купи в магазине булку и молоко.

sein | noun | A1
  forms: sein, seina, seina, seina, seinade, seinu/seinasid
  sense: wall | стена́ | стіна | mur | Wand
  definition: toa või maja püstine külg
  picture: 🧱
  example: Toa seinad on valged. | Стены комнаты белые.

selg | noun | A1
  forms: selg, selja, selga, selga, selgade, selgi/selgasid
  sense: back | спина́ | спина | dos | Rücken
  definition: keha tagumine pool kaelast allpool
  example: Isa selg on haige. | У отца болит спина.

silm | noun | A1
  forms: silm, silma, silma, silma, silmade/silme, silmi/silmasid
  sense: eye | глаз | око | œil | Auge
  definition: keha osa, millega nähakse
  picture: 👁️
  example: Tal on sinised silmad. | У неё голубые глаза.

sport | noun | A1
  forms: sport, spordi, sporti, sporti, sportide, sporte/sportisid
  sense: sport | спорт | спорт | sport | Sport
  definition: keha treenimine ja võistlemine
  picture: ⚽
  example: Ma teen iga päev sporti. | Я каждый день занимаюсь спортом.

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

süda | noun | A1
  forms: süda, südame, südant, -, südamete, südameid
  sense: heart | се́рдце | серце | cœur | Herz
  definition: elund, mis paneb vere liikuma
  picture: ❤️
  example: Tal on hea süda. | У него доброе сердце.

sügis | noun | A1
  forms: sügis, sügise, sügist, -, sügiste, sügiseid
  sense: autumn, fall | о́сень | осінь | automne | Herbst
  definition: aastaaeg suve ja talve vahel
  picture: 🍂
  example: Sügisel sajab tihti vihma. | Осенью часто идёт дождь.
`;
