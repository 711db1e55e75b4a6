export default `
aastane | adjective | A2
  forms: aastane, aastase, aastast, -, aastaste, aastaseid
  sense: year-old | годова́лый | однорічний | âgé d'un an | einjährig
  definition: ühe aasta vanune
  example: Neil on aastane laps. | У них годовалый ребёнок.
`;
