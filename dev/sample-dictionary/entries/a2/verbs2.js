export default `
muutuma | verb | A2
  forms: muutuma, muutuda, muutun, muututud
  sense: change | меня́ться | змінюватися | changer | sich ändern
  definition: teistsuguseks saama
  government: milliseks
  example: Ilm muutub kiiresti.

mõjutama | verb | A2
  forms: mõjutama, mõjutada, mõjutan, mõjutatud
  sense: influence, affect | влия́ть | впливати | influencer | beeinflussen
  definition: kedagi või midagi muutuma panema
  government: keda, mida
  example: Ilm mõjutab meie tervist. | Погода влияет на наше здоровье.

mäletama | verb | A2
  forms: mäletama, mäletada, mäletan, mäletatud
  sense: remember | по́мнить | памʼятати | se souvenir | sich erinnern
  definition: meeles hoidma
  government: keda, mida
  example: Kas sa mäletad mind? | Ты меня помнишь?

otsustama | verb | A2
  forms: otsustama, otsustada, otsustan, otsustatud
  sense: decide | реша́ть | вирішувати | décider | entscheiden
  definition: valima, mida teha
  government: mida teha
  example: Me otsustasime koju jääda. | Мы решили остаться дома.

pöörama | verb | A2
  forms: pöörama, pöörata, pööran, pööratud
  sense: turn | повора́чивать | повертати | tourner | abbiegen, drehen
  definition: teisele poole liikuma hakkama
  government: kuhu
  example: Pöörake siit paremale. | Поверните здесь направо.

püüdma | verb | A2
  forms: püüdma, püüda, püüan, püütud
  sense: try | стара́ться | намагатися | essayer | versuchen
  definition: tegema kõik, et miski hästi läheks
  government: mida teha
  example: Ma püüan eesti keeles rääkida. | Я стараюсь говорить по-эстонски.
  sense: catch | лови́ть | ловити | attraper | fangen
  definition: kedagi või midagi kinni võtma
  example: Vanaisa püüab kala. | Дедушка ловит рыбу.

ravima | verb | A2
  forms: ravima, ravida, ravin, ravitud
  sense: treat, cure | лечи́ть | лікувати | soigner | behandeln
  definition: haiget terveks tegema
  government: keda
  example: See arst ravib lapsi. | Этот врач лечит детей.

saatma | verb | A2
  forms: saatma, saata, saadan, saadetud
  sense: send | посыла́ть | надсилати | envoyer | schicken
  definition: midagi kellegi poole teele panema
  government: mida, kellele
  example: Saada mulle pilt! | Пришли мне фотографию!

sõltuma | verb | A2
  forms: sõltuma, sõltuda, sõltun, sõltutud
  sense: depend | зави́сеть | залежати | dépendre | abhängen
  definition: millegi järgi muutuma
  government: kellest, millest
  example: Kõik sõltub ilmast. | Всё зависит от погоды.

tasuma | verb | A2
  forms: tasuma, tasuda, tasun, tasutud
  sense: pay, settle | опла́чивать | сплачувати | régler, payer | begleichen, bezahlen
  definition: arvet ära maksma
  government: mida, mille eest
  example: Palun tasuge arve täna. | Пожалуйста, оплатите счёт сегодня.
  sense: be worth | сто́ить | бути вартим | valoir la peine | sich lohnen
  definition: kasulik olema
  government: mida teha
  example: Seda filmi tasub vaadata. | Этот фильм стоит посмотреть.

tellima | verb | A2
  forms: tellima, tellida, tellin, tellitud
  sense: order | зака́зывать | замовляти | commander | bestellen
  definition: paluma, et midagi raha eest toodaks
  government: mida
  example: Ma tellisin supi ja kohvi. | Я заказал суп и кофе.

tutvuma | verb | A2
  forms: tutvuma, tutvuda, tutvun, tutvutud
  sense: get acquainted | знако́миться | знайомитися | faire connaissance | kennenlernen
  definition: kellegagi esimest korda kokku saama
  government: kellega
  example: Me tutvusime koolis. | Мы познакомились в школе.

tõlkima | verb | A2
  forms: tõlkima, tõlkida, tõlgin, tõlgitud
  sense: translate | переводи́ть | перекладати | traduire | übersetzen
  definition: teksti teise keelde panema
  government: mida
  example: Tõlgi see kiri eesti keelde. | Переведи это письмо на эстонский.

täitma | verb | A2
  forms: täitma, täita, täidan, täidetud
  sense: fill, fulfil | заполня́ть, выполня́ть | заповнювати, виконувати | remplir | ausfüllen, erfüllen
  definition: täis tegema või nõutut ära tegema
  government: mida
  example: Palun täitke see taotlus. | Пожалуйста, заполните это заявление.

tänama | verb | A2
  forms: tänama, tänada, tänan, tänatud
  sense: thank | благодари́ть | дякувати | remercier | danken
  definition: aitäh ütlema
  government: keda, mille eest
  example: Tänan teid abi eest. | Благодарю вас за помощь.

valetama | verb | A2
  forms: valetama, valetada, valetan, valetatud
  sense: lie, tell lies | лгать | брехати | mentir | lügen
  definition: meelega ütlema seda, mis ei ole tõsi
  government: kellele
  example: Ära valeta mulle! | Не лги мне!

ärkama | verb | A2
  forms: ärkama, ärgata, ärkan, ärgatud
  sense: wake up | просыпа́ться | прокидатися | se réveiller | aufwachen
  definition: magamist lõpetama
  example: Ma ärkan vara. | Я рано просыпаюсь.
`;
