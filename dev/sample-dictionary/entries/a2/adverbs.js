export default `
ehk | adverb | A2
  sense: perhaps | мо́жет быть | можливо | peut-être | vielleicht
  definition: näitab, et miski on võimalik
  example: Ehk tuleb ta homme.

eks | adverb | A2
  sense: right | не так ли | чи не так | n'est-ce pas | nicht wahr
  definition: sõna, millega oodatakse nõusolekut
  example: Sa tuled ka, eks?

enam | adverb | A2
  sense: any more | бо́льше | більше | plus | mehr
  definition: näitab eitusega, et miski on lõppenud
  example: Ta ei ela enam siin. | Он здесь больше не живёт.

eriti | adverb | A2
  sense: especially | осо́бенно | особливо | surtout | besonders
  definition: rohkem kui tavaliselt
  example: Täna on eriti külm.

halvasti | adverb | A2
  sense: badly | пло́хо | погано | mal | schlecht
  definition: mitte hästi
  example: Ma magasin halvasti. | Я плохо спал.

hiljem | adverb | A2
  sense: later | по́зже | пізніше | plus tard | später
  definition: pärast seda aega
  example: Ma helistan hiljem. | Я позвоню позже.

ikkagi | adverb | A2
  sense: nevertheless | всё-таки | все-таки | quand même | trotzdem
  definition: kõigest hoolimata
  example: Ta oli haige, aga tuli ikkagi.

kaugel | adverb | A2
  sense: far | далеко́ | далеко | loin | weit
  definition: pika maa taga
  example: Kool ei ole kaugel. | Школа недалеко.

kunagi | adverb | A2
  sense: ever, once | когда́-то | колись | un jour, jamais | jemals, einst
  definition: mingil ajal
  example: Ma ei ole kunagi Soomes käinud. | Я никогда не был в Финляндии.

lähedal | adverb, postposition | A2
  sense: near, nearby | бли́зко | близько | près | nahe
  definition: väikese maa taga
  example: Me elame mere lähedal. | Мы живём недалеко от моря.

maha | adverb | A2
  sense: down, off | вниз, на зе́млю | додолу | par terre | nieder, ab
  definition: maa või põranda peale
  example: Pane kott maha.

milleks | adverb | A2
  sense: what for | заче́м | навіщо | pour quoi faire | wozu
  definition: küsib eesmärgi kohta
  example: Milleks sul seda vaja on? | Зачем тебе это нужно?

otse | adverb | A2
  sense: straight | пря́мо | прямо | tout droit | geradeaus
  definition: ilma pööramata
  example: Ma lähen otse koju.

peaaegu | adverb | A2
  sense: almost | почти́ | майже | presque | fast
  definition: nii, et väga vähe on puudu
  example: Supp on peaaegu valmis.

samuti | adverb | A2
  sense: likewise, also | та́кже | також | également | ebenfalls
  definition: samal viisil
  example: Mu vend on samuti arst.

siiski | adverb | A2
  sense: however, still | всё же | все ж | cependant | dennoch
  definition: sellest hoolimata
  example: Ta tuli siiski.

täpselt | adverb | A2
  sense: exactly | то́чно | точно | exactement | genau
  definition: nii, et ei ole rohkem ega vähem
  example: Kell on täpselt kaks. | Сейчас ровно два.

umbes | adverb | A2
  sense: about, approximately | приме́рно | приблизно | environ | ungefähr
  definition: mitte päris täpselt
  example: See maksab umbes kümme eurot.

vara | adverb | A2
  sense: early | ра́но | рано | tôt | früh
  definition: enne tavalist aega
  example: Veel on liiga vara. | Ещё слишком рано.

varem | adverb | A2
  sense: earlier | ра́ньше | раніше | plus tôt | früher
  definition: enne seda aega
  example: Varem elasin ma Tartus. | Раньше я жил в Тарту.

öösel | adverb | A2
  sense: at night | но́чью | вночі | la nuit | nachts
  definition: öö ajal
  example: Öösel sadas lund. | Ночью шёл снег.
`;
