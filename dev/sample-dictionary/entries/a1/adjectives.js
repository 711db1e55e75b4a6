export default `
hea | adjective | A1
  forms: hea, hea, head, -, heade, häid/heasid
  sense: good | хоро́ший | добрий, гарний | bon | gut
  definition: selline, mis meeldib või sobib
  picture: 👍
  example: See on väga hea mõte. | Это очень хорошая мысль.

ilus | adjective | A1
  forms: ilus, ilusa, ilusat, -, ilusate, ilusaid
  sense: beautiful, pretty | краси́вый | гарний, красивий | beau, joli | schön
  definition: selline, mida on hea vaadata
  example: Sul on ilus kleit. | У тебя красивое платье.

suur | adjective | A1
  forms: suur, suure, suurt, suurde, suurte, suuri
  sense: big, large | большо́й | великий | grand | groß
  definition: selline, mis võtab palju ruumi
  example: Tallinn on suur linn. | Таллинн — большой город.

väike | adjective | A1
  forms: väike, väikese, väikest, väikesse, väikeste, väikesi/väikeseid
  forms: väike, väikse, väikest, -, väikeste, väikseid
  sense: small, little | ма́ленький | малий, маленький | petit | klein
  definition: selline, mis võtab vähe ruumi
  example: Meil on väike korter. | У нас маленькая квартира.
`;
