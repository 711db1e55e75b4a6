import {FiraSans_400Regular} from '@expo-google-fonts/fira-sans/400Regular';
import {FiraSans_500Medium} from '@expo-google-fonts/fira-sans/500Medium';
import {FiraSans_600SemiBold} from '@expo-google-fonts/fira-sans/600SemiBold';
import {Literata_400Regular} from '@expo-google-fonts/literata/400Regular';
import {Literata_600SemiBold} from '@expo-google-fonts/literata/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_ASSETS = {
  FiraSans_400Regular,
  FiraSans_500Medium,
  FiraSans_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
  ...MaterialCommunityIcons.font,
};
