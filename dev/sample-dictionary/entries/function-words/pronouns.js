export default `
keegi | pronoun | A2
  forms: keegi, kellegi, kedagi, -, -, -
  irregular: SgIll kellessegi/kellegisse, SgIn kelleski/kellegis
  irregular: SgEl kellestki/kellegist, SgAll kellelegi/kellegile, SgAd kellelgi/kellegil
  irregular: SgAbl kelleltki/kellegilt, SgTr kellekski/kellegiks
  irregular: SgTer kellenigi/kellegini, SgEs kellenagi/kellegina
  irregular: SgAb kelletagi/kellegita, SgKom kellegagi/kellegiga, PlN -
  sense: someone, anyone | кто́-то | хтось | quelqu'un | jemand
  definition: mingi inimene, keda ei nimetata
  example: Keegi helistas sulle. | Тебе кто-то звонил.

kes | pronoun | A1
  forms: kes, kelle, keda, -, kellede, keda, -
  irregular: SgAd kellel/kel, SgAbl kellelt/kelt, PlN kes
  sense: who | кто | хто | qui | wer
  definition: küsib inimese või looma kohta
  example: Kes see on? | Кто это?

meie | pronoun | A1
  forms: -, -, -, -, -, meid, mei
  irregular: PlN meie/me, PlG meie/me, PlTr meieks/meiks, PlTer meieni, PlEs meiena
  irregular: PlAb meieta, PlKom meiega
  sense: we | мы | ми | nous | wir
  definition: mina koos teistega
  example: Meie õpime eesti keelt. | Мы учим эстонский язык.

mina | pronoun | A1
  forms: mina/ma, minu, mind, -, -, -
  irregular: SgG minu/mu, SgIll minusse/musse, SgIn minus/mus, SgEl minust/must
  irregular: SgAll minule/mulle, SgAd minul/mul, SgAbl minult/mult, SgKom minuga/muga
  irregular: PlN -
  sense: I | я | я | je, moi | ich
  definition: see, kes räägib
  example: Mina olen õpetaja. | Я учитель.

nemad | pronoun | A1
  forms: -, -, -, -, nende, neid
  irregular: PlN nemad/nad
  sense: they | они́ | вони | ils, elles | sie
  definition: need, kellest räägitakse
  example: Nemad elavad maal. | Они живут в деревне.

see | pronoun | A1
  forms: see, selle, seda, -, nende, neid
  irregular: SgIll sellesse/sesse, SgIn selles/ses, SgEl sellest/sest, SgAd sellel/sel
  irregular: SgAbl sellelt/selt, SgTr selleks/seks, SgKom sellega/seega, PlN need
  sense: this, it | э́тот, э́то | цей, це | ce, cela | dieser, das
  definition: näitab asjale või inimesele, kes on lähedal
  example: See on minu raamat. | Это моя книга.

sina | pronoun | A1
  forms: sina/sa, sinu, sind, -, -, -
  irregular: SgG sinu/su, SgIll sinusse/susse, SgIn sinus/sus, SgEl sinust/sust
  irregular: SgAll sinule/sulle, SgAd sinul/sul, SgAbl sinult/sult, SgKom sinuga/suga
  irregular: PlN -
  sense: you | ты | ти | tu, toi | du
  definition: see, kellega räägitakse
  example: Kus sina elad? | Где ты живёшь?

teie | pronoun | A1
  forms: -, -, -, -, -, teid, tei
  irregular: PlN teie/te, PlG teie/te, PlTr teieks/teiks, PlTer teieni, PlEs teiena
  irregular: PlAb teieta, PlKom teiega
  sense: you | вы | ви | vous | ihr, Sie
  definition: need, kellega räägitakse, või viisakalt üks inimene
  example: Kas teie räägite inglise keelt? | Вы говорите по-английски?

tema | pronoun | A1
  forms: tema/ta, tema, teda, -, -, -
  irregular: SgG tema/ta, SgIll temasse/tasse, SgIn temas/tas, SgEl temast/tast
  irregular: SgAll temale/talle, SgAd temal/tal, SgAbl temalt/talt, SgKom temaga/taga
  irregular: PlN -
  sense: he, she | он, она́ | він, вона | il, elle | er, sie
  definition: see, kellest räägitakse
  example: Tema on minu vend. | Он мой брат.

too | pronoun | B1
  forms: too, tolle, toda, -, nonde, noid
  irregular: PlN nood
  sense: that | тот | той | celui-là | jener
  definition: näitab asjale või inimesele, kes on kaugemal
  example: Too maja on vana. | Тот дом старый.
`;
