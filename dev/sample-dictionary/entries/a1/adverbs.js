export default `
alla | adverb, postposition | A1
  sense: down, under | вниз, под | вниз, під | en bas, sous | hinunter, unter
  definition: madalamale kohale
  example: Kass läks laua alla. | Кошка залезла под стол.

ei | adverb | A1
  sense: no, not | нет, не | ні, не | non, ne pas | nein, nicht
  definition: sõna, millega eitatakse
  example: Ma ei tea. | Я не знаю.

homme | adverb | A1
  sense: tomorrow | за́втра | завтра | demain | morgen
  definition: päeval, mis tuleb pärast tänast
  example: Homme on laupäev. | Завтра суббота.

kas | adverb | A1
  sense: whether | ли | чи | est-ce que | ob
  definition: alustab küsimust, millele vastatakse jah või ei
  example: Kas sa oled kodus? | Ты дома?

ära | adverb | A1
  sense: away, off | прочь | геть | au loin | weg
  definition: siit mujale
  example: Ta läks ära. | Он ушёл.
  sense: do not | не | не | ne pas | nicht
  definition: sõna, millega keelatakse
  example: Ära mine veel! | Не уходи пока!
`;
