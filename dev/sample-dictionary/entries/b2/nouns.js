export default `
aru | noun | B2
  forms: aru, aru, aru, arru, arude, arusid
  sense: sense, reason | ум, ра́зум | розум | raison | Verstand
  definition: võime mõelda ja mõista
  example: Tal on selge aru. | У него ясный ум.

eeldus | noun | B2
  forms: eeldus, eelduse, eeldust, eeldusse, eelduste, eeldusi/eelduseid
  sense: prerequisite, assumption | предпосы́лка | передумова | condition préalable | Voraussetzung
  definition: see, mis peab enne olemas olema
  example: Hea tervis on selle töö eeldus.

hoiak | noun | B2
  forms: hoiak, hoiaku, hoiakut, -, hoiakute, hoiakuid
  sense: attitude, stance | пози́ция | ставлення | attitude | Haltung
  definition: see, kuidas inimene millessegi suhtub
  example: Tema hoiak on muutunud.

järeldus | noun | B2
  forms: järeldus, järelduse, järeldust, järeldusse, järelduste, järeldusi/järelduseid
  sense: conclusion | вы́вод | висновок | conclusion | Schlussfolgerung
  definition: mõte, milleni jõutakse faktide põhjal
  example: Sa tegid õige järelduse. | Ты сделал правильный вывод.

kaalutlus | noun | B2
  forms: kaalutlus, kaalutluse, kaalutlust, kaalutlusse, kaalutluste, kaalutlusi/kaalutluseid
  sense: consideration | соображе́ние | міркування | considération | Erwägung
  definition: põhjus, millele enne otsust mõeldakse
  example: Hind oli tähtis kaalutlus.

nõudlus | noun | B2
  forms: nõudlus, nõudluse, nõudlust, nõudlusse, nõudluste, nõudlusi/nõudluseid
  sense: demand | спрос | попит | demande | Nachfrage
  definition: ostjate soov mingit kaupa osta
  example: Nõudlus korterite järele kasvab.

pärand | noun | B2
  forms: pärand, pärandi, pärandit, -, pärandite, pärandeid
  sense: heritage, inheritance | насле́дие, насле́дство | спадщина | héritage | Erbe
  definition: see, mis on saadud varem elanud inimestelt
  example: Vanad laulud on meie pärand.

säte | noun | B2
  forms: säte, sätte, sätet, -, sätete, sätteid
  sense: provision, clause | положе́ние | положення | disposition | Bestimmung
  definition: üks reegel seaduses või lepingus
  example: See säte enam ei kehti.

süvenemine | noun | B2
  forms: süvenemine, süvenemise, süvenemist, süvenemisse, süvenemiste, süvenemisi
  sense: immersion | углубле́ние | заглиблення | approfondissement | Vertiefung
  definition: millegagi väga tähelepanelikult tegelemine
  example: See töö vajab süvenemist.

takistus | noun | B2
  forms: takistus, takistuse, takistust, takistusse, takistuste, takistusi/takistuseid
  sense: obstacle | препя́тствие | перешкода | obstacle | Hindernis
  definition: see, mis ei lase edasi minna
  picture: 🚧
  example: Keel ei ole enam takistus. | Язык больше не препятствие.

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
  forms: usaldus, usalduse, usaldust, usaldusse, usalduste, usaldusi/usalduseid
  sense: trust, confidence | дове́рие | довіра | confiance | Vertrauen
  definition: kindel tunne, et keegi ei peta
  example: Aitäh usalduse eest! | Спасибо за доверие!

vastuolu | noun | B2
  forms: vastuolu, vastuolu, vastuolu, vastuollu, vastuolude, vastuolusid
  sense: contradiction, conflict | противоре́чие | суперечність | contradiction | Widerspruch
  definition: olukord, kus kaks asja ei sobi kokku
  example: Sinu sõnades on vastuolu.

viis 3 | noun | B2
  forms: viis, viisi, viisi, viisi, viiside, viise/viisisid
  sense: tune, melody | мело́дия | мелодія | air, mélodie | Melodie
  definition: helid, mille järgi laulu lauldakse
  example: Sellel laulul on ilus viis. | У этой песни красивая мелодия.

väljakutse | noun | B2
  forms: väljakutse, väljakutse, väljakutset, -, väljakutsete, väljakutseid
  sense: challenge | вы́зов | виклик | défi | Herausforderung
  definition: raske ülesanne, mis paneb võimed proovile
  example: Uus töö on suur väljakutse. | Новая работа — большой вызов.

ülevaade | noun | B2
  forms: ülevaade, ülevaate, ülevaadet, -, ülevaadete, ülevaateid
  sense: overview | обзо́р | огляд | aperçu | Überblick
  definition: lühike kirjeldus kõige tähtsamast
  example: Raamat annab teemast hea ülevaate.
`;
