import { setLogLevel } from 'firebase/firestore/lite';

// The SDK logs every failed read as an error. Being offline is ordinary, and the screen says so.
setLogLevel('silent');

export { firestore, publicFirestore } from '@/config/firebase';
