export default `
kuus | numeral | A1
  forms: kuus, kuue, kuut, kuude, kuute, kuusi
  sense: six | шесть | шість | six | sechs
  definition: arv 6
  example: Laps on kuus aastat vana. | Ребёнку шесть лет.

viis 1 | numeral | A1
  forms: viis, viie, viit, viide, viite, viisi
  sense: five | пять | пʼять | cinq | fünf
  definition: arv 5
  example: Kell on viis. | Сейчас пять часов.

üks | numeral | A1
  forms: üks, ühe, üht/ühte, ühte, ühtede, ühtesid/üksi
  sense: one | оди́н | один | un | eins
  definition: arv 1
  example: Mul on üks vend. | У меня один брат.
`;
