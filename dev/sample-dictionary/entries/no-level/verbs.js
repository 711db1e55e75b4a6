export default `
pooma | verb
  forms: pooma, puua, poon, poodud
  irregular: IndPrIps puuakse
  sense: hang | ве́шать | вішати | pendre | erhängen
  definition: nööriga kaelast üles riputama
  example: Filmis taheti varas puua.
`;
