export default `
kuhugi | adverb
  sense: somewhere | куда́-то | кудись | quelque part | irgendwohin
  definition: mingisse kohta
  example: Ma panin võtme kuhugi.
`;
