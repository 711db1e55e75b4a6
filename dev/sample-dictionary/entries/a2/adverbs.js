export default `
alles | adverb | A2
  sense: only just, still | то́лько, ещё | щойно, ще | seulement, encore | erst
  definition: mitte varem või mitte rohkem kui
  example: Kell on alles kuus.

ehk | adverb | A2
  sense: perhaps | мо́жет быть | можливо | peut-être | vielleicht
  definition: näitab, et miski on võimalik
  example: Ehk tuleb ta homme.

eriti | adverb | A2
  sense: especially | осо́бенно | особливо | surtout | besonders
  definition: rohkem kui tavaliselt
  example: Täna on eriti külm.

hoopis | adverb | A2
  sense: instead, quite | совсе́м | зовсім | plutôt | vielmehr
  definition: teisiti, kui arvati
  example: Ta läks hoopis koju.

ikka | adverb | A2
  sense: still, always | всё ещё | все ще | toujours | immer noch
  definition: nii nagu varem
  example: Kas sa elad ikka Tallinnas?

isegi | adverb | A2
  sense: even | да́же | навіть | même | sogar
  definition: rõhutab midagi ootamatut
  example: Isegi laps teab seda.

ju | adverb | A2
  sense: after all | ведь | адже | pourtant | ja, doch
  definition: näitab, et asi on juba teada
  example: Sa ju tead seda. | Ты ведь это знаешь.

just | adverb | A2
  sense: just, exactly | то́лько что, и́менно | щойно, саме | justement | gerade
  definition: hetk tagasi või täpselt
  example: Buss läks just ära.

kaasa | adverb | A2
  sense: along | с собо́й | із собою | avec soi | mit
  definition: endaga või teistega ühes
  example: Kas sa tuled kaasa?

kohale | adverb, postposition | A2
  sense: to the spot, above | на ме́сто, над | на місце, над | sur place | hin, über
  definition: sinna, kuhu oli vaja minna
  example: Buss jõudis kohale.

kunagi | adverb | A2
  sense: ever, once | когда́-то | колись | un jour, jamais | jemals, einst
  definition: mingil ajal
  example: Ma ei ole kunagi Soomes käinud. | Я никогда не был в Финляндии.

kuskil | adverb | A2
  sense: somewhere | где́-то | десь | quelque part | irgendwo
  definition: mingis kohas
  example: Võti on kuskil siin.

küll | adverb | A2
  sense: indeed, enough | коне́чно, дово́льно | звісно, досить | certes | schon, wohl
  definition: kinnitab öeldut
  example: Ma tean küll.

maha | adverb | A2
  sense: down, off | вниз, на зе́млю | додолу | par terre | nieder, ab
  definition: maa või põranda peale
  example: Pane kott maha.

muidu | adverb | A2
  sense: otherwise | ина́че | інакше | sinon | sonst
  definition: vastasel juhul
  example: Jookse, muidu jääd hiljaks!

peaaegu | adverb | A2
  sense: almost | почти́ | майже | presque | fast
  definition: nii, et väga vähe on puudu
  example: Supp on peaaegu valmis.

samuti | adverb | A2
  sense: likewise, also | та́кже | також | également | ebenfalls
  definition: samal viisil
  example: Mu vend on samuti arst.

sellepärast | adverb | A2
  sense: that is why | поэ́тому | тому | c'est pourquoi | deshalb
  definition: sel põhjusel
  example: Ma olin haige, sellepärast ma ei tulnud.

umbes | adverb | A2
  sense: about, approximately | приме́рно | приблизно | environ | ungefähr
  definition: mitte päris täpselt
  example: See maksab umbes kümme eurot.

vist | adverb | A2
  sense: probably | наве́рное | мабуть | sans doute | wohl
  definition: näitab, et rääkija ei ole kindel
  example: Ta on vist kodus.

üldse | adverb | A2
  sense: at all | вообще́ | взагалі | du tout | überhaupt
  definition: mingilgi määral
  example: Ma ei ole üldse väsinud.

üsna | adverb | A2
  sense: quite, fairly | дово́льно | досить | assez | ziemlich
  definition: päris palju, aga mitte väga
  example: Vesi on üsna soe.
`;
