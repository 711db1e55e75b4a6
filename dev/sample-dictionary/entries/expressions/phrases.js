export default `
head aega | interjection
  sense: goodbye | до свида́ния | до побачення | au revoir | auf Wiedersehen
  definition: viisakas soov lahkumisel
  example: Aitäh ja head aega! | Спасибо и до свидания!

head ööd | interjection
  sense: good night | споко́йной но́чи | на добраніч | bonne nuit | gute Nacht
  definition: soov enne magama minekut
  example: Head ööd, lapsed! | Спокойной ночи, дети!

kogu aeg | adverb
  sense: all the time | всё вре́мя | весь час | tout le temps | die ganze Zeit
  definition: ilma vaheta
  example: Ta räägib kogu aeg. | Он всё время говорит.

nagu kass ja koer | adverb
  type: f
  sense: like cat and dog | как ко́шка с соба́кой | як кіт із собакою | comme chien et chat | wie Hund und Katze
  definition: alati omavahel tülis
  example: Nad elavad nagu kass ja koer. | Они живут как кошка с собакой.

nelja silma all | adverb
  type: f
  sense: in private | с гла́зу на глаз | віч-на-віч | en tête à tête | unter vier Augen
  definition: kahekesi, ilma teiste kuulmata
  example: Räägime nelja silma all. | Поговорим с глазу на глаз.

tere hommikust | interjection
  sense: good morning | до́брое у́тро | доброго ранку | bonjour | guten Morgen
  definition: tervitus päeva alguses
  example: Tere hommikust, õpetaja! | Доброе утро, учитель!

tere tulemast | interjection
  sense: welcome | добро́ пожа́ловать | ласкаво просимо | bienvenue | willkommen
  definition: tervitus saabujale
  example: Tere tulemast Eestisse! | Добро пожаловать в Эстонию!
`;
