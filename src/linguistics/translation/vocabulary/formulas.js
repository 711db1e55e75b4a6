// Courtesies by their spelling. The dictionary lacks many, or has them only in
// English, and word by word "tere hommikust" is "hello from the morning".

/** These may have a complement: "tere tulemast Eestisse" (welcome to Estonia). */
export const GREETINGS = {
  'head aega':
    'goodbye | до свидания | до побачення | au revoir | auf Wiedersehen',
  'head isu':
    'enjoy your meal | приятного аппетита | смачного | bon appétit | guten Appetit',
  'head nädalavahetust':
    'have a nice weekend | хороших выходных | гарних вихідних | bon week-end | schönes Wochenende',
  'head päeva':
    'have a nice day | хорошего дня | гарного дня | bonne journée | schönen Tag',
  'head reisi':
    'have a good trip | счастливого пути | щасливої дороги | bon voyage | gute Reise',
  'head uut aastat':
    'happy New Year | с Новым годом | з Новим роком | bonne année | frohes neues Jahr',
  'head õhtut':
    'have a nice evening | хорошего вечера | гарного вечора | bonne soirée | schönen Abend',
  'head ööd':
    'good night | спокойной ночи | на добраніч | bonne nuit | gute Nacht',
  'häid jõule':
    'merry Christmas | с Рождеством | з Різдвом | joyeux Noël | frohe Weihnachten',
  'häid pühi':
    'happy holidays | с праздником | зі святом | bonnes fêtes | frohe Feiertage',
  'kõike head':
    'all the best | всего доброго | усього найкращого | bonne continuation | alles Gute',
  lugupidamisega:
    'yours sincerely | с уважением | з повагою | cordialement | mit freundlichen Grüßen',
  'meeldiv tutvuda':
    'nice to meet you | приятно познакомиться | приємно познайомитися | enchanté | sehr erfreut',
  'palju õnne':
    'congratulations | поздравляю | вітаю | félicitations | herzlichen Glückwunsch',
  'palju õnne sünnipäevaks':
    'happy birthday | с днём рождения | з днем народження | joyeux anniversaire | alles Gute zum Geburtstag',
  'palun vabandust':
    'I am sorry | прошу прощения | перепрошую | pardon | Entschuldigung',
  'suur tänu':
    'thank you very much | большое спасибо | щиро дякую | merci beaucoup | vielen Dank',
  'tere hommikust':
    'good morning | доброе утро | доброго ранку | bonjour | guten Morgen',
  'tere päevast':
    'good afternoon | добрый день | добрий день | bonjour | guten Tag',
  'tere tulemast':
    'welcome | добро пожаловать | ласкаво просимо | bienvenue | willkommen',
  'tere õhtust':
    'good evening | добрый вечер | добрий вечір | bonsoir | guten Abend',
  tere: 'hello | здравствуйте | вітаю | bonjour | hallo',
  aitäh: 'thank you | спасибо | дякую | merci | danke',
};

/** These are formulas only on their own: "mul on kiire auto" is "I have a fast car". */
export const FIXED_CLAUSES = {
  'kui vana sa oled':
    'how old are you | сколько тебе лет | скільки тобі років | quel âge as-tu | wie alt bist du',
  'kuidas läheb':
    "how are you | как дела | як справи | comment ça va | wie geht's",
  'mis kell on':
    'what time is it | который час | котра година | quelle heure est-il | wie spät ist es',
  'mis su nimi on':
    "what is your name | как тебя зовут | як тебе звати | comment t'appelles-tu | wie heißt du",
  'mis teie nimi on':
    'what is your name | как вас зовут | як вас звати | comment vous appelez-vous | wie heißen Sie',
  'mul on kahju':
    'I am sorry | мне жаль | мені шкода | je suis désolé | es tut mir leid',
  'mul on kiire':
    'I am in a hurry | я спешу | я поспішаю | je suis pressé | ich habe es eilig',
  'olge hea':
    "please | будьте добры | будь ласка | s'il vous plaît | seien Sie so gut",
  'pole tänu väärt':
    'you are welcome | не за что | нема за що | de rien | keine Ursache',
  'pole viga': 'it is all right | ничего | нічого | ça va | schon gut',
  'sul on õigus':
    'you are right | ты прав | ти маєш рацію | tu as raison | du hast recht',
  vabandust: 'excuse me | извините | вибачте | excusez-moi | Entschuldigung',
};

/** Another wording -> its key in the tables above. */
export const FORMULA_VARIANTS = {
  'ilusat nädalavahetust': 'head nädalavahetust',
  'ilusat päeva': 'head päeva',
  'ilusat õhtut': 'head õhtut',
  'kena päeva': 'head päeva',
  'kuidas sul läheb': 'kuidas läheb',
  'kuidas teil läheb': 'kuidas läheb',
  'mis sinu nimi on': 'mis su nimi on',
  nägemist: 'head aega',
  'suur aitäh': 'suur tänu',
  'tänan väga': 'suur tänu',
  vabandage: 'vabandust',
  'võta heaks': 'pole tänu väärt',
  'võtke heaks': 'pole tänu väärt',
};
