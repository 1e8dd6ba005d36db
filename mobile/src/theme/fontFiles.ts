// By subpath: each package's index would bundle every weight, or every icon set.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Syne_700Bold } from '@expo-google-fonts/syne/700Bold';
import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons.json';
import iconFont from '../../assets/icons.ttf';
import { FONTS } from './tokens';

/** Ionicons (MIT, by Ionic), cut down to the icons in use by `npm run icons`. */
export const Ionicons = createIconSet(glyphs, 'icons', iconFont);

export const FONT_FILES = {
  [FONTS.sans]: DMSans_400Regular,
  [FONTS['sans-semibold']]: DMSans_600SemiBold,
  [FONTS['sans-bold']]: DMSans_700Bold,
  [FONTS.display]: Syne_700Bold,
  ...Ionicons.font,
};
