import { Platform } from 'react-native';

/** Both phone systems refuse a released app plain http, which some portals still send. */
export const allowsPlainHttp = Platform.OS === 'web';
