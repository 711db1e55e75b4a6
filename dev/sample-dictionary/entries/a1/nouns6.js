export default `
tund | noun | A1
  forms: tund, tunni, tundi, tundi, tundide, tunde/tundisid
  sense: hour | час | година | heure | Stunde
  definition: kuuskümmend minutit
  example: Ma ootasin kaks tundi. | Я ждал два часа.
  sense: lesson | уро́к | урок | cours | Unterrichtsstunde
  definition: aeg, mil koolis üht ainet õpitakse
  example: Tund algab kell üheksa. | Урок начинается в девять.

turg | noun | A1
  forms: turg, turu, turgu, turgu, turgude, turge/turgusid, -
  sense: market | ры́нок | ринок | marché | Markt
  definition: koht, kus paljud müüjad oma kaupa pakuvad
  example: Ma ostsin turult kala. | Я купил на рынке рыбу.

täht | noun | A1
  forms: täht, tähe, tähte, tähte, tähtede, tähti/tähtesid
  sense: star | звезда́ | зірка | étoile | Stern
  definition: väike hele punkt öises taevas
  picture: ⭐
  example: Öösel näeb tähti. | Ночью видны звёзды.
  sense: letter | бу́ква | літера | lettre | Buchstabe
  definition: märk, millega sõnu kirjutatakse
  example: Selles sõnas on neli tähte. | В этом слове четыре буквы.

tänav | noun | A1
  forms: tänav, tänava, tänavat, -, tänavate, tänavaid
  sense: street | у́лица | вулиця | rue | Straße
  definition: tee linnas majade vahel
  example: Me elame vaiksel tänaval. | Мы живём на тихой улице.

töö | noun | A1
  forms: töö, töö, tööd, töhe, tööde, töid/töösid
  sense: work, job | рабо́та, труд | робота, праця | travail, emploi | Arbeit
  definition: see, mida inimene teeb, et raha teenida
  picture: 💼
  example: Ma lähen bussiga tööle. | Я еду на работу на автобусе.

tüdruk | noun | A1
  forms: tüdruk, tüdruku, tüdrukut, -, tüdrukute, tüdrukuid
  sense: girl | де́вочка | дівчинка | fille | Mädchen
  definition: naissoost laps
  picture: 👧
  example: Tüdruk loeb raamatut. | Девочка читает книгу.

tütar | noun | A1
  forms: tütar, tütre, tütart, -, tütarde, tütreid
  sense: daughter | дочь | дочка, донька | fille | Tochter
  definition: naissoost laps oma vanemate jaoks
  example: Neil on kaks tütart. | У них две дочери.

uks | noun | A1
  forms: uks, ukse, ust, -, uste, uksi
  sense: door | дверь | двері | porte | Tür
  definition: see, mille kaudu minnakse tuppa või majja
  picture: 🚪
  example: Pane uks kinni! | Закрой дверь!

vanaema | noun | A1
  forms: vanaema, vanaema, vanaema, -, vanaemade, vanaemasid
  sense: grandmother | ба́бушка | бабуся | grand-mère | Großmutter
  definition: ema või isa ema
  picture: 👵
  example: Me sõidame vanaema juurde. | Мы едем к бабушке.

vanaisa | noun | A1
  forms: vanaisa, vanaisa, vanaisa, -, vanaisade, vanaisasid
  sense: grandfather | де́душка | дідусь | grand-père | Großvater
  definition: ema või isa isa
  picture: 👴
  example: Vanaisa istub aias. | Дедушка сидит в саду.

vastus | noun | A1
  forms: vastus, vastuse, vastust, -, vastuste, vastuseid
  sense: answer, reply | отве́т | відповідь | réponse | Antwort
  definition: see, mida öeldakse küsimuse peale
  example: See on õige vastus. | Это правильный ответ.

vein | noun | A1
  forms: vein, veini, veini, veini, veinide, veine/veinisid
  sense: wine | вино́ | вино | vin | Wein
  definition: alkoholiga jook, mida tehakse viinamarjadest
  picture: 🍷
  example: Palun klaas punast veini. | Бокал красного вина, пожалуйста.

vend | noun | A1
  forms: vend, venna, venda, venda, vendade, vendi/vendasid
  sense: brother | брат | брат | frère | Bruder
  definition: sinu vanemate teine poeg
  example: Mu vend elab Soomes. | Мой брат живёт в Финляндии.

vesi | noun | A1
  forms: vesi, vee, vett, vette, vete, vesi, vesi
  sense: water | вода́ | вода | eau | Wasser
  definition: selge vedelik, mida juuakse ja millega pestakse
  picture: 💧
  example: Palun üks klaas vett. | Стакан воды, пожалуйста.

viga | noun | A1
  forms: viga, vea, viga, -, vigade, vigu/vigasid
  sense: mistake, error | оши́бка | помилка | erreur, faute | Fehler
  definition: see, mis on valesti tehtud
  example: Ma tegin kirjas ühe vea. | Я сделал в письме одну ошибку.

vihm | noun | A1
  forms: vihm, vihma, vihma, vihma, vihmade, vihmu/vihmasid
  sense: rain | дождь | дощ | pluie | Regen
  definition: vesi, mis pilvedest alla tuleb
  picture: 🌧️
  example: Täna sajab vihma. | Сегодня идёт дождь.

voodi | noun | A1
  forms: voodi, voodi, voodit, voodi, voodite, voodeid
  sense: bed | крова́ть | ліжко | lit | Bett
  definition: mööbliese, milles magatakse
  picture: 🛏️
  example: Laps on juba voodis. | Ребёнок уже в кровати.

või 1 | noun | A1
  forms: või, või, võid, -, võide, võisid
  sense: butter | сли́вочное ма́сло | вершкове масло | beurre | Butter
  definition: kollane rasv, mida tehakse koorest
  picture: 🧈
  example: Ma panen leiva peale võid. | Я мажу хлеб маслом.

värv | noun | A1
  forms: värv, värvi, värvi, värvi, värvide, värve/värvisid
  sense: colour, paint | цвет, кра́ска | колір, фарба | couleur | Farbe
  definition: see, kas asi on punane, sinine või muu
  picture: 🎨
  example: Mis värvi su auto on? | Какого цвета твоя машина?

õde | noun | A1
  forms: õde, õe, õde, -, õdede, õdesid
  sense: sister | сестра́ | сестра | sœur | Schwester
  definition: sinu vanemate teine tütar
  example: Mul on kaks õde. | У меня две сестры.
  sense: nurse | медсестра́ | медсестра | infirmière | Krankenschwester
  definition: inimene, kes aitab arstil haigeid ravida
  example: Õde andis mulle ravimit. | Медсестра дала мне лекарство.

õhtu | noun | A1
  forms: õhtu, õhtu, õhtut, -, õhtute, õhtuid
  sense: evening | ве́чер | вечір | soir | Abend
  definition: päeva lõpp enne ööd
  picture: 🌆
  example: Mida sa õhtul teed? | Что ты делаешь вечером?

õlu | noun | A1
  forms: õlu, õlle, õlut, -, õllede, õllesid
  sense: beer | пи́во | пиво | bière | Bier
  definition: alkoholiga jook, mida tehakse odrast
  picture: 🍺
  example: Ma ei joo õlut. | Я не пью пива.

õpetaja | noun | A1
  forms: õpetaja, õpetaja, õpetajat, -, õpetajate, õpetajaid
  sense: teacher | учи́тель | учитель | professeur | Lehrer
  definition: inimene, kes teisi õpetab
  example: Õpetaja räägib aeglaselt. | Учитель говорит медленно.

õpilane | noun | A1
  forms: õpilane, õpilase, õpilast, õpilasse, õpilaste, õpilasi
  sense: pupil, student | учени́к | учень | élève | Schüler
  definition: inimene, kes õpib koolis
  picture: 🎒
  example: Õpilased kuulavad õpetajat. | Ученики слушают учителя.

õu | noun | A1
  forms: õu, õue, õue, õue, õuede, õuesid
  sense: yard | двор | двір | cour | Hof
  definition: lahtine ala maja juures
  example: Lähme õue! | Пойдём на улицу!

õun | noun | A1
  forms: õun, õuna, õuna, õuna, õunte, õunu/õunasid, -
  forms: õun, õuna, õuna, õuna, õunade, õunu/õunasid
  sense: apple | я́блоко | яблуко | pomme | Apfel
  definition: ümmargune punane, kollane või roheline puuvili
  picture: 🍎
  example: Laps sööb õuna. | Ребёнок ест яблоко.

öö | noun | A1
  forms: öö, öö, ööd, öhe, ööde, öid/öösid
  sense: night | ночь | ніч | nuit | Nacht
  definition: pime aeg õhtu ja hommiku vahel
  picture: 🌃
  example: Öö oli külm. | Ночь была холодной.
`;
