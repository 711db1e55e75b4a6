export default `
abil | postposition | A2
  sense: with the help of | с по́мощью | за допомогою | à l'aide de | mithilfe
  definition: kedagi või midagi kasutades
  government: kelle, mille
  example: Ma leidsin tee kaardi abil.

ajal | postposition
  sense: during | во вре́мя | під час | pendant | während
  definition: siis, kui miski toimub
  government: mille
  example: Tunni ajal ei räägita.

alates | preposition, postposition | A2
  sense: since, starting from | начина́я с | починаючи з | à partir de | ab, seit
  definition: mingist ajast edasi
  government: millest
  example: Alates reedest olen ma kodus.

all | postposition, adverb | A1
  sense: under, below | под, внизу́ | під, внизу | sous, en bas | unter, unten
  definition: millestki madalamal
  government: mille
  example: Koer magab laua all. | Собака спит под столом.

alt | postposition, adverb | A1
  sense: from under | из-по́д | з-під | de dessous | unter hervor
  definition: millestki madalamalt kohalt
  government: mille
  example: Kass tuli voodi alt välja.

asemel | postposition | B1
  sense: instead of | вме́сто | замість | au lieu de | statt
  definition: kedagi või midagi asendades
  government: kelle, mille
  example: Ma joon kohvi asemel teed.

ees | postposition, adverb | A1
  sense: in front of, ahead | пе́ред, впереди́ | перед, попереду | devant | vor, vorn
  definition: millegi esikülje pool
  government: kelle, mille
  example: Ma ootan sind kino ees. | Я жду тебя перед кинотеатром.

eest | postposition, adverb | A1
  sense: for | за | за | pour | für
  definition: näitab, mille vastu midagi antakse
  government: kelle, mille
  example: Ma maksan kohvi eest. | Я заплачу за кофе.

enne | preposition, adverb | A1
  sense: before | до, пе́ред | до, перед | avant | vor, vorher
  definition: millestki varem
  government: mida
  example: Ma joon enne tööd kohvi. | Перед работой я пью кофе.

ette | postposition, adverb | A1
  sense: in front of, ahead | пе́ред, вперёд | перед, уперед | devant, en avant | vor
  definition: millegi esikülje poole
  government: kelle, mille
  example: Auto sõitis maja ette.

hulgas | postposition | A2
  sense: among | среди́ | серед | parmi | unter
  definition: mingis rühmas
  government: kelle, mille
  example: Minu sõprade hulgas on arste.

ilma | preposition, adverb | A1
  sense: without | без | без | sans | ohne
  definition: nii, et keegi või miski puudub
  government: kelleta, milleta
  example: Ma joon kohvi ilma piimata. | Я пью кофе без молока.

jaoks | postposition | A1
  sense: for | для | для | pour | für
  definition: näitab, kellele või milleks miski on mõeldud
  government: kelle, mille
  example: See kingitus on sinu jaoks. | Этот подарок для тебя.

jooksul | postposition | A1
  sense: within, during | в тече́ние | протягом | en l'espace de | innerhalb
  definition: mingi aja sees
  government: mille
  example: Me vastame nädala jooksul.

juurde | postposition, adverb | A1
  sense: to | к | до | chez, vers | zu
  definition: kellegi või millegi lähedale
  government: kelle, mille
  example: Tule minu juurde! | Иди ко мне!

juures | postposition, adverb | A1
  sense: at, near | у, во́зле | у, біля | chez, près de | bei
  definition: kellegi või millegi lähedal
  government: kelle, mille
  example: Lapsed on vanaema juures. | Дети у бабушки.

juurest | postposition | A1
  sense: from | от | від | de chez | von
  definition: kellegi või millegi lähedalt
  government: kelle, mille
  example: Ma tulen arsti juurest.

järel | postposition, adverb | A2
  sense: after, behind | по́сле, за | після, за | après | nach
  definition: kellestki tagapool või millestki hiljem
  government: kelle, mille
  example: Koer jookseb poisi järel.

järele | postposition, adverb | A1
  sense: after, for | за | за, по | après | nach
  definition: kedagi või midagi tooma või saama
  government: kelle, mille
  example: Isa läks lapse järele.

järgi | postposition, adverb | A1
  sense: according to | по | за | selon | nach
  definition: midagi aluseks võttes
  government: mille
  example: Kõik läheb plaani järgi. | Всё идёт по плану.

kaudu | postposition | A1
  sense: via, through | че́рез | через | par, via | über
  definition: mingit kohta läbides
  government: mille
  example: Me sõidame Tallinna kaudu.

keset | preposition | B1
  sense: in the middle of | посреди́ | посеред | au milieu de | mitten in
  definition: millegi keskel
  government: mida
  example: Laud on keset tuba.

kohal | postposition, adverb | A1
  sense: above, present | над, на ме́сте | над, на місці | au-dessus de, présent | über, anwesend
  definition: millestki kõrgemal või õiges kohas
  government: mille
  example: Mere kohal on pilved.

kohta | postposition | A2
  sense: about | о | про | sur, au sujet de | über
  definition: näitab, kellest või millest räägitakse
  government: kelle, mille
  example: Mul on küsimus hinna kohta.

kõrval | postposition, adverb | A1
  sense: next to, beside | ря́дом с | поруч із | à côté de | neben
  definition: kellegi või millegi külje juures
  government: kelle, mille
  example: Apteek on poe kõrval. | Аптека рядом с магазином.

kõrvale | postposition, adverb | A1
  sense: next to, aside | ря́дом с, в сто́рону | поруч із, убік | à côté de | neben, beiseite
  definition: kellegi või millegi külje juurde
  government: kelle, mille
  example: Istu minu kõrvale!

käes | postposition, adverb | B1
  sense: with, in hand | у, в рука́х | у, в руках | en main | bei
  definition: kellegi valduses
  government: kelle
  example: Võti on minu käes.

käest | postposition, adverb | B1
  sense: from | у, от | у, від | de | von
  definition: näitab, kellelt midagi saadakse
  government: kelle
  example: Küsi isa käest!
`;
