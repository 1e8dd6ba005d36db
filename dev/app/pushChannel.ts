import type { PushChannel } from '@/config/pushChannel';
import { onOpen, onReceive } from './push/notifications';
import { register } from './push/systemPermission';

export const pushChannel: PushChannel = { register, onReceive, onOpen };
