import { connectAuthEmulator } from 'firebase/auth';
import { auth as releaseAuth } from '../../mobile/src/config/firebaseAuth';
import { gatewayOrigin } from './firebase';

export const auth = releaseAuth;

connectAuthEmulator(auth, gatewayOrigin, { disableWarnings: true });
