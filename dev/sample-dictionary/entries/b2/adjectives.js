export default `
asjakohane | adjective | B2
  forms: asjakohane, asjakohase, asjakohast, -, asjakohaste, asjakohaseid
  sense: relevant, appropriate | уме́стный | доречний | pertinent | sachdienlich
  definition: selline, mis sobib teema või olukorraga
  example: See on asjakohane küsimus.

jõukas | adjective | B2
  forms: jõukas, jõuka, jõukat, -, jõukate, jõukaid
  sense: wealthy, prosperous | состоя́тельный | заможний | aisé | wohlhabend
  definition: selline, kellel on palju vara
  example: Ta kasvas jõukas peres.

jätkusuutlik | adjective | B2
  forms: jätkusuutlik, jätkusuutliku, jätkusuutlikku, jätkusuutlikku, jätkusuutlike/jätkusuutlikkude, jätkusuutlikke/jätkusuutlikkusid
  sense: sustainable | усто́йчивый | сталий | durable | nachhaltig
  definition: selline, mis saab kaua kesta
  example: Selline äri ei ole jätkusuutlik.

tõhus | adjective | B2
  forms: tõhus, tõhusa, tõhusat, -, tõhusate, tõhusaid
  sense: effective, efficient | эффекти́вный | ефективний | efficace | wirksam
  definition: selline, mis annab hea tulemuse
  example: See ravim on väga tõhus.

usaldusväärne | adjective | B2
  forms: usaldusväärne, usaldusväärse, usaldusväärset, -, usaldusväärsete, usaldusväärseid
  sense: reliable, trustworthy | надёжный | надійний | fiable | zuverlässig
  definition: selline, keda võib uskuda
  example: Ta on usaldusväärne inimene. | Он надёжный человек.
`;
