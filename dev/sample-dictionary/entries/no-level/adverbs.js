export default `
hiljaks | adverb
  sense: late | с опозда́нием | із запізненням | en retard | verspätet
  definition: õigest ajast hilisemaks
  example: Rong jäi hiljaks. | Поезд опоздал.
`;
