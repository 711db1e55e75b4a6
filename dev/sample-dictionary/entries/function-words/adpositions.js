export default `
üle | preposition, adverb | A1
  sense: over, across | че́рез | через | par-dessus, à travers | über
  definition: ühelt poolt teisele poole
  government: mille
  example: Lapsed lähevad üle tee. | Дети переходят дорогу.
`;
