export { articles } from './articles';
export { common } from './common';
export { fieldFaults } from './fieldFaults';
export { overview } from './overview';
export { pushes } from './pushes';
export { signIn } from './signIn';
export { sources } from './sources';
export { topics } from './topics';
