export default `
aru | noun
  forms: aru, aru, aru, -, arude, arusid
  sense: sense, reason | ум, ра́зум | розум | raison | Verstand
  definition: võime mõelda ja mõista
  example: Tal on selge aru. | У него ясный ум.

house | noun
  forms: house, house'i, house'i, house'i, house'ide, house'e/house'isid
  sense: house music, house | ха́ус | хаус | house | House
  definition: kiire rütmiga elektrooniline tantsumuusika
  example: Mulle meeldib house.

kutsu | noun
  forms: kutsu, kutsu, kutsut, -, kutsude, kutsusid
  sense: doggy, puppy | соба́чка | песик | toutou | Hündchen
  definition: koer või koerapoeg
  register: lastek
  example: Vaata, kutsu magab!

pank 2 | noun
  forms: pank, panga, panka, panka, pankade, panku/pankasid
  sense: cliff | обры́в, утёс | урвище, скеля | falaise | Steilküste
  definition: kõrge ja järsk kivine mererand
  example: Kõrgelt pangalt näeb merd. | С высокого обрыва видно море.

perearstikeskus | noun
  forms: perearstikeskus, perearstikeskuse, perearstikeskust, perearstikeskusse, perearstikeskuste, perearstikeskusi/perearstikeskuseid
  sense: health centre | центр семе́йных враче́й | центр сімейної медицини | cabinet médical | Hausarztpraxis
  definition: maja, kus töötavad perearstid
  example: Ma lähen homme perearstikeskusesse. | Завтра я иду в центр семейных врачей.

zoo | noun
  forms: zoo, zoo, zood, -, zoode, zoosid
  sense: zoo | зоопа́рк | зоопарк | zoo | Zoo
  definition: park, kus saab loomi vaadata
  register: kõnek
  example: Zoo on täna lahti.

tohter | noun
  forms: tohter, tohtri, tohtrit, -, tohtrite, tohtreid
  sense: physician | ле́карь | лікар | docteur | Doktor
  definition: inimene, kes ravib; arst
  register: van
  example: Vana tohter elas kiriku juures.
`;
