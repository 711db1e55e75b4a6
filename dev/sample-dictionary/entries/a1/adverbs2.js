export default `
miks | adverb | A1
  sense: why | почему́ | чому | pourquoi | warum
  definition: küsib põhjuse kohta
  example: Miks sa ei helistanud? | Почему ты не позвонил?

millal | adverb | A1
  sense: when | когда́ | коли | quand | wann
  definition: küsib aja kohta
  example: Millal sa koju tuled? | Когда ты придёшь домой?

mitte | adverb | A1
  sense: not | не | не | pas | nicht
  definition: eitab üht sõna või lause osa
  example: Ma tahan teed, mitte kohvi. | Я хочу чаю, а не кофе.

muidugi | adverb | A1
  sense: of course | коне́чно | звичайно | bien sûr | natürlich
  definition: ilma kahtluseta
  example: Muidugi ma aitan sind.

natuke | adverb | A1
  sense: a little | немно́го | трохи | un peu | ein bisschen
  definition: väike hulk
  example: Oota natuke! | Подожди немного!

nii | adverb | A1
  sense: so | так | так | ainsi, si | so
  definition: sel viisil või sel määral
  example: Siin on nii ilus! | Здесь так красиво!

nüüd | adverb | A1
  sense: now | тепе́рь | тепер | maintenant | jetzt, nun
  definition: sel ajal, erinevalt varasemast
  example: Nüüd ma saan aru. | Теперь я понимаю.

palju | adverb | A1
  sense: much, many | мно́го | багато | beaucoup | viel
  definition: suurel hulgal
  example: Mul on palju tööd. | У меня много работы.

praegu | adverb | A1
  sense: now, at the moment | сейча́с | зараз | en ce moment | jetzt, gerade
  definition: just sel hetkel
  example: Ma olen praegu tööl. | Я сейчас на работе.

rohkem | adverb | A1
  sense: more | бо́льше | більше | plus | mehr
  definition: suuremal hulgal
  example: Sa pead rohkem puhkama.

seal | adverb | A1
  sense: there | там | там | là-bas | dort
  definition: selles kaugemas kohas
  example: Kes seal on? | Кто там?

sealt | adverb | A1
  sense: from there | отту́да | звідти | de là | von dort
  definition: sellest kaugemast kohast
  example: Sealt näeb merd.

sellepärast | adverb | A1
  sense: that is why | поэ́тому | тому | c'est pourquoi | deshalb
  definition: sel põhjusel
  example: Ma olin haige, sellepärast ma ei tulnud.

siia | adverb | A1
  sense: here | сюда́ | сюди | ici | hierher
  definition: sellesse kohta
  example: Tule siia! | Иди сюда!

siin | adverb | A1
  sense: here | здесь | тут | ici | hier
  definition: selles kohas
  example: Siin on soe. | Здесь тепло.

siis | adverb | A1
  sense: then | тогда́, пото́м | тоді, потім | alors, puis | dann
  definition: sel ajal või pärast seda
  example: Me sööme ja siis läheme.

siit | adverb | A1
  sense: from here | отсю́да | звідси | d'ici | von hier
  definition: sellest kohast
  example: Kas jaam on siit kaugel? | Вокзал далеко отсюда?

sinna | adverb | A1
  sense: there | туда́ | туди | là-bas | dorthin
  definition: sellesse kaugemasse kohta
  example: Kuidas ma sinna saan? | Как мне туда попасть?

sisse | adverb, postposition | A1
  sense: in, into | внутрь | всередину | dedans | hinein, herein
  definition: millegi sisemusse
  example: Tulge sisse! | Входите!

tagasi | adverb | A1
  sense: back, ago | наза́д, обра́тно | назад | en arrière | zurück
  definition: endisesse kohta või varasemale ajale
  example: Ma kolisin siia aasta tagasi. | Я переехал сюда год назад.

tihti | adverb | A1
  sense: often | ча́сто | часто | souvent | oft
  definition: palju kordi
  example: Me käime tihti metsas. | Мы часто ходим в лес.

täna | adverb | A1
  sense: today | сего́дня | сьогодні | aujourd'hui | heute
  definition: sel päeval, mis praegu on
  example: Mis päev täna on? | Какой сегодня день?

vaja | adverb | A1
  sense: needed, necessary | ну́жно | потрібно | nécessaire | nötig
  definition: näitab, et ilma milleta ei saa
  example: Mul on abi vaja. | Мне нужна помощь.

varsti | adverb | A1
  sense: soon | ско́ро | скоро | bientôt | bald
  definition: lühikese aja pärast
  example: Varsti on suvi. | Скоро лето.

veel | adverb | A1
  sense: still, more | ещё | ще | encore | noch
  definition: lisaks või endiselt
  example: Kas soovite veel midagi? | Желаете ещё что-нибудь?

vist | adverb | A1
  sense: probably | наве́рное | мабуть | sans doute | wohl
  definition: näitab, et rääkija ei ole kindel
  example: Ta on vist kodus.

väga | adverb | A1
  sense: very | о́чень | дуже | très | sehr
  definition: suurel määral
  example: See kook on väga hea. | Этот пирог очень вкусный.

vähe | adverb | A1
  sense: little, few | ма́ло | мало | peu | wenig
  definition: väikesel hulgal
  example: Meil on vähe aega. | У нас мало времени.

välja | adverb | A1
  sense: out | нару́жу | назовні | dehors | hinaus, aus
  definition: seest õue või mujale
  example: Lähme välja!

ära | adverb | A1
  sense: away, off | прочь | геть | au loin | weg
  definition: siit mujale
  example: Ta läks ära. | Он ушёл.
  sense: do not | не | не | ne pas | nicht
  definition: sõna, millega keelatakse
  example: Ära mine veel! | Не уходи пока!

üldse | adverb | A1
  sense: at all | вообще́ | взагалі | du tout | überhaupt
  definition: mingilgi määral
  example: Ma ei ole üldse väsinud.

üles | adverb | A1
  sense: up | вверх | угору | en haut | hinauf, auf
  definition: kõrgemale kohale
  example: Vaata üles! | Посмотри вверх!
`;
