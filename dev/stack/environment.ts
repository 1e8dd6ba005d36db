import { FUNCTIONS_REGION } from '@vrelo/core';
import type { Ports } from './ports';
import { LOOPBACK, loopbackOrigin, PROJECT_ID } from './project';

/** Where one running stack is. `host` is its address as a browser or a phone sees it. */
export interface StackAddress {
  host: string;
  ports: Ports;
}

export const portalsOrigin = ({ host, ports }: StackAddress) => `http://${host}:${ports.portals}`;
export const gatewayOrigin = ({ host, ports }: StackAddress) => `http://${host}:${ports.gateway}`;
export const functionsUrl = (stack: StackAddress) =>
  `${gatewayOrigin(stack)}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** The functions' settings in a local run. */
export function functionSettings(stack: StackAddress): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    VRELO_PORTALS_ORIGIN: portalsOrigin(stack),
    CONTACT_ADDRESS: process.env.CONTACT_ADDRESS ?? '',
    MAIL_FROM: 'Vrelo <vijesti@vrelo.test>',
    MAIL_RATE: '10000',
    FUNCTIONS_URL: functionsUrl(stack),
  };
}

export function functionSecrets({ ports }: StackAddress): Record<string, string> {
  return {
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    SIGNING_KEY: 'a signing key that only local runs ever use',
  };
}

/** All that backend code needs to use the stack, and to look for no other server. */
export function stackEnvironment(stack: StackAddress): Record<string, string> {
  return {
    ...functionSettings(stack),
    ...functionSecrets(stack),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${stack.ports.auth}`,
    VRELO_STACK: JSON.stringify(stack),
  };
}

/** Points this process's backend code at the stack. Call it before importing that code. */
export function enterStack(stack: StackAddress): void {
  Object.assign(process.env, stackEnvironment(stack));
}

/** The stack that this process, or its parent, has entered. */
export function currentStack(): StackAddress {
  if (!process.env.VRELO_STACK) throw new Error('No stack is running: VRELO_STACK is not set.');
  return JSON.parse(process.env.VRELO_STACK) as StackAddress;
}

/** `runJob` is outside the app's region, so the gateway never forwards to it. */
export const jobRunnerUrl = ({ ports }: StackAddress) =>
  `${loopbackOrigin(ports.functions)}/${PROJECT_ID}/us-central1/runJob`;
