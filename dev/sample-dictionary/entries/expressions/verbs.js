export default `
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

jalgu selga võtma | verb
  type: f
  conjugation: ... + võtma
  sense: - | брать но́ги в ру́ки | брати ноги в руки | - | -
  definition: kiiresti teele asuma
  register: kõnek
  example: Võtsin jalad selga ja läksin koju. | Я взял ноги в руки и пошёл домой.

ära jääma | verb | B1
  type: yv
  conjugation: ära + jääma
  sense: be cancelled | отменя́ться | скасовуватися | être annulé | ausfallen
  definition: mitte toimuma, kuigi oli plaanis
  example: Kontsert jääb täna ära. | Концерт сегодня отменяется.
`;
