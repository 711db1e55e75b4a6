/**
 * Lemmas whose dictionary equivalents are replaced. A country is often
 * translated only into English. The other words have a misleading first
 * equivalent: "lie", whose past would be "lay", or "Estland" for the language.
 */
export const BUILT_IN_WORDS = {
  Eesti: 'Estonia | Эстония | Естонія | Estonie | Estland',
  Euroopa: 'Europe | Европа | Європа | Europe | Europa',
  Inglismaa: 'England | Англия | Англія | Angleterre | England',
  Leedu: 'Lithuania | Литва | Литва | Lituanie | Litauen',
  Läti: 'Latvia | Латвия | Латвія | Lettonie | Lettland',
  Prantsusmaa: 'France | Франция | Франція | France | Frankreich',
  Rootsi: 'Sweden | Швеция | Швеція | Suède | Schweden',
  Saksamaa: 'Germany | Германия | Німеччина | Allemagne | Deutschland',
  Soome: 'Finland | Финляндия | Фінляндія | Finlande | Finnland',
  Ukraina: 'Ukraine | Украина | Україна | Ukraine | Ukraine',
  Venemaa: 'Russia | Россия | Росія | Russie | Russland',
  'eesti keel':
    'Estonian | эстонский язык | естонська мова | estonien | Estnisch',
  'kokku saama':
    'meet | встречаться, встретиться | зустрічатися | se rencontrer | sich treffen',
  'nõus olema':
    "agree | соглашаться, согласиться | погоджуватися, погодитися | être d'accord | einverstanden sein",
  'pärit olema': 'come | быть родом | бути родом | venir | kommen',
  'vene keel': 'Russian | русский язык | російська мова | russe | Russisch',
  valetama: 'tell a lie | лгать, солгать | брехати, збрехати | mentir | lügen',
};

/** Case forms that are one adverb elsewhere, when they have no modifier. */
export const ADVERBIAL_FORMS = {
  hetkel: 'at the moment | сейчас | зараз | en ce moment | im Moment',
  hommikul: 'in the morning | утром | уранці | le matin | am Morgen',
  kevadel: 'in the spring | весной | навесні | au printemps | im Frühling',
  kodus: 'at home | дома | удома | à la maison | zu Hause',
  koju: 'home | домой | додому | à la maison | nach Hause',
  suvel: 'in the summer | летом | улітку | en été | im Sommer',
  sügisel: 'in the autumn | осенью | восени | en automne | im Herbst',
  talvel: 'in the winter | зимой | узимку | en hiver | im Winter',
  õhtul: 'in the evening | вечером | увечері | le soir | am Abend',
  öösel: 'at night | ночью | уночі | la nuit | in der Nacht',
};
