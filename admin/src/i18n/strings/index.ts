export { articles } from './articles';
export { common } from './common';
export { desk } from './desk';
export { overview } from './overview';
export { fieldFaults, refusals } from './problems';
export { pushes } from './pushes';
export { signIn } from './signIn';
export { sources } from './sources';
export { topics } from './topics';
