export default `
asuma | verb | A2
  forms: asuma, asuda, asun, asutud
  sense: be located | находи́ться | знаходитися | se trouver | sich befinden
  definition: mingis kohas olema
  government: kus
  example: Kool asub pargi kõrval. | Школа находится рядом с парком.

keelama | verb | A2
  forms: keelama, keelata, keelan, keelatud
  sense: forbid, prohibit | запреща́ть | забороняти | interdire | verbieten
  definition: ütlema, et midagi ei tohi teha
  government: kellel, mida teha
  example: Arst keelas tal joosta. | Врач запретил ему бегать.

kolima | verb | A2
  forms: kolima, kolida, kolin, kolitud
  sense: move, relocate | переезжа́ть | переїжджати | déménager | umziehen
  definition: uude kohta elama minema
  government: kuhu
  example: Me kolime uude korterisse. | Мы переезжаем в новую квартиру.

teenima | verb | A2
  forms: teenima, teenida, teenin, teenitud
  sense: earn, serve | зараба́тывать, служи́ть | заробляти, служити | gagner, servir | verdienen, dienen
  definition: töö eest raha saama
  government: mida
  example: Ta teenib hästi. | Он хорошо зарабатывает.

tõusma | verb | A2
  forms: tõusma, tõusta, tõusen, tõustud
  sense: rise | поднима́ться | підніматися | monter, se lever | steigen
  definition: kõrgemale liikuma või suuremaks muutuma
  example: Hinnad tõusevad. | Цены растут.
  sense: get up | встава́ть | вставати | se lever | aufstehen
  definition: voodist või toolilt püsti tulema
  example: Ma tõusen kell seitse. | Я встаю в семь часов.
`;
