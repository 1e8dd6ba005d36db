import { Platform } from 'react-native';

/** Phones refuse media over plain http, which some portals still send. */
export function isLoadable(url: string): boolean {
  return Platform.OS === 'web' || url.startsWith('https:');
}
