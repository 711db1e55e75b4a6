export default `
erapooletu | adjective | B2
  forms: erapooletu, erapooletu, erapooletut, -, erapooletute, erapooletuid
  sense: impartial, neutral | беспристра́стный | неупереджений | impartial | unparteiisch
  definition: selline, kes ei ole kellegi poolt
  example: Ajaleht peab olema erapooletu.

ilmne | adjective | B2
  forms: ilmne, ilmse, ilmset, -, ilmsete, ilmseid
  sense: obvious, evident | очеви́дный | очевидний | évident | offensichtlich
  definition: selline, mida kõik kohe näevad
  example: See on ilmne viga. | Это очевидная ошибка.

jätkusuutlik | adjective | B2
  forms: jätkusuutlik, jätkusuutliku, jätkusuutlikku, jätkusuutlikku, jätkusuutlike/jätkusuutlikkude, jätkusuutlikke/jätkusuutlikkusid
  sense: sustainable | усто́йчивый | сталий | durable | nachhaltig
  definition: selline, mis saab kaua kesta
  example: Selline äri ei ole jätkusuutlik.

paindlik | adjective | B2
  forms: paindlik, paindliku, paindlikku, paindlikku, paindlike/paindlikkude, paindlikke/paindlikkusid
  sense: flexible | ги́бкий | гнучкий | flexible, souple | flexibel
  definition: selline, mida saab vajaduse järgi muuta
  example: Meie plaan on paindlik. | Наш план гибкий.

tõhus | adjective | B2
  forms: tõhus, tõhusa, tõhusat, -, tõhusate, tõhusaid
  sense: effective, efficient | эффекти́вный | ефективний | efficace | wirksam
  definition: selline, mis annab hea tulemuse
  example: See ravim on väga tõhus.
`;
