export default `
hüvitis | noun | B2
  forms: hüvitis, hüvitise, hüvitist, hüvitisse, hüvitiste, hüvitisi
  sense: compensation | компенса́ция | відшкодування | indemnité | Entschädigung
  definition: raha, mida makstakse kahju või kulu katteks
  example: Ta sai haiguse ajal hüvitist.

kaalutlus | noun | B2
  forms: kaalutlus, kaalutluse, kaalutlust, kaalutlusse, kaalutluste, kaalutlusi
  sense: consideration | соображе́ние | міркування | considération | Erwägung
  definition: põhjus, millele enne otsust mõeldakse
  example: Hind oli tähtis kaalutlus.

kaebus | noun | B2
  forms: kaebus, kaebuse, kaebust, kaebusse, kaebuste, kaebusi/kaebuseid
  sense: complaint | жа́лоба | скарга | plainte | Beschwerde
  definition: teade selle kohta, et millegagi ei olda rahul
  example: Naaber kirjutas politseile kaebuse. | Сосед написал жалобу в полицию.

nõudlus | noun | B2
  forms: nõudlus, nõudluse, nõudlust, nõudlusse, nõudluste, nõudlusi/nõudluseid
  sense: demand | спрос | попит | demande | Nachfrage
  definition: ostjate soov mingit kaupa osta
  example: Nõudlus korterite järele kasvab.

ohutus | noun | B2
  forms: ohutus, ohutuse, ohutust, ohutusse, ohutuste, ohutusi
  sense: safety | безопа́сность | безпека | sécurité | Sicherheit
  definition: olukord, kus midagi halba ei saa juhtuda
  picture: 🦺
  example: Laste ohutus on väga tähtis.

panus | noun | B2
  forms: panus, panuse, panust, -, panuste, panuseid
  sense: contribution | вклад | внесок | contribution | Beitrag
  definition: see, mida keegi ühise asja heaks teeb
  example: Aitäh sinu panuse eest!

pettumus | noun | B2
  forms: pettumus, pettumuse, pettumust, pettumusse, pettumuste, pettumusi
  sense: disappointment | разочарова́ние | розчарування | déception | Enttäuschung
  definition: kurb tunne, kui lootus ei täitu
  example: See film oli suur pettumus. | Этот фильм стал большим разочарованием.

pädevus | noun | B2
  forms: pädevus, pädevuse, pädevust, pädevusse, pädevuste, pädevusi
  sense: competence | компете́нтность | компетентність | compétence | Kompetenz
  definition: teadmised ja oskused, mida mingi töö nõuab
  example: Me usaldame arsti pädevust.

pärand | noun | B2
  forms: pärand, pärandi, pärandit, -, pärandite, pärandeid
  sense: heritage, inheritance | насле́дие, насле́дство | спадщина | héritage | Erbe
  definition: see, mis on saadud varem elanud inimestelt
  example: Vanad laulud on meie pärand.

sallivus | noun | B2
  forms: sallivus, sallivuse, sallivust, sallivusse, sallivuste, sallivusi
  sense: tolerance | терпи́мость | терпимість | tolérance | Toleranz
  definition: valmisolek lasta teistel olla teistsugused
  example: Kool õpetab lastele sallivust.

säte | noun | B2
  forms: säte, sätte, sätet, -, sätete, sätteid
  sense: provision, clause | положе́ние | положення | disposition | Bestimmung
  definition: üks reegel seaduses või lepingus
  example: See säte enam ei kehti.

tõrge | noun | B2
  forms: tõrge, tõrke, tõrget, -, tõrgete, tõrkeid
  sense: malfunction, glitch | сбой | збій | panne | Störung
  definition: viga, mille tõttu seade ei tööta
  example: Arvutil oli tõrge.

tüvi | noun | B2
  forms: tüvi, tüve, tüve, tüvve, tüvede, tüvesid
  sense: trunk | ствол | стовбур | tronc | Stamm
  definition: puu jäme osa, millest kasvavad oksad
  picture: 🪵
  example: Selle puu tüvi on valge. | У этого дерева белый ствол.
  sense: stem | осно́ва | основа | radical | Wortstamm
  definition: sõna osa, millele lisatakse lõpud
  example: Mis on selle sõna tüvi? | Какая у этого слова основа?

usaldus | noun | B2
  forms: usaldus, usalduse, usaldust, usaldusse, usalduste, usaldusi
  sense: trust, confidence | дове́рие | довіра | confiance | Vertrauen
  definition: kindel tunne, et keegi ei peta
  example: Aitäh usalduse eest! | Спасибо за доверие!

uudishimu | noun | B2
  forms: uudishimu, uudishimu, uudishimu, -, -, -
  irregular: PlN -
  sense: curiosity | любопы́тство | цікавість | curiosité | Neugier
  definition: suur soov kõike teada saada
  example: Ma küsisin seda uudishimust. | Я спросил это из любопытства.

vastuolu | noun | B2
  forms: vastuolu, vastuolu, vastuolu, vastuollu, vastuolude, vastuolusid
  sense: contradiction, conflict | противоре́чие | суперечність | contradiction | Widerspruch
  definition: olukord, kus kaks asja ei sobi kokku
  example: Sinu sõnades on vastuolu.
`;
