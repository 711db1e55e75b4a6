export default `
aastane | adjective | A2
  forms: aastane, aastase, aastast, -, aastaste, aastaseid
  sense: year-old | годова́лый | однорічний | âgé d'un an | einjährig
  definition: ühe aasta vanune
  example: Neil on aastane laps. | У них годовалый ребёнок.

kogu | adjective | A2
  sense: whole, entire | весь | весь | tout, entier | ganz
  definition: nii, et midagi ei jää välja
  example: Kogu pere on kodus. | Вся семья дома.

lai | adjective | A2
  forms: lai, laia, laia, laia, laiade, laiu/laiasid
  sense: wide, broad | широ́кий | широкий | large | breit
  definition: selline, mille servad on teineteisest kaugel
  example: See tänav on lai. | Эта улица широкая.

lihtne | adjective | A2
  forms: lihtne, lihtsa, lihtsat, -, lihtsate, lihtsaid
  sense: simple, easy | просто́й | простий | simple | einfach
  definition: selline, mida on kerge teha või mõista
  example: See on lihtne küsimus. | Это простой вопрос.

selge | adjective | A2
  forms: selge, selge, selget, -, selgete, selgeid
  sense: clear | я́сный | ясний | clair | klar
  definition: selline, millest on kerge aru saada
  example: Nüüd on kõik selge. | Теперь всё ясно.

tähtis | adjective | A2
  forms: tähtis, tähtsa, tähtsat, -, tähtsate, tähtsaid
  sense: important | ва́жный | важливий | important | wichtig
  definition: selline, millest palju sõltub
  example: Pere on mulle väga tähtis. | Семья для меня очень важна.

ukraina | genitiveAttribute | A2
  sense: Ukrainian | украи́нский | український | ukrainien | ukrainisch
  definition: ukrainlastele omane
  example: Kodus räägime ukraina keelt. | Дома мы говорим по-украински.

vaikne | adjective | A2
  forms: vaikne, vaikse, vaikset, -, vaiksete, vaikseid
  sense: quiet, silent | ти́хий | тихий | calme, silencieux | still, leise
  definition: selline, kus ei ole müra
  example: Öösel on linn vaikne. | Ночью в городе тихо.

õnnelik | adjective | A2
  forms: õnnelik, õnneliku, õnnelikku, õnnelikku, õnnelike/õnnelikkude, õnnelikke/õnnelikkusid
  sense: happy | счастли́вый | щасливий | heureux | glücklich
  definition: selline, kes on eluga väga rahul
  picture: 😊
  example: Ma olen täna väga õnnelik. | Я сегодня очень счастлив.
`;
