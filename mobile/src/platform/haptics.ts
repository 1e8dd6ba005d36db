import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function tapLightly() {
  // A browser can only vibrate, which is too strong for a tap.
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
