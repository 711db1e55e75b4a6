export default `
aastaaeg | noun | B1
  forms: aastaaeg, aastaaja, aastaaega, aastaaega, aastaaegade, aastaaegu/aastaaegasid
  sense: season | вре́мя го́да | пора року | saison | Jahreszeit
  definition: kevad, suvi, sügis või talv
  example: Suvi on ilus aastaaeg. | Лето — прекрасное время года.

apteek | noun | B1
  forms: apteek, apteegi, apteeki, apteeki, apteekide, apteeke/apteekisid
  sense: pharmacy | апте́ка | аптека | pharmacie | Apotheke
  definition: pood, kus müüakse ravimeid
  example: Kus on apteek? | Где аптека?

asutus | noun | B1
  forms: asutus, asutuse, asutust, asutusse, asutuste, asutusi
  sense: institution, agency | учрежде́ние | установа | organisme | Behörde
  definition: koht, kus tehakse riigi või linna jaoks tööd
  example: See asutus on täna kinni.

eeldus | noun | B1
  forms: eeldus, eelduse, eeldust, eeldusse, eelduste, eeldusi/eelduseid
  sense: prerequisite, assumption | предпосы́лка | передумова | condition préalable | Voraussetzung
  definition: see, mis peab enne olemas olema
  example: Hea tervis on selle töö eeldus.

harjumus | noun | B1
  forms: harjumus, harjumuse, harjumust, harjumusse, harjumuste, harjumusi
  sense: habit | привы́чка | звичка | habitude | Gewohnheit
  definition: see, mida inimene teeb tihti ja mõtlemata
  example: See on halb harjumus. | Это плохая привычка.

hoiak | noun | B1
  forms: hoiak, hoiaku, hoiakut, -, hoiakute, hoiakuid
  sense: attitude, stance | пози́ция | ставлення | attitude | Haltung
  definition: see, kuidas inimene millessegi suhtub
  example: Tema hoiak on muutunud.

isu | noun | B1
  forms: isu, isu, isu, -, isude, isusid
  sense: appetite | аппети́т | апетит | appétit | Appetit
  definition: soov süüa
  example: Head isu! | Приятного аппетита!

järeldus | noun | B1
  forms: järeldus, järelduse, järeldust, järeldusse, järelduste, järeldusi
  sense: conclusion | вы́вод | висновок | conclusion | Schlussfolgerung
  definition: mõte, milleni jõutakse faktide põhjal
  example: Sa tegid õige järelduse. | Ты сделал правильный вывод.

keskkond | noun | B1
  forms: keskkond, keskkonna, keskkonda, keskkonda, keskkondade, keskkondi/keskkondasid
  sense: environment | окружа́ющая среда́ | довкілля | environnement | Umwelt
  definition: loodus ja kõik muu meie ümber
  example: Me peame keskkonda hoidma.

kodanik | noun | B1
  forms: kodanik, kodaniku, kodanikku, kodanikku, kodanike/kodanikkude, kodanikke/kodanikkusid
  sense: citizen | граждани́н | громадянин | citoyen | Bürger
  definition: inimene, kes kuulub ametlikult mingisse riiki
  example: Ta on Eesti kodanik. | Он гражданин Эстонии.

kogemus | noun | B1
  forms: kogemus, kogemuse, kogemust, kogemusse, kogemuste, kogemusi
  sense: experience | о́пыт | досвід | expérience | Erfahrung
  definition: see, mida inimene on elus või tööl õppinud
  example: Tal on palju kogemusi. | У него большой опыт.

parkimine | noun | B1
  forms: parkimine, parkimise, parkimist, parkimisse, parkimiste, parkimisi
  sense: parking | парко́вка | паркування | stationnement | Parken
  definition: auto jätmine mõneks ajaks seisma
  picture: 🅿️
  example: Parkimine on siin tasuta. | Парковка здесь бесплатная.

pilv | noun | B1
  forms: pilv, pilve, pilve, pilve, pilvede, pilvi/pilvesid
  sense: cloud | о́блако | хмара | nuage | Wolke
  definition: valge või hall kogum taevas, millest tuleb vihma
  picture: ☁️
  example: Päike on pilve taga. | Солнце за облаком.

ravim | noun | B1
  forms: ravim, ravimi, ravimit, -, ravimite, ravimeid
  sense: medicine, drug | лека́рство | ліки | médicament | Medikament
  definition: aine, mis aitab terveks saada
  picture: 💊
  example: Võtke ravimit kaks korda päevas. | Принимайте лекарство два раза в день.

reegel | noun | B1
  forms: reegel, reegli, reeglit, -, reeglite, reegleid
  sense: rule | пра́вило | правило | règle | Regel
  definition: juhis, mis ütleb, kuidas peab tegema
  example: See reegel on lihtne. | Это правило простое.

takistus | noun | B1
  forms: takistus, takistuse, takistust, takistusse, takistuste, takistusi
  sense: obstacle | препя́тствие | перешкода | obstacle | Hindernis
  definition: see, mis ei lase edasi minna
  picture: 🚧
  example: Keel ei ole enam takistus. | Язык больше не препятствие.

taotlus | noun | B1
  forms: taotlus, taotluse, taotlust, taotlusse, taotluste, taotlusi/taotluseid
  sense: application, request | заявле́ние, хода́тайство | заява, клопотання | demande, requête | Antrag
  definition: ametlik kiri, millega midagi palutakse
  example: Saatsin taotluse eile. | Я отправил заявление вчера.

teekond | noun | B1
  forms: teekond, teekonna, teekonda, teekonda, teekondade, teekondi/teekondasid
  sense: journey, route | путь, маршру́т | шлях, маршрут | trajet, parcours | Strecke, Reise
  definition: pikem liikumine ühest kohast teise
  example: Meie teekond oli pikk. | Наш путь был долгим.

teenus | noun | B1
  forms: teenus, teenuse, teenust, teenusse, teenuste, teenusi/teenuseid
  sense: service | услу́га | послуга | service | Dienstleistung
  definition: töö, mida tehakse kliendi jaoks raha eest
  example: See teenus on tasuta. | Эта услуга бесплатная.

toetus | noun | B1
  forms: toetus, toetuse, toetust, toetusse, toetuste, toetusi/toetuseid
  sense: support, benefit | подде́ржка, посо́бие | підтримка, допомога | soutien, allocation | Unterstützung
  definition: abi või raha, mida kellelegi antakse
  example: Pere saab riigilt toetust. | Семья получает пособие от государства.

varas | noun | B1
  forms: varas, varga, varast, -, varaste, vargaid
  sense: thief | вор | злодій | voleur | Dieb
  definition: inimene, kes võtab teiste asju ilma loata
  example: Politsei otsib varast. | Полиция ищет вора.

viis 2 | noun | B1
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: manner, way | спо́соб | спосіб | manière, façon | Art, Weise
  definition: see, kuidas midagi tehakse
  example: See on hea viis keelt õppida. | Это хороший способ учить язык.

viis 3 | noun | B1
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: tune, melody | мело́дия | мелодія | air, mélodie | Melodie
  definition: helid, mille järgi laulu lauldakse
  example: Sellel laulul on ilus viis. | У этой песни красивая мелодия.

võti | noun | B1
  forms: võti, võtme, võtit, -, võtmete, võtmeid
  sense: key | ключ | ключ | clé | Schlüssel
  definition: asi, millega lukk lahti tehakse
  picture: 🔑
  example: Ma ei leia oma võtit. | Я не могу найти свой ключ.

väljakutse | noun | B1
  forms: väljakutse, väljakutse, väljakutset, -, väljakutsete, väljakutseid
  sense: challenge | вы́зов | виклик | défi | Herausforderung
  definition: raske ülesanne, mis paneb võimed proovile
  example: Uus töö on suur väljakutse. | Новая работа — большой вызов.

ülevaade | noun | B1
  forms: ülevaade, ülevaate, ülevaadet, -, ülevaadete, ülevaateid
  sense: overview | обзо́р | огляд | aperçu | Überblick
  definition: lühike kirjeldus kõige tähtsamast
  example: Raamat annab teemast hea ülevaate.

ülikool | noun | B1
  forms: ülikool, ülikooli, ülikooli, ülikooli, ülikoolide, ülikoole/ülikoolisid
  sense: university | университе́т | університет | université | Universität
  definition: kool, kus saab kõige kõrgema hariduse
  picture: 🎓
  example: Ta õpib Tartu ülikoolis. | Она учится в Тартуском университете.
`;
