export default `
eks | adverb | B1
  sense: right | не так ли | чи не так | n'est-ce pas | nicht wahr
  definition: sõna, millega oodatakse nõusolekut
  example: Sa tuled ka, eks?

hiljemalt | adverb | B1
  sense: at the latest | не поздне́е | не пізніше | au plus tard | spätestens
  definition: mitte hiljem kui
  example: Tule hiljemalt kell kuus. | Приходи не позднее шести.

ikkagi | adverb | B1
  sense: nevertheless | всё-таки | все-таки | quand même | trotzdem
  definition: kõigest hoolimata
  example: Ta oli haige, aga tuli ikkagi.

kuidagi | adverb | B1
  sense: somehow | ка́к-то | якось | d'une façon ou d'une autre | irgendwie
  definition: mingil viisil
  example: Kas ma saan kuidagi aidata?

samas | adverb | B1
  sense: at the same time | в то же вре́мя | водночас | en même temps | zugleich
  definition: ühtlasi või teisest küljest
  example: Töö on raske, aga samas huvitav.

seega | adverb | B1
  sense: thus, therefore | таки́м о́бразом | отже | donc | also
  definition: sellest järeldub, et
  example: Seega jääme me koju.

siiski | adverb | B1
  sense: however, still | всё же | все ж | cependant | dennoch
  definition: sellest hoolimata
  example: Ta tuli siiski.
`;
