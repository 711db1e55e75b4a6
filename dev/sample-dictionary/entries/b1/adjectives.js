export default `
ajutine | adjective | B1
  forms: ajutine, ajutise, ajutist, ajutisse, ajutiste, ajutisi
  sense: temporary | вре́менный | тимчасовий | temporaire | vorübergehend
  definition: selline, mis kestab ainult mõnda aega
  example: Tal on ajutine töö.

ametlik | adjective | B1
  forms: ametlik, ametliku, ametlikku, ametlikku, ametlike/ametlikkude, ametlikke/ametlikkusid
  sense: official | официа́льный | офіційний | officiel | offiziell
  definition: riigi või asutuse kinnitatud
  example: See on ametlik kiri.

avalik | adjective | B1
  forms: avalik, avaliku, avalikku, avalikku, avalike/avalikkude, avalikke/avalikkusid
  sense: public | обще́ственный | публічний | public | öffentlich
  definition: kõigile avatud või teada
  example: See on avalik rand.

iseseisev | adjective | B1
  forms: iseseisev, iseseisva, iseseisvat, -, iseseisvate, iseseisvaid
  sense: independent | незави́симый | незалежний | indépendant | unabhängig
  definition: selline, kes saab ise hakkama ja otsustab ise
  example: Eesti on iseseisev riik. | Эстония — независимое государство.

keeruline | adjective | B1
  forms: keeruline, keerulise, keerulist, keerulisse, keeruliste, keerulisi
  sense: complicated, complex | сло́жный | складний | compliqué | kompliziert
  definition: selline, millest on raske aru saada
  example: See on keeruline küsimus. | Это сложный вопрос.
`;
