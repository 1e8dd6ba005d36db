import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { tapLightly } from './haptics';

jest.mock('expo-haptics');

it("uses the system's own light effect, and never Android's motor", () => {
  tapLightly();

  const calls = [impactAsync.mock.calls, performAndroidHapticsAsync.mock.calls];
  expect(calls).toEqual(
    Platform.select({ ios: [[['light']], []], android: [[], [['context-click']]] }),
  );
});
