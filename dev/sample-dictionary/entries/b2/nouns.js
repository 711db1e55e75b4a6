export default `
aru | noun | B2
  forms: aru, aru, aru, arru, arude, arusid
  sense: sense, reason | ум, ра́зум | розум | raison | Verstand
  definition: võime mõelda ja mõista
  example: Tal on selge aru. | У него ясный ум.

viis 3 | noun | B2
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: tune, melody | мело́дия | мелодія | air, mélodie | Melodie
  definition: helid, mille järgi laulu lauldakse
  example: Sellel laulul on ilus viis. | У этой песни красивая мелодия.
`;
