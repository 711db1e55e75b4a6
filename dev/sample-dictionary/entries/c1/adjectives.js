export default `
agar | adjective | C1
  forms: agar, agara, agarat, -, agarate, agaraid
  sense: eager, zealous | усе́рдный | завзятий | zélé | eifrig
  definition: selline, kes tegutseb suure innuga
  example: Ta on agar õpilane.

helde | adjective | C1
  forms: helde, helde, heldet, -, heldete, heldeid
  sense: generous | ще́дрый | щедрий | généreux | großzügig
  definition: selline, kes annab teistele hea meelega
  example: See oli helde kingitus. | Это был щедрый подарок.

kärsitu | adjective | C1
  forms: kärsitu, kärsitu, kärsitut, -, kärsitute, kärsituid
  sense: impatient | нетерпели́вый | нетерплячий | impatient | ungeduldig
  definition: selline, kes ei suuda rahulikult oodata
  example: Kärsitu laps ei taha oodata.

laitmatu | adjective | C1
  forms: laitmatu, laitmatu, laitmatut, -, laitmatute, laitmatuid
  sense: impeccable, flawless | безупре́чный | бездоганний | impeccable | tadellos
  definition: nii hea, et ühtegi viga ei leia
  example: Tema eesti keel on laitmatu.

sombune | adjective | C1
  forms: sombune, sombuse, sombust, -, sombuste, sombuseid
  sense: overcast, gloomy | па́смурный | похмурий | maussade | trüb
  definition: pilvine, hall ja niiske
  example: Hommik oli sombune. | Утро было пасмурным.

vaimukas | adjective | C1
  forms: vaimukas, vaimuka, vaimukat, -, vaimukate, vaimukaid
  sense: witty | остроу́мный | дотепний | spirituel | geistreich
  definition: tark ja samal ajal naljakas
  example: See oli vaimukas vastus.
`;
