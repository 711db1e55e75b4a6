export default `
kätte | postposition, adverb | B1
  sense: to, into the hands of | в ру́ки | до рук | entre les mains de | in die Hände
  definition: kellegi valdusse
  government: kelle
  example: Anna võti ema kätte.

läbi | preposition, postposition, adverb | A1
  sense: through | че́рез, сквозь | через, крізь | à travers | durch
  definition: ühelt poolt sisse ja teiselt poolt välja
  government: mille
  example: Me läksime läbi metsa. | Мы шли через лес.

mööda | preposition, postposition, adverb | A2
  sense: along, past | по, ми́мо | уздовж, повз | le long de | entlang, vorbei
  definition: millegi pinnal edasi või kõrvalt edasi
  government: mida
  example: Me jalutasime mööda randa.

peal | postposition, adverb | A1
  sense: on, on top of | на | на | sur | auf
  definition: millegi ülemisel pinnal
  government: mille
  example: Telefon on laua peal. | Телефон на столе.

peale | postposition, preposition, adverb | A1
  sense: onto | на | на | sur | auf
  definition: millegi ülemisele pinnale
  government: mille
  example: Pane kott tooli peale.
  sense: after | по́сле | після | après | nach
  definition: millestki hiljem
  government: mida
  example: Peale tööd lähen poodi.

pealt | postposition, adverb | A2
  sense: off, from | с | з | de dessus | von
  definition: millegi ülemiselt pinnalt
  government: mille
  example: Võta raamat laua pealt.

pool 2 | postposition | A2
  sense: at the home of | у | у | chez | bei
  definition: kellegi kodus
  government: kelle
  example: Me olime õhtul sõbra pool.

poole | postposition | A2
  sense: towards | к, в сто́рону | до, у бік | vers | zu, in Richtung
  definition: mingis suunas
  government: kelle, mille
  example: Ma lähen kodu poole.

poolt | postposition | A2
  sense: from, by | со стороны́ | з боку | du côté de | von
  definition: mingist suunast
  government: kelle, mille
  example: Rong tuleb Tallinna poolt.

puhul | postposition | A1
  sense: on the occasion of | по слу́чаю | з нагоди | à l'occasion de | anlässlich
  definition: mingi sündmuse tõttu
  government: mille
  example: Ta sai sünnipäeva puhul lilli.

pärast | preposition, postposition, adverb | A1
  sense: after, later | по́сле, пото́м | після, потім | après | nach, später
  definition: millestki hiljem
  government: mida
  example: Pärast kooli lähen koju. | После школы я иду домой.
  sense: because of | из-за́ | через | à cause de | wegen
  definition: näitab põhjust
  government: kelle, mille
  example: Me jäime vihma pärast koju.

seas | postposition | A2
  sense: among | среди́ | серед | parmi | unter
  definition: teiste hulgas
  government: kelle, mille
  example: Õpilaste seas on palju tüdrukuid.

sees | postposition, adverb | A1
  sense: inside | внутри́ | всередині | dans, dedans | in, drinnen
  definition: millegi sisemuses
  government: mille
  example: Mis koti sees on?

seest | postposition, adverb | A2
  sense: from inside | изнутри́, из | зсередини | de l'intérieur | aus
  definition: millegi sisemusest
  government: mille
  example: Maja on seest ilus.

suhtes | postposition | B1
  sense: regarding | по отноше́нию к | щодо | à l'égard de | gegenüber
  definition: näitab, kelle või mille kohta miski käib
  government: kelle, mille
  example: Mida sa selle plaani suhtes otsustasid?

taga | postposition, adverb | A1
  sense: behind | за, позади́ | за, позаду | derrière | hinter, hinten
  definition: millegi tagumisel poolel
  government: kelle, mille
  example: Maja taga on aed. | За домом сад.

tagant | postposition, adverb | B1
  sense: from behind | из-за́, сза́ди | з-за, ззаду | de derrière | von hinten
  definition: millegi tagumiselt poolelt
  government: kelle, mille
  example: Päike tuli pilve tagant välja.

tõttu | postposition | A2
  sense: because of | из-за́ | через | en raison de | wegen
  definition: mingil põhjusel
  government: mille
  example: Kontsert jäi haiguse tõttu ära.

tänu | preposition | A2
  forms: tänu, tänu, tänu, -, tänude, tänusid
  sense: thanks to | благодаря́ | завдяки | grâce à | dank
  definition: näitab head põhjust
  government: kellele, millele
  example: Tänu sinule leidsin ma töö.

vahel | postposition, adverb | A2
  sense: between | ме́жду | між | entre | zwischen
  definition: kahe asja keskel
  government: kelle, mille
  example: Kohvik on panga ja poe vahel.
  sense: sometimes | иногда́ | іноді | parfois | manchmal
  definition: mõnel korral
  example: Vahel käin ma kinos.

vahele | postposition, adverb | B1
  sense: between | ме́жду | між | entre | zwischen
  definition: kahe asja keskele
  government: kelle, mille
  example: Pane pilt raamatu vahele.

vastu | postposition, preposition, adverb | A1
  sense: against, towards | про́тив, навстре́чу | проти, назустріч | contre | gegen, entgegen
  definition: kellegi poole või millelegi vastupidi
  government: kelle, mille
  example: Ma olen selle plaani vastu.

äärde | postposition | B1
  sense: to the edge of | к | до | au bord de | an
  definition: millegi serva juurde
  government: mille
  example: Lähme mere äärde! | Пойдём к морю!

ääres | postposition | B1
  sense: by, at the edge of | у, во́зле | біля | au bord de | an
  definition: millegi serva juures
  government: mille
  example: Nad elavad järve ääres. | Они живут у озера.

üle | preposition, adverb | A1
  sense: over, across | че́рез | через | par-dessus, à travers | über
  definition: ühelt poolt teisele poole
  government: mille
  example: Lapsed lähevad üle tee. | Дети переходят дорогу.

ümber | postposition, preposition, adverb | A2
  sense: around | вокру́г | навколо | autour de | um
  definition: millestki igal pool
  government: mille
  example: Me istume laua ümber.
`;
