import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_400Regular_Italic } from '@expo-google-fonts/barlow/400Regular_Italic';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';

/** Asset modules by the `fontFamily` names of TYPOGRAPHY. */
export const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_400Regular_Italic,
  Barlow_600SemiBold,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
};
