export default `
ajaleht | noun | A2
  forms: ajaleht, ajalehe, ajalehte, ajalehte, ajalehtede, ajalehti/ajalehtesid
  sense: newspaper | газе́та | газета | journal | Zeitung
  definition: suured lehed, kust saab uudiseid lugeda
  picture: 📰
  example: Vanaisa loeb ajalehte. | Дедушка читает газету.

ala | noun | A2
  forms: ala, ala, ala, -, alade, alu/alasid
  sense: area, field | о́бласть, террито́рия | територія, галузь | zone, domaine | Gebiet
  definition: mingi osa maast või tööst
  example: Sellel alal on parkimine tasuta.

arve | noun | A2
  forms: arve, arve, arvet, -, arvete, arveid
  sense: bill, invoice | счёт | рахунок | facture, addition | Rechnung
  definition: paber, mis näitab, kui palju peab maksma
  picture: 🧾
  example: Palun tooge arve. | Принесите, пожалуйста, счёт.

e-post | noun | A2
  forms: e-post, e-posti, e-posti, e-posti, e-postide, e-poste/e-postisid
  sense: email | электро́нная по́чта | електронна пошта | courriel | E-Mail
  definition: kirjade saatmine interneti kaudu
  picture: 📧
  example: Saatke taotlus e-postiga. | Отправьте заявление по электронной почте.

eesmärk | noun | A2
  forms: eesmärk, eesmärgi, eesmärki, eesmärki, eesmärkide, eesmärke/eesmärkisid
  sense: goal, aim | цель | мета | but, objectif | Ziel
  definition: see, milleni tahetakse jõuda
  picture: 🎯
  example: Minu eesmärk on eesti keelt rääkida. | Моя цель — говорить по-эстонски.

eksam | noun | A2
  forms: eksam, eksami, eksamit, -, eksamite, eksameid
  sense: exam | экза́мен | іспит | examen | Prüfung
  definition: teadmiste ametlik kontroll
  picture: 📝
  example: Mul on homme eesti keele eksam. | Завтра у меня экзамен по эстонскому.

elamisluba | noun | A2
  forms: elamisluba, elamisloa, elamisluba, -, elamislubade, elamislube/elamislubasid
  sense: residence permit | вид на жи́тельство | посвідка на проживання | titre de séjour | Aufenthaltserlaubnis
  definition: dokument, mis lubab välismaalasel riigis elada
  example: Ta sai elamisloa viieks aastaks. | Он получил вид на жительство на пять лет.

haigla | noun | A2
  forms: haigla, haigla, haiglat, -, haiglate, haiglaid
  sense: hospital | больни́ца | лікарня | hôpital | Krankenhaus
  definition: maja, kus ravitakse haigeid
  picture: 🏥
  example: Mu õde töötab haiglas. | Моя сестра работает в больнице.

haigus | noun | A2
  forms: haigus, haiguse, haigust, haigusse, haiguste, haigusi/haiguseid
  sense: illness, disease | боле́знь | хвороба | maladie | Krankheit
  definition: olek, kus inimene ei ole terve
  picture: 🤒
  example: See haigus ei ole raske.

haridus | noun | A2
  forms: haridus, hariduse, haridust, haridusse, hariduste, haridusi
  sense: education | образова́ние | освіта | éducation | Bildung
  definition: teadmised ja oskused, mis saadakse koolis
  example: Tal on hea haridus.

hommikusöök | noun | A2
  forms: hommikusöök, hommikusöögi, hommikusööki, hommikusööki, hommikusöökide, hommikusööke/hommikusöökisid
  sense: breakfast | за́втрак | сніданок | petit déjeuner | Frühstück
  definition: toit, mida süüakse hommikul
  picture: 🥣
  example: Hommikusöök on kell kaheksa. | Завтрак в восемь.

hotell | noun | A2
  forms: hotell, hotelli, hotelli, hotelli, hotellide, hotelle/hotellisid
  sense: hotel | гости́ница | готель | hôtel | Hotel
  definition: maja, kus saab reisil raha eest magada
  picture: 🏨
  example: Meie hotell on mere ääres. | Наша гостиница у моря.

hulk | noun | A2
  forms: hulk, hulga, hulka, hulka, hulkade, hulki/hulkasid
  sense: amount, quantity | коли́чество | кількість | quantité | Menge
  definition: see, kui palju midagi on
  example: Tal on suur hulk raamatuid.

jaam | noun | A2
  forms: jaam, jaama, jaama, jaama, jaamade, jaamu/jaamasid
  sense: station | ста́нция, вокза́л | станція, вокзал | gare | Bahnhof
  definition: koht, kus rongid või bussid peatuvad
  picture: 🚉
  example: Rong jõudis jaama. | Поезд прибыл на станцию.

jook | noun | A2
  forms: jook, joogi, jooki, jooki, jookide, jooke/jookisid
  sense: drink, beverage | напи́ток | напій | boisson | Getränk
  definition: see, mida juuakse
  picture: 🥤
  example: Mis jooki te soovite? | Какой напиток вы желаете?

jõud | noun | A2
  forms: jõud, jõu, jõudu, jõudu, jõudude, jõude/jõudusid
  sense: strength, force | си́ла | сила | force | Kraft
  definition: see, mida on vaja raske töö jaoks
  picture: 💪
  example: Mul ei ole enam jõudu. | У меня больше нет сил.

keha | noun | A2
  forms: keha, keha, keha, kehha, kehade, kehi/kehasid
  sense: body | те́ло | тіло | corps | Körper
  definition: inimese pea, selg, käed ja jalad kokku
  example: Terve keha valutab. | Всё тело болит.

keskus | noun | A2
  forms: keskus, keskuse, keskust, keskusse, keskuste, keskusi/keskuseid
  sense: centre | центр | центр | centre | Zentrum
  definition: koht, kuhu on koondatud palju teenuseid
  example: Uus keskus asub jaama juures. | Новый центр находится у вокзала.

king | noun | A2
  forms: king, kinga, kinga, kinga, kingade, kingi/kingasid
  sense: shoe | ту́фля | туфля | chaussure | Schuh
  definition: madal jalanõu
  picture: 👞
  example: Need kingad on uued. | Эти туфли новые.

kingitus | noun | A2
  forms: kingitus, kingituse, kingitust, kingitusse, kingituste, kingitusi
  sense: gift, present | пода́рок | подарунок | cadeau | Geschenk
  definition: asi, mis antakse teisele rõõmuks
  picture: 🎁
  example: Aitäh kingituse eest! | Спасибо за подарок!

kirik | noun | A2
  forms: kirik, kiriku, kirikut, -, kirikute, kirikuid
  sense: church | це́рковь | церква | église | Kirche
  definition: maja, kus kristlased palvetavad
  picture: ⛪
  example: See kirik on väga vana. | Эта церковь очень старая.

kleit | noun | A2
  forms: kleit, kleidi, kleiti, kleiti, kleitide, kleite/kleitisid
  sense: dress | пла́тье | сукня | robe | Kleid
  definition: ühes tükis riideese naisele või tüdrukule
  picture: 👗
  example: Tal on punane kleit. | У неё красное платье.

kuningas | noun | A2
  forms: kuningas, kuninga, kuningat, -, kuningate, kuningaid
  sense: king | коро́ль | король | roi | König
  definition: mees, kes on sünni järgi riigi valitseja
  picture: 🤴
  example: Eestis ei ole kuningat. | В Эстонии нет короля.

lasteaed | noun | A2
  forms: lasteaed, lasteaia, lasteaeda, lasteaeda, lasteaedade, lasteaedu/lasteaedasid, lasteaiu
  sense: kindergarten | де́тский сад | дитячий садок | école maternelle | Kindergarten
  definition: koht, kus väikesed lapsed päeval mängivad ja õpivad
  example: Mu tütar käib lasteaias. | Моя дочь ходит в детский сад.

lause | noun | A2
  forms: lause, lause, lauset, -, lausete, lauseid
  sense: sentence | предложе́ние | речення | phrase | Satz
  definition: sõnad, mis koos ütlevad ühe mõtte
  example: Kirjuta üks lause. | Напиши одно предложение.

leping | noun | A2
  forms: leping, lepingu, lepingut, -, lepingute, lepinguid
  sense: contract, agreement | догово́р, контра́кт | договір, угода | contrat | Vertrag
  definition: kirjalik kokkulepe, mida peab täitma
  example: Leping kehtib kaks aastat. | Договор действует два года.

luba | noun | A2
  forms: luba, loa, luba, -, lubade, lube/lubasid
  sense: permission, permit | разреше́ние | дозвіл | permission, permis | Erlaubnis
  definition: nõusolek, et midagi võib teha
  example: Ma küsisin emalt luba. | Я спросил разрешения у мамы.

muuseum | noun | A2
  forms: muuseum, muuseumi, muuseumi/muuseumit, muuseumi, muuseumide/muuseumite, muuseume/muuseumeid/muuseumisid
  sense: museum | музе́й | музей | musée | Museum
  definition: maja, kus näidatakse vanu asju või kunsti
  picture: 🏛️
  example: Muuseum on esmaspäeval kinni. | В понедельник музей закрыт.

naaber | noun | A2
  forms: naaber, naabri, naabrit, -, naabrite, naabreid
  sense: neighbour | сосе́д | сусід | voisin | Nachbar
  definition: inimene, kes elab sinu kõrval
  example: Meie naabril on suur koer. | У нашего соседа большая собака.
`;
