export default `
asuma | verb | A2
  forms: asuma, asuda, asun, asutud
  sense: be located | находи́ться | знаходитися | se trouver | sich befinden
  definition: mingis kohas olema
  government: kus
  example: Kool asub pargi kõrval. | Школа находится рядом с парком.

hoidma | verb | A2
  forms: hoidma, hoida, hoian, hoitud
  sense: hold, keep | держа́ть, бере́чь | тримати, берегти | tenir, garder | halten
  definition: midagi käes või alles pidama
  government: mida
  example: Hoia mu kotti! | Подержи мою сумку!

juhtuma | verb | A2
  forms: juhtuma, juhtuda, juhtun, juhtutud
  sense: happen | случа́ться | траплятися | arriver, se passer | passieren
  definition: ootamatult toimuma
  government: kellega
  example: Mis sinuga juhtus? | Что с тобой случилось?

jätma | verb | A2
  forms: jätma, jätta, jätan, jäetud
  sense: leave | оставля́ть | залишати | laisser | lassen
  definition: midagi mitte kaasa võtma
  government: mida, kuhu
  example: Ma jätsin koti koju. | Я оставил сумку дома.

kasutama | verb | A2
  forms: kasutama, kasutada, kasutan, kasutatud
  sense: use | испо́льзовать | використовувати | utiliser | benutzen
  definition: millegi abil midagi tegema
  government: mida
  example: Kas ma võin su telefoni kasutada? | Можно воспользоваться твоим телефоном?

kasvama | verb | A2
  forms: kasvama, kasvada, kasvan, kasvatud
  sense: grow | расти́ | рости | grandir, pousser | wachsen
  definition: suuremaks saama
  picture: 🌱
  example: Lapsed kasvavad kiiresti. | Дети быстро растут.

keelama | verb | A2
  forms: keelama, keelata, keelan, keelatud
  sense: forbid, prohibit | запреща́ть | забороняти | interdire | verbieten
  definition: ütlema, et midagi ei tohi teha
  government: kellel, mida teha
  example: Arst keelas tal joosta. | Врач запретил ему бегать.

kestma | verb | A2
  forms: kestma, kesta, kestan, kestetud
  sense: last | дли́ться | тривати | durer | dauern
  definition: mingi aja jooksul toimuma
  example: Film kestab kaks tundi. | Фильм длится два часа.

kolima | verb | A2
  forms: kolima, kolida, kolin, kolitud
  sense: move, relocate | переезжа́ть | переїжджати | déménager | umziehen
  definition: uude kohta elama minema
  government: kuhu
  example: Me kolime uude korterisse. | Мы переезжаем в новую квартиру.

laskma | verb | A2
  forms: laskma, lasta, lasen, lastud
  irregular: IndIpfSg1 lasksin/lasin, IndIpfSg3 laskis/lasi
  sense: let, allow | позволя́ть, пуска́ть | дозволяти, пускати | laisser | lassen
  definition: lubama kellelgi midagi teha
  government: kellel, mida teha
  example: Lase koer tuppa! | Впусти собаку в комнату!

lööma | verb | A2
  forms: lööma, lüüa, löön, löödud
  irregular: IndIpfSg1 lõin, IndPrIps lüüakse
  sense: hit, strike | бить, ударя́ть | бити, ударяти | frapper | schlagen
  definition: käe, jala või asjaga hoopi andma
  example: Süda lööb kiiresti. | Сердце бьётся быстро.

muutuma | verb | A2
  forms: muutuma, muutuda, muutun, muututud
  sense: change | меня́ться | змінюватися | changer | sich ändern
  definition: teistsuguseks saama
  government: milliseks
  example: Ilm muutub kiiresti.

mäletama | verb | A2
  forms: mäletama, mäletada, mäletan, mäletatud
  sense: remember | по́мнить | памʼятати | se souvenir | sich erinnern
  definition: meeles hoidma
  government: keda, mida
  example: Kas sa mäletad mind? | Ты меня помнишь?

otsustama | verb | A2
  forms: otsustama, otsustada, otsustan, otsustatud
  sense: decide | реша́ть | вирішувати | décider | entscheiden
  definition: valima, mida teha
  government: mida teha
  example: Me otsustasime koju jääda. | Мы решили остаться дома.

paistma | verb | A2
  forms: paistma, paista, paistan, paistetud
  sense: shine | свети́ть | світити | briller | scheinen
  definition: valgust andma
  example: Täna paistab päike. | Сегодня светит солнце.
  sense: seem | каза́ться | здаватися | sembler | wirken
  definition: mingit muljet jätma
  example: Paistab, et hakkab sadama. | Кажется, начинается дождь.

teenima | verb | A2
  forms: teenima, teenida, teenin, teenitud
  sense: earn, serve | зараба́тывать, служи́ть | заробляти, служити | gagner, servir | verdienen, dienen
  definition: töö eest raha saama
  government: mida
  example: Ta teenib hästi. | Он хорошо зарабатывает.

tellima | verb | A2
  forms: tellima, tellida, tellin, tellitud
  sense: order | зака́зывать | замовляти | commander | bestellen
  definition: paluma, et midagi raha eest toodaks
  government: mida
  example: Ma tellisin supi ja kohvi. | Я заказал суп и кофе.

tõusma | verb | A2
  forms: tõusma, tõusta, tõusen, tõustud
  sense: rise | поднима́ться | підніматися | monter, se lever | steigen
  definition: kõrgemale liikuma või suuremaks muutuma
  example: Hinnad tõusevad. | Цены растут.
  sense: get up | встава́ть | вставати | se lever | aufstehen
  definition: voodist või toolilt püsti tulema
  example: Ma tõusen kell seitse. | Я встаю в семь часов.

tähendama | verb | A2
  forms: tähendama, tähendada, tähendan, tähendatud
  sense: mean | зна́чить | означати | signifier | bedeuten
  definition: mingit mõtet kandma
  government: mida
  example: Mida see sõna tähendab? | Что значит это слово?

unustama | verb | A2
  forms: unustama, unustada, unustan, unustatud
  sense: forget | забыва́ть | забувати | oublier | vergessen
  definition: enam mitte mäletama
  government: mida
  example: Ma unustasin võtme koju. | Я забыл ключ дома.

uskuma | verb | A2
  forms: uskuma, uskuda, usun, usutud
  sense: believe | ве́рить | вірити | croire | glauben
  definition: arvama, et miski on tõsi
  government: keda, mida
  example: Ma usun sind. | Я тебе верю.

vajama | verb | A2
  forms: vajama, vajada, vajan, vajatud
  sense: need | нужда́ться | потребувати | avoir besoin | brauchen
  definition: millestki puudust tundma
  government: keda, mida
  example: Ma vajan sinu abi. | Мне нужна твоя помощь.

valima | verb | A2
  forms: valima, valida, valin, valitud
  sense: choose | выбира́ть | вибирати | choisir | wählen
  definition: mitme seast ühte võtma
  government: mida
  example: Vali üks raamat. | Выбери одну книгу.

valutama | verb | A2
  forms: valutama, valutada, valutan, valutatud
  sense: ache, hurt | боле́ть | боліти | faire mal | wehtun
  definition: valus olema
  example: Mu pea valutab. | У меня болит голова.
`;
