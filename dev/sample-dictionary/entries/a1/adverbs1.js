export default `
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

ikka | adverb | A1
  sense: still, always | всё ещё | все ще | toujours | immer noch
  definition: nii nagu varem
  example: Kas sa elad ikka Tallinnas?

jah | adverb | A1
  sense: yes | да | так | oui | ja
  definition: sõna, millega nõustutakse
  example: Jah, ma tulen. | Да, я приду.

ju | adverb | A1
  sense: after all | ведь | адже | pourtant | ja, doch
  definition: näitab, et asi on juba teada
  example: Sa ju tead seda. | Ты ведь это знаешь.

juba | adverb | A1
  sense: already | уже́ | вже | déjà | schon
  definition: varem, kui arvati
  example: Ma olen juba kodus. | Я уже дома.

just | adverb | A1
  sense: just, exactly | то́лько что, и́менно | щойно, саме | justement | gerade
  definition: hetk tagasi või täpselt
  example: Buss läks just ära.

jälle | adverb | A1
  sense: again | опя́ть, сно́ва | знову | de nouveau | wieder
  definition: veel üks kord
  example: Jälle sajab vihma. | Опять идёт дождь.

ka | adverb | A1
  sense: also, too | то́же, та́кже | теж, також | aussi | auch
  definition: lisaks teistele
  example: Mina tulen ka. | Я тоже приду.

kaasa | adverb | A1
  sense: along | с собо́й | із собою | avec soi | mit
  definition: endaga või teistega ühes
  example: Kas sa tuled kaasa?

kas | adverb | A1
  sense: whether | ли | чи | est-ce que | ob
  definition: alustab küsimust, millele vastatakse jah või ei
  example: Kas sa oled kodus? | Ты дома?

kaua | adverb | A1
  sense: for a long time | до́лго | довго | longtemps | lange
  definition: pikka aega
  example: Kui kaua sa siin oled elanud? | Как долго ты здесь живёшь?

kiiresti | adverb | A1
  sense: quickly, fast | бы́стро | швидко | vite | schnell
  definition: lühikese ajaga
  example: Aeg läheb kiiresti. | Время идёт быстро.

kindlasti | adverb | A1
  sense: certainly | обяза́тельно | обовʼязково | certainement | bestimmt
  definition: nii, et selles ei ole kahtlust
  example: Ma tulen kindlasti. | Я обязательно приду.

kinni | adverb | A1
  sense: closed, shut | закры́то | зачинено | fermé | zu, geschlossen
  definition: nii, et ei ole avatud
  example: Pood on juba kinni. | Магазин уже закрыт.

kohale | adverb, postposition | A1
  sense: to the spot, above | на ме́сто, над | на місце, над | sur place | hin, über
  definition: sinna, kuhu oli vaja minna
  example: Buss jõudis kohale.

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

küll | adverb | A1
  sense: indeed, enough | коне́чно, дово́льно | звісно, досить | certes | schon, wohl
  definition: kinnitab öeldut
  example: Ma tean küll.

lahti | adverb | A1
  sense: open | откры́то | відчинено | ouvert | offen, auf
  definition: nii, et ei ole suletud
  example: Uks on lahti. | Дверь открыта.

liiga | adverb | A1
  sense: too | сли́шком | занадто | trop | zu
  definition: rohkem, kui on hea
  example: Sa räägid liiga kiiresti. | Ты говоришь слишком быстро.
`;
