export default `
aimama | verb | C1
  forms: aimama, aimata, aiman, aimatud
  sense: suspect, sense | дога́дываться | здогадуватися | pressentir | ahnen
  definition: midagi tundma, kuigi kindlalt ei tea
  government: mida
  example: Ma aimasin, et sa tuled.

eirama | verb | C1
  forms: eirama, eirata, eiran, eiratud
  sense: ignore, disregard | игнори́ровать | ігнорувати | ignorer | missachten
  definition: meelega tähele panemata jätma
  government: mida
  example: Ta eiras kõiki reegleid. | Он игнорировал все правила.

hajuma | verb | C1
  forms: hajuma, hajuda, hajun, hajutud
  sense: disperse, dissipate | рассе́иваться | розсіюватися | se dissiper | sich auflösen
  definition: laiali minema ja vähehaaval kaduma
  example: Pilved hajusid õhtuks. | К вечеру облака рассеялись.

hautama | verb | C1
  forms: hautama, hautada, hautan, hautatud
  sense: stew, braise | туши́ть | тушкувати | mijoter | schmoren
  definition: toitu kaane all väheses vees kuumutama
  government: mida
  example: Hauta liha kaks tundi.

hülgama | verb | C1
  forms: hülgama, hüljata, hülgan, hüljatud
  sense: abandon | покида́ть | покидати | abandonner | verlassen
  definition: kedagi või midagi alatiseks maha jätma
  government: keda
  example: Ta ei hülga oma sõpru.

kostitama | verb | C1
  forms: kostitama, kostitada, kostitan, kostitatud
  sense: treat, regale | угоща́ть | пригощати | régaler | bewirten
  definition: külalisele süüa ja juua pakkuma
  government: keda, millega
  example: Vanaema kostitas meid koogiga. | Бабушка угостила нас пирогом.

laabuma | verb | C1
  forms: laabuma, laabuda, laabun, laabutud
  sense: go smoothly | ла́диться | ладитися | bien se passer | klappen
  definition: hästi ja ilma takistusteta minema
  example: Töö laabub hästi.

nentima | verb | C1
  forms: nentima, nentida, nendin, nenditud
  sense: state, note | констати́ровать | констатувати | constater | feststellen
  definition: ütlema, et miski on tõesti nii
  example: Arst nentis, et laps on terve.

noomima | verb | C1
  forms: noomima, noomida, noomin, noomitud
  sense: reprimand, scold | отчи́тывать | вичитувати | réprimander | tadeln
  definition: kellelegi ütlema, et ta tegi halvasti
  government: keda, mille eest
  example: Õpetaja noomis poissi.

paitama | verb | C1
  forms: paitama, paitada, paitan, paitatud
  sense: stroke, caress | гла́дить | гладити | caresser | streicheln
  definition: õrnalt käega silitama
  government: keda
  example: Tüdruk paitab kassi. | Девочка гладит кошку.

seadistama | verb | C1
  forms: seadistama, seadistada, seadistan, seadistatud
  sense: configure, set up | настра́ивать | налаштовувати | configurer | einrichten
  definition: seadet tööks valmis panema
  government: mida
  example: Ma seadistan uut arvutit.

talletama | verb | C1
  forms: talletama, talletada, talletan, talletatud
  sense: store, preserve | сохраня́ть | зберігати | conserver | aufbewahren
  definition: midagi tulevikuks alles hoidma
  government: mida
  example: Muuseum talletab vanu pilte.

toibuma | verb | C1
  forms: toibuma, toibuda, toibun, toibutud
  sense: recover | приходи́ть в себя́ | оговтуватися | se remettre | sich erholen
  definition: pärast haigust või ehmatust jõudu tagasi saama
  government: millest
  example: Ta toibus haigusest kiiresti.

ärgitama | verb | C1
  forms: ärgitama, ärgitada, ärgitan, ärgitatud
  sense: urge, encourage | побужда́ть | спонукати | inciter | anspornen
  definition: kedagi midagi tegema õhutama
  government: keda, mida tegema
  example: Sõber ärgitas mind õppima.
`;
