import type { PushSender } from '../../backend/src/push/pushSender';
import { post } from '../push/postbox';

export const pushSender: PushSender = {
  async send(messages) {
    await post(messages);
    return messages.map(() => 'accepted');
  },
};
