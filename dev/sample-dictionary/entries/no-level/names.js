export default `
Eesti | properNoun
  forms: Eesti, Eesti, Eestit, -, -, -
  irregular: PlN -
  sense: Estonia | Эсто́ния | Естонія | Estonie | Estland
  definition: riik Läänemere idakaldal
  example: Ma elan Eestis. | Я живу в Эстонии.

Soome | properNoun
  forms: Soome, Soome, Soomet, Soome, -, -
  irregular: PlN -
  sense: Finland | Финля́ндия | Фінляндія | Finlande | Finnland
  definition: riik Eestist põhja pool
  example: Me sõidame suvel Soome. | Летом мы едем в Финляндию.

Tallinn | properNoun
  forms: Tallinn, Tallinna, Tallinna, Tallinna, -, -
  irregular: PlN -
  sense: Tallinn | Та́ллинн | Таллінн | Tallinn | Tallinn
  definition: Eesti pealinn
  example: Tallinn asub mere ääres. | Таллинн находится у моря.

Tartu | properNoun
  forms: Tartu, Tartu, Tartut, Tartu, -, -
  irregular: PlN -
  sense: Tartu | Та́рту | Тарту | Tartu | Tartu
  definition: ülikoolilinn Lõuna-Eestis
  example: Tartu on vana linn. | Тарту — старый город.

Ukraina | properNoun
  forms: Ukraina, Ukraina, Ukrainat, Ukraina, -, -
  irregular: PlN -
  sense: Ukraine | Украи́на | Україна | Ukraine | Ukraine
  definition: suur riik Musta mere ääres
  example: Ma olen pärit Ukrainast. | Я родом из Украины.
`;
