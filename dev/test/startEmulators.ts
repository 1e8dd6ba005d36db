import { enterStack } from '../stack/environment';
import { keptStack, startTestStack } from '../stack/testStack';
import { closeAfterIndexCheck } from './indexes';

export default async function startEmulators() {
  const stack = keptStack() ?? (await startTestStack());
  enterStack(stack.address);
  return () => closeAfterIndexCheck(stack);
}
