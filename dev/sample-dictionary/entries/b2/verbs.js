export default `
edendama | verb | B2
  forms: edendama, edendada, edendan, edendatud
  sense: promote, advance | продвига́ть | просувати | promouvoir | fördern
  definition: aitama millelgi areneda
  government: mida
  example: Linn edendab sporti.

eeldama | verb | B2
  forms: eeldama, eeldada, eeldan, eeldatud
  sense: assume, presuppose | предполага́ть | припускати | supposer | voraussetzen
  definition: arvama, et miski on nii, ilma seda kontrollimata
  government: mida
  example: Ma eeldan, et sa tead seda.

ennetama | verb | B2
  forms: ennetama, ennetada, ennetan, ennetatud
  sense: prevent | предотвраща́ть | запобігати | prévenir | vorbeugen
  definition: tegutsema nii, et halba ei juhtuks
  government: mida
  example: Seda haigust saab ennetada.

hõlmama | verb | B2
  forms: hõlmama, hõlmata, hõlman, hõlmatud
  sense: cover, encompass | охва́тывать | охоплювати | englober | umfassen
  definition: endas sisaldama
  government: mida
  example: Leping hõlmab kõiki teenuseid.

kajastama | verb | B2
  forms: kajastama, kajastada, kajastan, kajastatud
  sense: reflect, report | отража́ть, освеща́ть | висвітлювати | refléter | widerspiegeln
  definition: sündmusest meedias teada andma
  government: mida
  example: Ajaleht kajastas kontserti.

kohanema | verb | B2
  forms: kohanema, kohaneda, kohanen, kohanetud
  sense: adapt, adjust | приспоса́бливаться | пристосовуватися | s'adapter | sich anpassen
  definition: uute oludega harjuma
  government: millega
  example: Laps kohanes uue kooliga kiiresti. | Ребёнок быстро привык к новой школе.

leevendama | verb | B2
  forms: leevendama, leevendada, leevendan, leevendatud
  sense: relieve, alleviate | облегча́ть | полегшувати | soulager | lindern
  definition: valu või muret väiksemaks tegema
  government: mida
  example: See ravim leevendab valu.

põhinema | verb | B2
  forms: põhinema, põhineda, põhinen, põhinetud
  sense: be based | осно́вываться | ґрунтуватися | reposer | beruhen
  definition: millelegi toetuma
  government: millel
  example: Film põhineb raamatul. | Фильм основан на книге.

rakendama | verb | B2
  forms: rakendama, rakendada, rakendan, rakendatud
  sense: apply, implement | применя́ть | застосовувати | appliquer | anwenden
  definition: midagi tegelikult kasutusele võtma
  government: mida
  example: Uut reeglit rakendatakse kohe.

rõhutama | verb | B2
  forms: rõhutama, rõhutada, rõhutan, rõhutatud
  sense: emphasise, stress | подчёркивать | наголошувати | souligner | betonen
  definition: näitama, et miski on eriti tähtis
  government: mida
  example: Arst rõhutas, et ma pean puhkama.

soodustama | verb | B2
  forms: soodustama, soodustada, soodustan, soodustatud
  sense: favour, facilitate | спосо́бствовать | сприяти | favoriser | begünstigen
  definition: millekski häid tingimusi looma
  government: mida
  example: Soe ilm soodustab lillede kasvamist.

tagama | verb | B2
  forms: tagama, tagada, tagan, tagatud
  sense: guarantee, ensure | обеспе́чивать | забезпечувати | garantir | gewährleisten
  definition: hoolitsema, et miski kindlasti oleks
  government: mida, kellele
  example: Seadus tagab lapsele hariduse.

tõlgendama | verb | B2
  forms: tõlgendama, tõlgendada, tõlgendan, tõlgendatud
  sense: interpret | толкова́ть | тлумачити | interpréter | auslegen
  definition: millelegi oma tähendust andma
  government: mida
  example: Kuidas sa seda lauset tõlgendad?

täpsustama | verb | B2
  forms: täpsustama, täpsustada, täpsustan, täpsustatud
  sense: specify, clarify | уточня́ть | уточнювати | préciser | präzisieren
  definition: midagi täpsemalt ütlema
  government: mida
  example: Palun täpsustage oma aadressi. | Пожалуйста, уточните свой адрес.
`;
