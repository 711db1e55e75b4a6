export default `
eesmärk | noun | B1
  forms: eesmärk, eesmärgi, eesmärki, eesmärki, eesmärkide, eesmärke/eesmärkisid
  sense: goal, aim | цель | мета | but, objectif | Ziel
  definition: see, milleni tahetakse jõuda
  picture: 🎯
  example: Minu eesmärk on eesti keelt rääkida. | Моя цель — говорить по-эстонски.

elamisluba | noun | B1
  forms: elamisluba, elamisloa, elamisluba, -, elamislubade, elamislube/elamislubasid
  sense: residence permit | вид на жи́тельство | посвідка на проживання | titre de séjour | Aufenthaltserlaubnis
  definition: dokument, mis lubab välismaalasel riigis elada
  example: Ta sai elamisloa viieks aastaks. | Он получил вид на жительство на пять лет.

harjumus | noun | B1
  forms: harjumus, harjumuse, harjumust, harjumusse, harjumuste, harjumusi
  sense: habit | привы́чка | звичка | habitude | Gewohnheit
  definition: see, mida inimene teeb tihti ja mõtlemata
  example: See on halb harjumus. | Это плохая привычка.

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

kuningas | noun | B1
  forms: kuningas, kuninga, kuningat, -, kuningate, kuningaid
  sense: king | коро́ль | король | roi | König
  definition: mees, kes on sünni järgi riigi valitseja
  picture: 🤴
  example: Eestis ei ole kuningat. | В Эстонии нет короля.

leping | noun | B1
  forms: leping, lepingu, lepingut, -, lepingute, lepinguid
  sense: contract, agreement | догово́р, контра́кт | договір, угода | contrat | Vertrag
  definition: kirjalik kokkulepe, mida peab täitma
  example: Leping kehtib kaks aastat. | Договор действует два года.

otsus | noun | B1
  forms: otsus, otsuse, otsust, otsusse, otsuste, otsusi/otsuseid
  sense: decision | реше́ние | рішення | décision | Entscheidung
  definition: valik, mis tehakse pärast mõtlemist
  example: See oli raske otsus. | Это было трудное решение.

parkimine | noun | B1
  forms: parkimine, parkimise, parkimist, parkimisse, parkimiste, parkimisi
  sense: parking | парко́вка | паркування | stationnement | Parken
  definition: auto jätmine mõneks ajaks seisma
  picture: 🅿️
  example: Parkimine on siin tasuta. | Парковка здесь бесплатная.

põhjus | noun | B1
  forms: põhjus, põhjuse, põhjust, põhjusse, põhjuste, põhjusi/põhjuseid
  sense: reason, cause | причи́на | причина | raison, cause | Grund
  definition: see, miks midagi juhtub
  example: Mis on selle põhjus?

reegel | noun | B1
  forms: reegel, reegli, reeglit, -, reeglite, reegleid
  sense: rule | пра́вило | правило | règle | Regel
  definition: juhis, mis ütleb, kuidas peab tegema
  example: See reegel on lihtne. | Это правило простое.

seadus | noun | B1
  forms: seadus, seaduse, seadust, seadusse, seaduste, seadusi/seaduseid
  sense: law | зако́н | закон | loi | Gesetz
  definition: riigi reegel, mida kõik peavad täitma
  picture: ⚖️
  example: Uus seadus kehtib juba. | Новый закон уже действует.

taotlus | noun | B1
  forms: taotlus, taotluse, taotlust, taotlusse, taotluste, taotlusi/taotluseid
  sense: application, request | заявле́ние, хода́тайство | заява, клопотання | demande, requête | Antrag
  definition: ametlik kiri, millega midagi palutakse
  example: Saatsin taotluse eile. | Я отправил заявление вчера.

tasu | noun | B1
  forms: tasu, tasu, tasu, tassu, tasude, tasusid
  sense: fee, pay | пла́та | плата | frais, rémunération | Gebühr, Entgelt
  definition: raha, mida töö või teenuse eest makstakse
  example: Teenuse tasu on viis eurot. | Плата за услугу — пять евро.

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

tulemus | noun | B1
  forms: tulemus, tulemuse, tulemust, tulemusse, tulemuste, tulemusi
  sense: result | результа́т | результат | résultat | Ergebnis
  definition: see, mis töö või tegevuse lõpuks saadakse
  example: Eksami tulemus oli hea.

viis 2 | noun | B1
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: manner, way | спо́соб | спосіб | manière, façon | Art, Weise
  definition: see, kuidas midagi tehakse
  example: See on hea viis keelt õppida. | Это хороший способ учить язык.

ühiskond | noun | B1
  forms: ühiskond, ühiskonna, ühiskonda, ühiskonda, ühiskondade, ühiskondi/ühiskondasid
  sense: society | о́бщество | суспільство | société | Gesellschaft
  definition: inimesed, kes elavad koos ühiste reeglite järgi
  example: Ühiskond muutub kiiresti.
`;
