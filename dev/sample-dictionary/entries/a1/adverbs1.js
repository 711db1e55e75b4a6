export default `
aeglaselt | adverb | A1
  sense: slowly | ме́дленно | повільно | lentement | langsam
  definition: ilma kiirustamata
  example: Buss sõidab aeglaselt. | Автобус едет медленно.

ainult | adverb | A1
  sense: only | то́лько | тільки, лише | seulement | nur
  definition: mitte rohkem kui
  example: Mul on ainult viis eurot. | У меня только пять евро.

alati | adverb | A1
  sense: always | всегда́ | завжди | toujours | immer
  definition: iga kord või kogu aeg
  example: Ta aitab mind alati. | Он всегда мне помогает.

alla | adverb, postposition | A1
  sense: down, under | вниз, под | вниз, під | en bas, sous | hinunter, unter
  definition: madalamale kohale
  example: Kass läks laua alla. | Кошка залезла под стол.

edasi | adverb | A1
  sense: forward, on | да́льше, вперёд | далі, уперед | en avant | weiter
  definition: ettepoole või samamoodi jätkates
  example: Minge otse edasi. | Идите прямо вперёд.

ei | adverb | A1
  sense: no, not | нет, не | ні, не | non, ne pas | nein, nicht
  definition: sõna, millega eitatakse
  example: Ma ei tea. | Я не знаю.

eile | adverb | A1
  sense: yesterday | вчера́ | учора | hier | gestern
  definition: päeval enne tänast
  example: Eile oli külm. | Вчера было холодно.

enam | adverb | A1
  sense: any more | бо́льше | більше | plus | mehr
  definition: näitab eitusega, et miski on lõppenud
  example: Ta ei ela enam siin. | Он здесь больше не живёт.

hilja | adverb | A1
  sense: late | по́здно | пізно | tard | spät
  definition: pärast tavalist aega
  example: Ta tuli hilja õhtul. | Он пришёл поздно вечером.

homme | adverb | A1
  sense: tomorrow | за́втра | завтра | demain | morgen
  definition: päeval, mis tuleb pärast tänast
  example: Homme on laupäev. | Завтра суббота.

hästi | adverb | A1
  sense: well | хорошо́ | добре | bien | gut
  definition: heal viisil
  example: Mul läheb hästi. | У меня всё хорошо.

jah | adverb | A1
  sense: yes | да | так | oui | ja
  definition: sõna, millega nõustutakse
  example: Jah, ma tulen. | Да, я приду.

juba | adverb | A1
  sense: already | уже́ | вже | déjà | schon
  definition: varem, kui arvati
  example: Ma olen juba kodus. | Я уже дома.

jälle | adverb | A1
  sense: again | опя́ть, сно́ва | знову | de nouveau | wieder
  definition: veel üks kord
  example: Jälle sajab vihma. | Опять идёт дождь.

ka | adverb | A1
  sense: also, too | то́же, та́кже | теж, також | aussi | auch
  definition: lisaks teistele
  example: Mina tulen ka. | Я тоже приду.

kas | adverb | A1
  sense: whether | ли | чи | est-ce que | ob
  definition: alustab küsimust, millele vastatakse jah või ei
  example: Kas sa oled kodus? | Ты дома?

kaugel | adverb | A1
  sense: far | далеко́ | далеко | loin | weit
  definition: pika maa taga
  example: Kool ei ole kaugel. | Школа недалеко.

kiiresti | adverb | A1
  sense: quickly, fast | бы́стро | швидко | vite | schnell
  definition: lühikese ajaga
  example: Aeg läheb kiiresti. | Время идёт быстро.

kinni | adverb | A1
  sense: closed, shut | закры́то | зачинено | fermé | zu, geschlossen
  definition: nii, et ei ole avatud
  example: Pood on juba kinni. | Магазин уже закрыт.

kohe | adverb | A1
  sense: at once, immediately | сра́зу, сейча́с | одразу, зараз | tout de suite | sofort
  definition: ilma ootamata
  example: Ma tulen kohe. | Я сейчас приду.

kokku | adverb | A1
  sense: together, in total | вме́сте, всего́ | разом, усього | ensemble, au total | zusammen
  definition: ühte kohta või ühte summasse
  example: See teeb kokku kümme eurot.

koos | adverb, preposition | A1
  sense: together, with | вме́сте | разом | ensemble, avec | zusammen, mit
  definition: üheskoos kellegagi
  government: kellega
  example: Lähme koos kinno! | Пойдём вместе в кино!

kuhu | adverb | A1
  sense: where to | куда́ | куди | où | wohin
  definition: küsib, mis kohta minnakse
  example: Kuhu sa lähed? | Куда ты идёшь?

kuidas | adverb | A1
  sense: how | как | як | comment | wie
  definition: küsib viisi kohta
  example: Kuidas see eesti keeles on? | Как это по-эстонски?

kus | adverb | A1
  sense: where | где | де | où | wo
  definition: küsib koha kohta
  example: Kus sa töötad? | Где ты работаешь?

kust | adverb | A1
  sense: where from | отку́да | звідки | d'où | woher
  definition: küsib, mis kohast tullakse
  example: Kust sa tuled? | Откуда ты идёшь?

kõige | adverb | A1
  sense: most | са́мый | найбільш | le plus | am meisten
  definition: rohkem kui kõik teised
  example: See on kõige parem kohvik. | Это самое лучшее кафе.

lahti | adverb | A1
  sense: open | откры́то | відчинено | ouvert | offen, auf
  definition: nii, et ei ole suletud
  example: Uks on lahti. | Дверь открыта.

liiga | adverb | A1
  sense: too | сли́шком | занадто | trop | zu
  definition: rohkem, kui on hea
  example: Sa räägid liiga kiiresti. | Ты говоришь слишком быстро.

lähedal | adverb, postposition | A1
  sense: near, nearby | бли́зко | близько | près | nahe
  definition: väikese maa taga
  example: Me elame mere lähedal. | Мы живём недалеко от моря.

miks | adverb | A1
  sense: why | почему́ | чому | pourquoi | warum
  definition: küsib põhjuse kohta
  example: Miks sa ei helistanud? | Почему ты не позвонил?
`;
