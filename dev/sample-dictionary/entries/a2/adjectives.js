export default `
aastane | adjective | A2
  forms: aastane, aastase, aastast, aastasse, aastaste, aastasi/aastaseid
  sense: year-old | годова́лый | однорічний | âgé d'un an | einjährig
  definition: ühe aasta vanune
  example: Neil on aastane laps. | У них годовалый ребёнок.

keeruline | adjective | A2
  forms: keeruline, keerulise, keerulist, keerulisse, keeruliste, keerulisi
  sense: complicated, complex | сло́жный | складний | compliqué | kompliziert
  definition: selline, millest on raske aru saada
  example: See on keeruline küsimus. | Это сложный вопрос.

kiire | adjective | A2
  forms: kiire, kiire, kiiret, -, kiirete, kiireid
  sense: fast, quick | бы́стрый | швидкий | rapide | schnell
  definition: selline, mis võtab vähe aega
  example: See rong on kiire. | Этот поезд быстрый.

kogu | adjective | A2
  sense: whole, entire | весь | весь | tout, entier | ganz
  definition: nii, et midagi ei jää välja
  example: Kogu pere on kodus. | Вся семья дома.

kurb | adjective | A2
  forms: kurb, kurva, kurba, kurba, kurbade, kurbi/kurbasid
  sense: sad | гру́стный | сумний | triste | traurig
  definition: selline, kes ei tunne rõõmu
  picture: 😢
  example: Miks sa nii kurb oled? | Почему ты такой грустный?

kuum | adjective | A2
  forms: kuum, kuuma, kuuma, kuuma, kuumade, kuumi/kuumasid
  sense: hot | горя́чий | гарячий | brûlant, chaud | heiß
  definition: väga soe
  picture: 🔥
  example: Tee on liiga kuum. | Чай слишком горячий.

kõrge | adjective | A2
  forms: kõrge, kõrge, kõrget, -, kõrgete, kõrgeid
  sense: high, tall | высо́кий | високий | haut | hoch
  definition: selline, mis ulatub kaugele üles
  example: See maja on väga kõrge. | Этот дом очень высокий.

magus | adjective | A2
  forms: magus, magusa, magusat, -, magusate, magusaid
  sense: sweet | сла́дкий | солодкий | sucré | süß
  definition: suhkru maitsega
  picture: 🍬
  example: See õun on magus. | Это яблоко сладкое.

tasuta | adjective | A2
  sense: free of charge | беспла́тный | безкоштовний | gratuit | kostenlos
  definition: selline, mille eest ei pea maksma
  example: Kontsert on tasuta. | Концерт бесплатный.

tähtis | adjective | A2
  forms: tähtis, tähtsa, tähtsat, -, tähtsate, tähtsaid
  sense: important | ва́жный | важливий | important | wichtig
  definition: selline, millest palju sõltub
  example: Pere on mulle väga tähtis. | Семья для меня очень важна.

tühi | adjective | A2
  forms: tühi, tühja, tühja, tühja, tühjade, tühje/tühjasid
  sense: empty | пусто́й | порожній | vide | leer
  definition: selline, mille sees ei ole midagi
  example: Mul on kõht tühi. | Я голоден.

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
