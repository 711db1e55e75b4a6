export default `
alla andma | verb | B1
  type: yv
  conjugation: alla + andma
  sense: give up, surrender | сдава́ться | здаватися | abandonner | aufgeben
  definition: püüdmist lõpetama
  example: Ära anna alla! | Не сдавайся!

alla kirjutama | verb | B1
  type: yv
  conjugation: alla + kirjutama
  sense: sign | подпи́сывать | підписувати | signer | unterschreiben
  definition: dokumendile oma allkirja panema
  government: millele
  example: Ma kirjutasin lepingule alla. | Я подписал договор.

aru saama | verb | A1
  type: vv
  conjugation: aru + saama
  sense: understand | понима́ть | розуміти | comprendre | verstehen
  definition: teadma, mida miski tähendab
  government: kellest, millest
  example: Ma ei saa sellest aru. | Я этого не понимаю.

ette võtma | verb | B1
  type: yv
  conjugation: ette + võtma
  sense: undertake | предпринима́ть | братися | entreprendre | unternehmen
  definition: midagi tegema asuma
  government: mida
  example: Mida me täna ette võtame? | Чем мы сегодня займёмся?

haigeks jääma | verb | A2
  type: vv
  conjugation: haigeks + jääma
  sense: fall ill | заболева́ть | захворіти | tomber malade | krank werden
  definition: haigust saama
  example: Ma jäin eile haigeks. | Я вчера заболел.

hakkama saama | verb | B1
  type: vv
  conjugation: hakkama + saama
  sense: cope, manage | справля́ться | давати раду | se débrouiller | zurechtkommen
  definition: millegagi toime tulema
  government: millega
  example: Ma saan ise hakkama. | Я сам справлюсь.

jalga laskma | verb
  type: f
  conjugation: jalga + laskma
  sense: clear off, run away | смыва́ться | ушиватися | filer | abhauen
  definition: kiiresti või salaja lahkuma
  register: kõnek
  example: Poisid lasid jalga. | Мальчишки смылись.

jalgu selga võtma | verb
  type: f
  conjugation: ... + võtma
  sense: - | брать но́ги в ру́ки | брати ноги в руки | - | -
  definition: kiiresti teele asuma
  register: kõnek
  example: Võtsin jalad selga ja läksin koju. | Я взял ноги в руки и пошёл домой.

järele mõtlema | verb | B1
  type: yv
  conjugation: järele + mõtlema
  sense: think over | обду́мывать | обмірковувати | réfléchir | nachdenken
  definition: enne otsust rahulikult mõtlema
  example: Ma pean natuke järele mõtlema. | Мне надо немного подумать.

kaasa võtma | verb | B1
  type: yv
  conjugation: kaasa + võtma
  sense: take along | брать с собо́й | брати із собою | emporter | mitnehmen
  definition: midagi endaga ühes viima
  government: mida
  example: Võta raha kaasa! | Возьми с собой деньги!

kinni panema | verb | B1
  type: yv
  conjugation: kinni + panema
  sense: close, shut | закрыва́ть | зачиняти | fermer | zumachen
  definition: midagi sulgema
  government: mida
  example: Palun pane aken kinni. | Закрой, пожалуйста, окно.

kinni pidama | verb | B2
  type: yv
  conjugation: kinni + pidama 1
  sense: adhere, keep to | соблюда́ть | дотримуватися | respecter | einhalten
  definition: reeglit või lubadust täitma
  government: millest
  example: Reeglitest tuleb kinni pidada. | Правила надо соблюдать.

kokku saama | verb | B1
  type: yv
  conjugation: kokku + saama
  sense: meet | встреча́ться | зустрічатися | se retrouver | sich treffen
  definition: kellegagi samasse kohta tulema
  government: kellega
  example: Saame homme kokku! | Встретимся завтра!

käega lööma | verb
  type: f
  conjugation: käega + lööma
  sense: give up on | махну́ть руко́й | махнути рукою | laisser tomber | aufgeben
  definition: millestki enam mitte hoolima
  government: millele
  example: Ta lõi plaanile käega. | Он махнул рукой на этот план.

kätte saama | verb | B1
  type: yv
  conjugation: kätte + saama
  sense: receive, get hold of | получа́ть | отримувати | recevoir | erhalten
  definition: saadetud või otsitud asja endale saama
  government: mida
  example: Kas sa said mu kirja kätte? | Ты получил моё письмо?

lahti tegema | verb | B1
  type: yv
  conjugation: lahti + tegema
  sense: open | открыва́ть | відчиняти | ouvrir | aufmachen
  definition: midagi avama
  government: mida
  example: Ta tegi ukse lahti. | Он открыл дверь.

läbi lugema | verb | A2
  type: yv
  conjugation: läbi + lugema
  sense: read through | прочита́ть | прочитати | lire en entier | durchlesen
  definition: algusest lõpuni lugema
  government: mida
  example: Lugege leping läbi. | Прочитайте договор.
`;
