export default `
esimene | ordinal | A1
  forms: esimene, esimese, esimest, esimesse, esimeste, esimesi
  sense: first | пе́рвый | перший | premier | erster
  definition: järjekorras kõige ees olev
  example: Täna on mu esimene päev koolis. | Сегодня мой первый день в школе.

kaheksa | numeral | A1
  forms: kaheksa, kaheksa, kaheksat, -, kaheksate, kaheksaid
  sense: eight | во́семь | вісім | huit | acht
  definition: arv 8
  example: Ma töötan kaheksa tundi päevas.

kaks | numeral | A1
  forms: kaks, kahe, kaht/kahte, kahte, kahtede, kahtesid
  sense: two | два | два | deux | zwei
  definition: arv 2
  example: Meil on kaks kassi. | У нас две кошки.

kakskümmend | numeral | A1
  forms: kakskümmend, kahekümne, kahtkümmend/kahtekümmend, -, kahekümnete, kahekümneid
  sense: twenty | два́дцать | двадцять | vingt | zwanzig
  definition: arv 20
  example: Bussis on kakskümmend inimest.

kolm | numeral | A1
  forms: kolm, kolme, kolme, kolme, kolmede, kolmi/kolmesid
  sense: three | три | три | trois | drei
  definition: arv 3
  example: Mul on kolm last. | У меня трое детей.

kolmas | ordinal | A1
  forms: kolmas, kolmanda, kolmandat/kolmat, -, kolmandate, kolmandaid
  sense: third | тре́тий | третій | troisième | dritter
  definition: järjekorras number 3
  example: See on juba kolmas kord.

kuus | numeral | A1
  forms: kuus, kuue, kuut/kuute, kuude, kuute, kuusi, kuusi
  sense: six | шесть | шість | six | sechs
  definition: arv 6
  example: Laps on kuus aastat vana. | Ребёнку шесть лет.

kümme | numeral | A1
  forms: kümme, kümne, kümmet, -, kümnete, kümneid
  sense: ten | де́сять | десять | dix | zehn
  definition: arv 10
  example: Raamat maksab kümme eurot.

neli | numeral | A1
  forms: neli, nelja, nelja, nelja, neljade, nelju/neljasid
  sense: four | четы́ре | чотири | quatre | vier
  definition: arv 4
  example: Toas on neli tooli.

pool 1 | numeral, noun | A1
  forms: pool, poole, poolt, poolde, poolte, pooli
  sense: half | полови́на | половина | moitié, demi | Hälfte, halb
  definition: üks kahest võrdsest osast
  example: Kell on pool kaheksa. | Сейчас половина восьмого.

sada | numeral | A1
  forms: sada, saja, sada/sadat, -, sadade, sadu/sadasid, -
  sense: hundred | сто | сто | cent | hundert
  definition: arv 100
  example: See maja on sada aastat vana.

seitse | numeral | A1
  forms: seitse, seitsme, seitset, -, seitsmete, seitsmeid
  sense: seven | семь | сім | sept | sieben
  definition: arv 7
  example: Ma ärkan kell seitse.

teine | ordinal, pronoun | A1
  forms: teine, teise, teist, teise, teiste, teisi
  sense: second, other | второ́й, друго́й | другий, інший | deuxième, autre | zweiter, anderer
  definition: esimesele järgnev või mitte see sama
  example: Ta elab teises linnas. | Он живёт в другом городе.

tuhat | numeral | A1
  forms: tuhat, tuhande, tuhat/tuhandet, -, tuhandete, tuhandeid
  sense: thousand | ты́сяча | тисяча | mille | tausend
  definition: arv 1000
  example: Arvuti maksab tuhat eurot.

viis 1 | numeral | A1
  forms: viis, viie, viit/viite, viide, viite, viisi, viisi
  sense: five | пять | пʼять | cinq | fünf
  definition: arv 5
  example: Kell on viis. | Сейчас пять часов.

üheksa | numeral | A1
  forms: üheksa, üheksa, üheksat, -, üheksate, üheksaid
  sense: nine | де́вять | девʼять | neuf | neun
  definition: arv 9
  example: Mu poeg on üheksa aastat vana.

üks | numeral | A1
  forms: üks, ühe, üht/ühte, ühte, ühtede, ühtesid
  sense: one | оди́н | один | un | eins
  definition: arv 1
  example: Mul on üks vend. | У меня один брат.
`;
