import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const commands = { goBack: jest.fn(), reload: jest.fn(), injectJavaScript: jest.fn() };

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => commands);
  return <View {...props} />;
}
