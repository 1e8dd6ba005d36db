import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** Nothing in a browser, whose vibration is too strong for a tap. */
export function tapLightly(): void {
  if (Platform.OS === 'ios') void impactAsync(ImpactFeedbackStyle.Light);
  // An impact would run the motor for 50 ms. This effect exists on every Android version.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
