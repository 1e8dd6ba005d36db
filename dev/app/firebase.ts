import { FUNCTIONS_REGION } from '@vrelo/core';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

/** The gateway serves the web app itself. A phone finds it on the computer that runs Metro. */
function findGateway(): { host: string; port: number } {
  if (Platform.OS === 'web') return { host: location.hostname, port: Number(location.port) };
  return {
    host: String(process.env.EXPO_PUBLIC_GATEWAY_HOST),
    port: Number(process.env.EXPO_PUBLIC_GATEWAY_PORT),
  };
}

const settings = { projectId: 'demo-vrelo', apiKey: 'local' };
const { host, port } = findGateway();
export const gatewayOrigin = `http://${host}:${port}`;

export const app = initializeApp(settings);
export const publicFirestore = getFirestore(initializeApp(settings, 'public'));
export const firestore = getFirestore(app);
export const functions = getFunctions(app, FUNCTIONS_REGION);
export const functionsUrl = `${gatewayOrigin}/${settings.projectId}/${FUNCTIONS_REGION}`;

connectFirestoreEmulator(publicFirestore, host, port);
connectFirestoreEmulator(firestore, host, port);
connectFunctionsEmulator(functions, host, port);
