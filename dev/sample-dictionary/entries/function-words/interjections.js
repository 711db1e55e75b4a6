export default `
aitäh | interjection | A1
  sense: thank you, thanks | спаси́бо | дякую | merci | danke
  definition: öeldakse, kui kedagi tänatakse
  picture: 🙏
  example: Suur aitäh! | Большое спасибо!

nägemist | interjection | A1
  sense: goodbye | до свида́ния | до побачення | au revoir | auf Wiedersehen
  definition: öeldakse, kui minnakse ära
  example: Aitäh ja nägemist! | Спасибо и до свидания!

palun | interjection
  sense: please | пожа́луйста | будь ласка | s'il vous plaît | bitte
  definition: öeldakse, kui midagi soovitakse või antakse
  example: Üks kohv, palun. | Один кофе, пожалуйста.

tere | interjection | A1
  sense: hello | здра́вствуйте, приве́т | добрий день, привіт | bonjour, salut | hallo
  definition: öeldakse, kui kellegagi kohtutakse
  picture: 👋
  example: Tere hommikust! | Доброе утро!

tšau | interjection
  sense: hi, bye | приве́т, пока́ | привіт, бувай | salut | tschüss
  definition: öeldakse sõbrale tulles või minnes
  register: kõnek
  example: Tšau, kuidas läheb? | Привет, как дела?

vabandust | interjection | A1
  sense: sorry, excuse me | извини́те | вибачте | pardon | Entschuldigung
  definition: öeldakse, kui palutakse andeks
  example: Vabandust, ma ei saa aru. | Извините, я не понимаю.
`;
