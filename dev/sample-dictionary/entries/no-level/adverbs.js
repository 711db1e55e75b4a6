export default `
kuhugi | adverb
  sense: somewhere | куда́-то | кудись | quelque part | irgendwohin
  definition: mingisse kohta
  example: Ma panin võtme kuhugi.

pärit | adverb
  sense: originally from | ро́дом | родом | originaire | gebürtig
  definition: näitab, kus keegi on sündinud või kasvanud
  government: kust
  example: Kust sa pärit oled? | Откуда ты родом?
`;
