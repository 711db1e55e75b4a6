export default `
aeglaselt | adverb | B1
  sense: slowly | ме́дленно | повільно | lentement | langsam
  definition: ilma kiirustamata
  example: Buss sõidab aeglaselt. | Автобус едет медленно.

alles | adverb | B1
  sense: only just, still | то́лько, ещё | щойно, ще | seulement, encore | erst
  definition: mitte varem või mitte rohkem kui
  example: Kell on alles kuus.

hoopis | adverb | B1
  sense: instead, quite | совсе́м | зовсім | plutôt | vielmehr
  definition: teisiti, kui arvati
  example: Ta läks hoopis koju.

isegi | adverb | B1
  sense: even | да́же | навіть | même | sogar
  definition: rõhutab midagi ootamatut
  example: Isegi laps teab seda.

kuskil | adverb | B1
  sense: somewhere | где́-то | десь | quelque part | irgendwo
  definition: mingis kohas
  example: Võti on kuskil siin.

muidu | adverb | B1
  sense: otherwise | ина́че | інакше | sinon | sonst
  definition: vastasel juhul
  example: Jookse, muidu jääd bussist maha!

samas | adverb | B1
  sense: at the same time | в то же вре́мя | водночас | en même temps | zugleich
  definition: ühtlasi või teisest küljest
  example: Töö on raske, aga samas huvitav.

seega | adverb | B1
  sense: thus, therefore | таки́м о́бразом | отже | donc | also
  definition: sellest järeldub, et
  example: Seega jääme me koju.

teiseks | adverb | B1
  sense: secondly | во-вторы́х | по-друге | deuxièmement | zweitens
  definition: alustab järjekorras teist mõtet
  example: Ma olen väsinud ja teiseks sajab vihma.

üsna | adverb | B1
  sense: quite, fairly | дово́льно | досить | assez | ziemlich
  definition: päris palju, aga mitte väga
  example: Vesi on üsna soe.
`;
