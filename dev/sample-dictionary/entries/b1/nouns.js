export default `
elamisluba | noun | B1
  forms: elamisluba, elamisloa, elamisluba, -, elamislubade, elamislube/elamislubasid
  sense: residence permit | вид на жи́тельство | посвідка на проживання | titre de séjour | Aufenthaltserlaubnis
  definition: dokument, mis lubab välismaalasel riigis elada
  example: Ta sai elamisloa viieks aastaks. | Он получил вид на жительство на пять лет.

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

parkimine | noun | B1
  forms: parkimine, parkimise, parkimist, parkimisse, parkimiste, parkimisi
  sense: parking | парко́вка | паркування | stationnement | Parken
  definition: auto jätmine mõneks ajaks seisma
  picture: 🅿️
  example: Parkimine on siin tasuta. | Парковка здесь бесплатная.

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

viis 2 | noun | B1
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: manner, way | спо́соб | спосіб | manière, façon | Art, Weise
  definition: see, kuidas midagi tehakse
  example: See on hea viis keelt õppida. | Это хороший способ учить язык.
`;
