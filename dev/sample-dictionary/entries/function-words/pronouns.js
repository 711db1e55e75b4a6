export default `
iga | pronoun | A1
  forms: iga, iga, iga/igat, -, igade, igasid
  sense: every, each | ка́ждый | кожен | chaque | jeder
  definition: kõik ükshaaval
  example: Ma jooksen igal hommikul. | Я бегаю каждое утро.

ise | pronoun | A1
  forms: ise, enda/enese, end/ennast, -, endi/eneste, endid, -
  irregular: PlN ise
  sense: oneself | сам, себя́ | сам, себе | soi-même | selbst
  definition: ilma teiste abita; viitab tegijale
  example: Ma teen seda ise. | Я сделаю это сам.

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

kumbki | pronoun | B1
  forms: kumbki, kummagi, kumbagi, -, -, -
  irregular: SgIll kummassegi, SgIn kummaski, SgEl kummastki, SgAll kummalegi
  irregular: SgAd kummalgi, SgAbl kummaltki, SgTr kummakski, SgTer kummanigi
  irregular: SgEs kummanagi, SgAb kummatagi, SgKom kummagagi, PlN -
  sense: either | ни тот ни друго́й | жоден із двох | ni l'un ni l'autre | keiner von beiden
  definition: üks ja teine kahest
  example: Kumbki ei tea vastust.

kõik | pronoun | A1
  forms: kõik, kõige, kõike, kõike, kõikide/kõigi, kõiki, -
  irregular: PlN kõik
  sense: all, everything | все, всё | усі, усе | tout, tous | alle, alles
  definition: nii, et keegi ega miski ei puudu
  example: Kõik on juba kohal. | Все уже на месте.

meie | pronoun | A1
  forms: -, -, -, -, -, meid, mei
  irregular: PlN meie/me, PlG meie/me, PlTr meieks/meiks, PlTer meieni, PlEs meiena
  irregular: PlAb meieta, PlKom meiega
  sense: we | мы | ми | nous | wir
  definition: mina koos teistega
  example: Meie õpime eesti keelt. | Мы учим эстонский язык.

milline | pronoun | A1
  forms: milline, millise, millist, -, milliste, milliseid
  sense: which, what kind of | како́й | який | quel | welcher
  definition: küsib omaduse või valiku kohta
  example: Milline ilm täna on? | Какая сегодня погода?

mina | pronoun | A1
  forms: mina/ma, minu, mind, -, -, -
  irregular: SgG minu/mu, SgIll minusse/musse, SgIn minus/mus, SgEl minust/must
  irregular: SgAll minule/mulle, SgAd minul/mul, SgAbl minult/mult, SgKom minuga/muga
  irregular: PlN -
  sense: I | я | я | je, moi | ich
  definition: see, kes räägib
  example: Mina olen õpetaja. | Я учитель.

mingi | pronoun | A2
  forms: mingi, mingi, mingit, -, mingite, mingeid
  sense: some, some kind of | како́й-то | якийсь | quelconque | irgendein
  definition: selline, mida täpselt ei teata
  example: Laual on mingi kiri.

mis | pronoun | A1
  forms: mis, mille, mida, -, millede, mida, -
  irregular: SgAd millel/mil, PlN mis
  sense: what, which | что, кото́рый | що, який | quoi, que | was
  definition: küsib asja või nähtuse kohta
  example: Mis see on? | Что это?

miski | pronoun | A2
  forms: miski, millegi, midagi, -, -, -
  irregular: SgIll millessegi, SgIn milleski, SgEl millestki, SgAll millelegi
  irregular: SgAd millelgi, SgAbl milleltki, SgTr millekski, SgTer millenigi
  irregular: SgEs millenagi, SgAb milletagi, SgKom millegagi, PlN -
  sense: something, anything | что́-то | щось | quelque chose | etwas
  definition: mingi asi, mida ei nimetata
  example: Ma tahan midagi süüa. | Я хочу что-нибудь поесть.

mitu | pronoun | A1
  forms: mitu, mitme, mitut, -, mitmete, mitmeid
  sense: several, how many | не́сколько, ско́лько | кілька, скільки | plusieurs, combien | mehrere, wie viele
  definition: rohkem kui üks; küsib arvu kohta
  example: Mitu last sul on? | Сколько у тебя детей?

muu | pronoun | A2
  forms: muu, muu, muud, -, muude, muid/muusid
  irregular: PlEl muudest
  sense: other, else | друго́й, про́чий | інший | autre | anderer
  definition: see, mida ei ole veel nimetatud
  example: Räägime millestki muust.

mõni | pronoun | A2
  forms: mõni, mõne, mõnda/mõnd, mõnda, mõnede, mõnesid
  sense: some, a few | не́который | деякий | quelques | mancher, einige
  definition: väike hulk või üks mitmest
  example: Ma tulen mõne minuti pärast.

need | pronoun
  forms: -, -, -, -, nende, neid
  irregular: PlN need
  sense: these | э́ти | ці | ces | diese
  definition: näitab mitmele asjale või inimesele
  example: Need õunad on magusad. | Эти яблоки сладкие.

nemad | pronoun | A1
  forms: -, -, -, -, nende, neid
  irregular: PlN nemad/nad
  sense: they | они́ | вони | ils, elles | sie
  definition: need, kellest räägitakse
  example: Nemad elavad maal. | Они живут в деревне.

oma | pronoun | A1
  forms: oma, oma, oma, -, omade, omi/omasid
  sense: own | свой | свій | son, propre | eigen
  definition: tegijale kuuluv
  example: Ma armastan oma peret. | Я люблю свою семью.

sama | pronoun | A1
  forms: sama, sama, sama, samma, samade, samu/samasid
  sense: same | тот же | той самий | même | derselbe
  definition: mitte teine
  example: Me elame samas majas. | Мы живём в одном доме.

see | pronoun | A1
  forms: see, selle, seda, -, nende, neid
  irregular: SgIll sellesse/sesse, SgIn selles/ses, SgEl sellest/sest, SgAd sellel/sel
  irregular: SgAbl sellelt/selt, SgTr selleks/seks, SgKom sellega/seega, PlN need
  sense: this, it | э́тот, э́то | цей, це | ce, cela | dieser, das
  definition: näitab asjale või inimesele, kes on lähedal
  example: See on minu raamat. | Это моя книга.

selline | pronoun | A1
  forms: selline, sellise, sellist, -, selliste, selliseid
  sense: such | тако́й | такий | tel | solcher
  definition: seda liiki
  example: Mulle meeldib selline muusika.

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

too | pronoun | B2
  forms: too, tolle, toda, -, nonde, noid
  irregular: PlN nood, SgAd tollel/tol
  sense: that | тот | той | celui-là | jener
  definition: näitab asjale või inimesele, kes on kaugemal
  example: Too maja on vana. | Тот дом старый.

ükski | pronoun | B2
  forms: ükski, ühegi, ühtegi/ühtki, -, -, -
  irregular: SgIll ühessegi, SgIn üheski, SgEl ühestki, SgAll ühelegi, SgAd ühelgi
  irregular: SgAbl üheltki, SgTr ühekski, SgTer ühenigi, SgEs ühenagi, SgAb ühetagi
  irregular: SgKom ühegagi, PlN -
  sense: not one, any | ни оди́н | жоден | aucun | kein
  definition: eitusega: mitte ainuski
  example: Mul ei ole ühtegi küsimust.
`;
