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

hakkama saama | verb | A2
  type: vv
  conjugation: hakkama + saama
  sense: cope, manage | справля́ться | давати раду | se débrouiller | zurechtkommen
  definition: millegagi toime tulema
  government: millega
  example: Ma saan ise hakkama. | Я сам справлюсь.

hiljaks jääma | verb | A2
  type: vv
  conjugation: hiljaks + jääma
  sense: be late | опа́здывать | запізнюватися | être en retard | sich verspäten
  definition: pärast õiget aega kohale jõudma
  example: Vabandust, et ma hiljaks jäin. | Извините, что я опоздал.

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

kaasa võtma | verb | A2
  type: yv
  conjugation: kaasa + võtma
  sense: take along | брать с собо́й | брати із собою | emporter | mitnehmen
  definition: midagi endaga ühes viima
  government: mida
  example: Võta raha kaasa! | Возьми с собой деньги!

kinni panema | verb | A2
  type: yv
  conjugation: kinni + panema
  sense: close, shut | закрыва́ть | зачиняти | fermer | zumachen
  definition: midagi sulgema
  government: mida
  example: Palun pane aken kinni. | Закрой, пожалуйста, окно.

kinni pidama | verb | B1
  type: yv
  conjugation: kinni + pidama 1
  sense: adhere, keep to | соблюда́ть | дотримуватися | respecter | einhalten
  definition: reeglit või lubadust täitma
  government: millest
  example: Reeglitest tuleb kinni pidada. | Правила надо соблюдать.

kokku saama | verb | A2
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

lahti tegema | verb | A2
  type: yv
  conjugation: lahti + tegema
  sense: open | открыва́ть | відчиняти | ouvrir | aufmachen
  definition: midagi avama
  government: mida
  example: Ta tegi ukse lahti. | Он открыл дверь.

läbi lugema | verb | B1
  type: yv
  conjugation: läbi + lugema
  sense: read through | прочита́ть | прочитати | lire en entier | durchlesen
  definition: algusest lõpuni lugema
  government: mida
  example: Lugege leping läbi. | Прочитайте договор.

maha jääma | verb | B1
  type: yv
  conjugation: maha + jääma
  sense: miss, fall behind | отстава́ть | відставати | rater | verpassen, zurückbleiben
  definition: mitte õigeks ajaks sõidukile või teistele järele jõudma
  government: millest
  example: Ma jäin bussist maha. | Я опоздал на автобус.

maha minema | verb | B1
  type: yv
  conjugation: maha + minema
  sense: get off | выходи́ть | виходити | descendre | aussteigen
  definition: sõidukist väljuma
  example: Ma lähen järgmises jaamas maha. | Я выхожу на следующей станции.

osa võtma | verb | A2
  type: vv
  conjugation: osa + võtma
  sense: take part | уча́ствовать | брати участь | participer | teilnehmen
  definition: koos teistega mingis tegevuses olema
  government: millest
  example: Kõik lapsed võtsid kontserdist osa. | Все дети участвовали в концерте.

silmas pidama | verb | B2
  type: vv
  conjugation: silmas + pidama 1
  sense: have in mind, mean | име́ть в виду́ | мати на увазі | vouloir dire | meinen
  definition: rääkides kellelegi või millelegi mõtlema
  government: keda, mida
  example: Mida sa silmas pead? | Что ты имеешь в виду?

südamesse võtma | verb
  type: f
  conjugation: südamesse + võtma
  sense: take to heart | принима́ть бли́зко к се́рдцу | брати близько до серця | prendre à cœur | sich zu Herzen nehmen
  definition: millegi pärast väga muretsema
  government: mida
  example: Ära võta seda südamesse! | Не принимай это близко к сердцу!

süüa tegema | verb | A1
  type: vv
  conjugation: süüa + tegema
  sense: cook | гото́вить | готувати | cuisiner | kochen
  definition: toitu valmistama
  example: Isa teeb täna süüa. | Сегодня готовит папа.

tagasi tulema | verb | A2
  type: yv
  conjugation: tagasi + tulema
  sense: come back, return | возвраща́ться | повертатися | revenir | zurückkommen
  definition: uuesti siia tulema
  example: Ma tulen varsti tagasi. | Я скоро вернусь.

teada saama | verb | A2
  type: vv
  conjugation: teada + saama
  sense: find out | узнава́ть | дізнаватися | apprendre | erfahren
  definition: uut infot kuulma või lugema
  government: mida
  example: Ma sain sellest eile teada. | Я узнал об этом вчера.

vastu võtma | verb | B1
  type: yv
  conjugation: vastu + võtma
  sense: receive, accept | принима́ть | приймати | recevoir, accepter | annehmen, empfangen
  definition: pakutut endale võtma või tulijaga kohtuma
  government: keda, mida
  example: Arst võtab teid kohe vastu. | Врач сейчас вас примет.

välja nägema | verb | A2
  type: yv
  conjugation: välja + nägema
  sense: look, appear | вы́глядеть | виглядати | avoir l'air | aussehen
  definition: mingi välimusega olema
  example: Sa näed hea välja. | Ты хорошо выглядишь.

ära jääma | verb | B1
  type: yv
  conjugation: ära + jääma
  sense: be cancelled | отменя́ться | скасовуватися | être annulé | ausfallen
  definition: mitte toimuma, kuigi oli plaanis
  example: Kontsert jääb täna ära. | Концерт сегодня отменяется.

ära minema | verb | A2
  type: yv
  conjugation: ära + minema
  sense: leave, go away | уходи́ть | іти геть | partir | weggehen
  definition: kuskilt lahkuma
  example: Ma pean nüüd ära minema. | Мне пора уходить.

üle vaatama | verb | B1
  type: yv
  conjugation: üle + vaatama
  sense: check, review | проверя́ть | перевіряти | vérifier | überprüfen
  definition: kontrollima, kas kõik on korras
  government: mida
  example: Õpetaja vaatas töö üle. | Учитель проверил работу.

üles tõusma | verb | A2
  type: yv
  conjugation: üles + tõusma
  sense: get up | встава́ть | вставати | se lever | aufstehen
  definition: pärast und voodist välja tulema
  example: Ma tõusen vara üles. | Я рано встаю.

üles ärkama | verb | A2
  type: yv
  conjugation: üles + ärkama
  sense: wake up | просыпа́ться | прокидатися | se réveiller | aufwachen
  definition: unest välja tulema
  example: Laps ärkas öösel üles. | Ребёнок проснулся ночью.
`;
