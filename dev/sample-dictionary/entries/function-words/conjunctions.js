export default `
aga | conjunction | A1
  sense: but | но, а | але | mais | aber
  definition: näitab, et järgnev on eelnevaga vastuolus
  example: Tuba on väike, aga ilus. | Комната маленькая, но красивая.

ega | conjunction | A2
  sense: nor | ни | ні | ni | noch
  definition: ühendab eitavaid osi
  example: Ma ei söö liha ega kala.

ehkki | conjunction | B1
  sense: although | хотя́ | хоча | bien que | obgleich
  definition: sellest hoolimata, et
  example: Ta tuli, ehkki oli väsinud.

et | conjunction | A1
  sense: that | что, что́бы | що, щоб | que | dass
  definition: alustab lauset, mis ütleb sisu või eesmärgi
  example: Ma tean, et sa tuled. | Я знаю, что ты придёшь.

ja | conjunction | A1
  sense: and | и | і, та | et | und
  definition: ühendab sõnu ja lauseid
  example: Ema ja isa on kodus. | Мама и папа дома.

justkui | conjunction | B1
  sense: as if | как бу́дто | ніби | comme si | als ob
  definition: näitab, et miski ainult paistab nii
  example: Ta räägib, justkui teaks kõike.

kui | conjunction | A1
  sense: if, when | е́сли, когда́ | якщо, коли | si, quand | wenn
  definition: näitab tingimust või aega
  example: Helista, kui sa koju jõuad. | Позвони, когда придёшь домой.
  sense: than | чем | ніж | que | als
  definition: sõna, millega võrreldakse
  example: Tee on parem kui kohv.
  sense: how | как | як | combien | wie
  definition: küsib hulga või määra kohta
  example: Kui palju kell on?

kuid | conjunction | A1
  sense: but, yet | но, одна́ко | але, проте | mais | jedoch
  definition: seob kaks vastandlikku mõtet
  example: Maja on vana, kuid soe.

kuigi | conjunction | B1
  sense: although | хотя́ | хоча | bien que | obwohl
  definition: näitab, et takistus ei muuda tulemust
  example: Me läksime randa, kuigi oli külm.

kuna | conjunction | B1
  sense: since, because | так как | оскільки | puisque | da
  definition: alustab lauset, mis ütleb teadaoleva põhjuse
  example: Kuna sadas vihma, jäime koju.

kuni | conjunction, preposition | A1
  sense: until | до, пока́ | до, доки | jusqu'à | bis
  definition: näitab aja või koha piiri
  example: Oota, kuni ma tulen. | Подожди, пока я приду.

nagu | conjunction | A1
  sense: like, as | как | як | comme | wie
  definition: näitab sarnasust
  example: Tee nii, nagu sa tahad. | Делай, как хочешь.

ning | conjunction | A1
  sense: and | и | та | et | sowie, und
  definition: seob osi samamoodi nagu sõna ja
  example: Ostsin leiba ja piima ning läksin koju.

sest | conjunction | A1
  sense: because | потому́ что | бо, тому що | parce que | denn, weil
  definition: alustab lauset, mis ütleb põhjuse
  example: Ma ei tule, sest olen haige. | Я не приду, потому что болею.

vaid | conjunction, adverb | A2
  sense: but, only | а, то́лько | а, лише | mais, seulement | sondern, nur
  definition: toob eituse järel õige võimaluse
  example: See ei ole tee, vaid kohv.

või 2 | conjunction | A1
  sense: or | и́ли | або, чи | ou | oder
  definition: näitab, et saab valida
  example: Kas sa tuled täna või homme? | Ты придёшь сегодня или завтра?
`;
