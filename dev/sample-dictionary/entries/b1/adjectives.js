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

erapooletu | adjective | B1
  forms: erapooletu, erapooletu, erapooletut, -, erapooletute, erapooletuid
  sense: impartial, neutral | беспристра́стный | неупереджений | impartial | unparteiisch
  definition: selline, kes ei ole kellegi poolt
  example: Ajaleht peab olema erapooletu.

ilmne | adjective | B1
  forms: ilmne, ilmse, ilmset, -, ilmsete, ilmseid
  sense: obvious, evident | очеви́дный | очевидний | évident | offensichtlich
  definition: selline, mida kõik kohe näevad
  example: See on ilmne viga. | Это очевидная ошибка.

iseseisev | adjective | B1
  forms: iseseisev, iseseisva, iseseisvat, -, iseseisvate, iseseisvaid
  sense: independent | незави́симый | незалежний | indépendant | unabhängig
  definition: selline, kes saab ise hakkama ja otsustab ise
  example: Eesti on iseseisev riik. | Эстония — независимое государство.

paindlik | adjective | B1
  forms: paindlik, paindliku, paindlikku, paindlikku, paindlike/paindlikkude, paindlikke/paindlikkusid
  sense: flexible | ги́бкий | гнучкий | flexible, souple | flexibel
  definition: selline, mida saab vajaduse järgi muuta
  example: Meie plaan on paindlik. | Наш план гибкий.

ukraina | genitiveAttribute | B1
  sense: Ukrainian | украи́нский | український | ukrainien | ukrainisch
  definition: ukrainlastele omane
  example: Kodus räägime ukraina keelt. | Дома мы говорим по-украински.

vasak | adjective | B1
  forms: vasak, vasaku, vasakut, -, vasakute, vasakuid
  sense: left | ле́вый | лівий | gauche | linke
  definition: sellel poolel, kus on süda
  example: Pood on vasakul. | Магазин слева.

väsinud | adjective | B1
  sense: tired | уста́лый | втомлений | fatigué | müde
  definition: selline, kes vajab puhkust
  picture: 🥱
  example: Ma olen väga väsinud. | Я очень устал.
`;
