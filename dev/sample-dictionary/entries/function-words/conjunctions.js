export default `
aga | conjunction | A1
  sense: but | но, а | але | mais | aber
  definition: näitab, et järgnev on eelnevaga vastuolus
  example: Tuba on väike, aga ilus. | Комната маленькая, но красивая.

ja | conjunction | A1
  sense: and | и | і, та | et | und
  definition: ühendab sõnu ja lauseid
  example: Ema ja isa on kodus. | Мама и папа дома.

või 2 | conjunction | A1
  sense: or | и́ли | або, чи | ou | oder
  definition: näitab, et saab valida
  example: Kas sa tuled täna või homme? | Ты придёшь сегодня или завтра?
`;
