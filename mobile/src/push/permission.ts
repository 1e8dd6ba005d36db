import { pushChannel } from '@/config/pushChannel';
import { usePushState, type PushToggle } from './pushState';

/** Shows the system's prompt the first time, and after that learns what the system allows. */
export async function askForPushes(): Promise<void> {
  if (!pushChannel) return;
  try {
    const pushToken = await pushChannel.register();
    usePushState.setState({ pushToken, permission: pushToken === null ? 'denied' : 'allowed' });
  } catch {
    // A token needs a connection, and its lack is no refusal. The next check fetches one.
    usePushState.setState({ permission: 'allowed' });
  }
}

/** Never prompts a reader who has not agreed to be asked. */
export async function recheckPermission(): Promise<void> {
  const { permission } = usePushState.getState();
  if (permission === 'allowed' || permission === 'denied') await askForPushes();
}

export function postponePushes(): void {
  usePushState.setState({ permission: 'postponed', pushBreaking: false, pushTopics: false });
}

export async function setPushToggle(toggle: PushToggle, isOn: boolean): Promise<void> {
  usePushState.setState({ [toggle]: isOn });
  if (isOn && usePushState.getState().pushToken === null) await askForPushes();
}
