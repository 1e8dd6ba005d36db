import { AppRegistry } from 'react-native';
import type { PushChannel } from '@/push/channel';
import { LocalSystem } from './push/LocalSystem';
import { onOpen, onReceive, watchPostbox } from './push/notifications';
import { register } from './push/systemPermission';

AppRegistry.setWrapperComponentProvider(() => LocalSystem);
void watchPostbox();

export const pushChannel: PushChannel = { register, onReceive, onOpen };
