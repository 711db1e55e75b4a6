export default `
edendama | verb | B2
  forms: edendama, edendada, edendan, edendatud
  sense: promote, advance | продвига́ть | просувати | promouvoir | fördern
  definition: aitama millelgi areneda
  government: mida
  example: Linn edendab sporti.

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

hüvitama | verb | B2
  forms: hüvitama, hüvitada, hüvitan, hüvitatud
  sense: compensate, reimburse | возмеща́ть | відшкодовувати | rembourser | erstatten
  definition: kahju või kulu kinni maksma
  government: mida, kellele
  example: Kool hüvitab pileti hinna.

kajastama | verb | B2
  forms: kajastama, kajastada, kajastan, kajastatud
  sense: reflect, report | отража́ть, освеща́ть | висвітлювати | refléter | widerspiegeln
  definition: sündmusest meedias teada andma
  government: mida
  example: Ajaleht kajastas kontserti.

leevendama | verb | B2
  forms: leevendama, leevendada, leevendan, leevendatud
  sense: relieve, alleviate | облегча́ть | полегшувати | soulager | lindern
  definition: valu või muret väiksemaks tegema
  government: mida
  example: See ravim leevendab valu.

pühenduma | verb | B2
  forms: pühenduma, pühenduda, pühendun, pühendutud
  sense: devote oneself | посвяща́ть себя́ | присвячувати себе | se consacrer | sich widmen
  definition: oma aega ja jõudu ühele asjale andma
  government: kellele, millele
  example: Ta pühendus muusikale. | Она посвятила себя музыке.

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
  example: Uus seadus soodustab äri.

tagama | verb | B2
  forms: tagama, tagada, tagan, tagatud
  sense: guarantee, ensure | обеспе́чивать | забезпечувати | garantir | gewährleisten
  definition: hoolitsema, et miski kindlasti oleks
  government: mida, kellele
  example: Seadus tagab lapsele hariduse.

taluma | verb | B2
  forms: taluma, taluda, talun, talutud
  sense: tolerate, bear | выноси́ть, терпе́ть | витримувати | supporter | ertragen
  definition: millelegi raskele vastu pidama
  government: mida
  example: See lill ei talu külma.

tõlgendama | verb | B2
  forms: tõlgendama, tõlgendada, tõlgendan, tõlgendatud
  sense: interpret | толкова́ть | тлумачити | interpréter | auslegen
  definition: millelegi oma tähendust andma
  government: mida
  example: Kuidas sa seda lauset tõlgendad?

veenma | verb | B2
  forms: veenma, veenda, veenan, veendud
  sense: convince, persuade | убежда́ть | переконувати | convaincre | überzeugen
  definition: põhjendustega kedagi nõustuma panema
  government: keda, mida tegema
  example: Sõber veenis mind kaasa tulema. | Друг убедил меня пойти с ним.
`;
