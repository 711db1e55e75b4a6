export default `
tasuma | verb | B1
  forms: tasuma, tasuda, tasun, tasutud
  sense: pay, settle | опла́чивать | сплачувати | régler, payer | begleichen, bezahlen
  definition: arvet ära maksma
  government: mida, mille eest
  example: Palun tasuge arve täna. | Пожалуйста, оплатите счёт сегодня.
  sense: be worth | сто́ить | бути вартим | valoir la peine | sich lohnen
  definition: kasulik olema
  government: mida teha
  example: Seda filmi tasub vaadata. | Этот фильм стоит посмотреть.
`;
