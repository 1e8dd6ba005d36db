import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function tapLightly() {
  // All that a browser has is a long buzz.
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
