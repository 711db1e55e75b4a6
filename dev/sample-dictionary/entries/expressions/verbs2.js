export default `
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

silmas pidama | verb | B1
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

süüa tegema | verb
  type: vv
  conjugation: süüa + tegema
  sense: cook | гото́вить | готувати | cuisiner | kochen
  definition: toitu valmistama
  example: Isa teeb täna süüa. | Сегодня готовит папа.

tagasi tulema | verb
  type: yv
  conjugation: tagasi + tulema
  sense: come back, return | возвраща́ться | повертатися | revenir | zurückkommen
  definition: uuesti siia tulema
  example: Ma tulen varsti tagasi. | Я скоро вернусь.

teada saama | verb | B1
  type: vv
  conjugation: teada + saama
  sense: find out | узнава́ть | дізнаватися | apprendre | erfahren
  definition: uut infot kuulma või lugema
  government: mida
  example: Ma sain sellest eile teada. | Я узнал об этом вчера.

tähele panema | verb | A2
  type: vv
  conjugation: tähele + panema
  sense: notice | замеча́ть | помічати | remarquer | bemerken
  definition: midagi nägema või kuulma ja sellest aru saama
  government: mida
  example: Ma ei pannud viga tähele. | Я не заметил ошибки.

vastu võtma | verb | A2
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

üles tõusma | verb | B1
  type: yv
  conjugation: üles + tõusma
  sense: get up | встава́ть | вставати | se lever | aufstehen
  definition: pärast und voodist välja tulema
  example: Ma tõusen vara üles. | Я рано встаю.

üles ärkama | verb | B1
  type: yv
  conjugation: üles + ärkama
  sense: wake up | просыпа́ться | прокидатися | se réveiller | aufwachen
  definition: unest välja tulema
  example: Laps ärkas öösel üles. | Ребёнок проснулся ночью.
`;
