export default `
ajend | noun | C1
  forms: ajend, ajendi, ajendit, -, ajendite, ajendeid
  sense: motive, impetus | по́вод, моти́в | привід, мотив | motif, mobile | Anlass, Beweggrund
  definition: see, mis paneb inimese midagi tegema
  example: Mis oli selle otsuse ajend?

argus | noun | C1
  forms: argus, arguse, argust, argusse, arguste, argusi/arguseid
  sense: cowardice | тру́сость | боягузтво | lâcheté | Feigheit
  definition: julguse puudumine
  example: Ta valetas argusest.

edevus | noun | C1
  forms: edevus, edevuse, edevust, edevusse, edevuste, edevusi
  sense: vanity | тщесла́вие | марнославство | vanité | Eitelkeit
  definition: suur soov teistele meeldida ja kiita saada
  example: Ta tegi seda edevusest.

hellus | noun | C1
  forms: hellus, helluse, hellust, hellusse, helluste, hellusi/helluseid
  sense: tenderness | не́жность | ніжність | tendresse | Zärtlichkeit
  definition: soe ja õrn suhtumine
  example: Laps vajab hellust. | Ребёнку нужна нежность.

kiindumus | noun | C1
  forms: kiindumus, kiindumuse, kiindumust, kiindumusse, kiindumuste, kiindumusi
  sense: affection, attachment | привя́занность | прихильність | attachement | Zuneigung
  definition: soe tunne, mis seob kellegagi
  example: Koera kiindumus on suur.

küllus | noun | C1
  forms: küllus, külluse, küllust, küllusse, külluste, küllusi/külluseid
  sense: abundance | изоби́лие | достаток | abondance | Fülle
  definition: olukord, kus midagi on väga palju
  example: Sügisel on õunu külluses.

künnis | noun | C1
  forms: künnis, künnise, künnist, -, künniste, künniseid
  sense: threshold | поро́г | поріг | seuil | Schwelle
  definition: piir, millest alates miski muutub
  example: Me seisame uue aja künnisel.

lahkarvamus | noun | C1
  forms: lahkarvamus, lahkarvamuse, lahkarvamust, lahkarvamusse, lahkarvamuste, lahkarvamusi
  sense: disagreement | разногла́сие | розбіжність | désaccord | Meinungsverschiedenheit
  definition: olukord, kus inimesed mõtlevad samast asjast erinevalt
  example: Meil oli väike lahkarvamus. | У нас было небольшое разногласие.

nördimus | noun | C1
  forms: nördimus, nördimuse, nördimust, nördimusse, nördimuste, nördimusi
  sense: indignation | возмуще́ние | обурення | indignation | Empörung
  definition: pahameel millegi ebaõiglase pärast
  example: Ma saan sinu nördimusest aru.

siirus | noun | C1
  forms: siirus, siiruse, siirust, siirusse, siiruste, siirusi/siiruseid
  sense: sincerity | и́скренность | щирість | sincérité | Aufrichtigkeit
  definition: omadus öelda seda, mida tõesti mõeldakse
  example: Mulle meeldib tema siirus.

tuletorn | noun | C1
  forms: tuletorn, tuletorni, tuletorni, tuletorni, tuletornide, tuletorne/tuletornisid
  sense: lighthouse | мая́к | маяк | phare | Leuchtturm
  definition: kõrge ehitis, mille valgus näitab laevadele teed
  example: Saarel on vana tuletorn. | На острове стоит старый маяк.

väitlus | noun | C1
  forms: väitlus, väitluse, väitlust, väitlusse, väitluste, väitlusi/väitluseid
  sense: debate | деба́ты | дебати | débat | Debatte
  definition: avalik vaidlus, kus igaüks kaitseb oma seisukohta
  example: Väitlus kestis kaks tundi.

õpetlane | noun | C1
  forms: õpetlane, õpetlase, õpetlast, õpetlasse, õpetlaste, õpetlasi
  sense: scholar | учёный | учений | savant, érudit | Gelehrter
  definition: inimene, kellel on oma alal väga suured teadmised
  example: Õpetlane uurib vanu raamatuid.

äpardus | noun | C1
  forms: äpardus, äparduse, äpardust, äpardusse, äparduste, äpardusi
  sense: mishap | неуда́ча, опло́шность | невдача | mésaventure | Missgeschick
  definition: väike õnnetus või ebaõnn
  example: Köögis juhtus väike äpardus.
`;
