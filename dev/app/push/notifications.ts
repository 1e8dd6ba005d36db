import { SECOND, type PushContent } from '@vrelo/core';
import { create } from 'zustand';
import { callFunction } from '@/api/backend';
import type { PushHandler } from '@/config/pushChannel';
import { collectLocalPushesContract } from '../../push/contract';
import { allowedToken } from './systemPermission';

const POLL_INTERVAL = 2 * SECOND;

interface Tray {
  /** `locked` holds the app back behind the pushes that came while it was closed. */
  phase: 'starting' | 'locked' | 'running';
  /** Newest first. */
  pushes: PushContent[];
}

export const useTray = create<Tray>(() => ({ phase: 'starting', pushes: [] }));

const receiveHandlers = new Set<PushHandler>();
const openHandlers = new Set<PushHandler>();
const unhandledTaps: PushContent[] = [];

export function onReceive(handler: PushHandler): () => void {
  receiveHandlers.add(handler);
  return () => receiveHandlers.delete(handler);
}

export function onOpen(handler: PushHandler): () => void {
  openHandlers.add(handler);
  for (const push of unhandledTaps.splice(0)) handler(push);
  return () => openHandlers.delete(handler);
}

export const unlock = () => useTray.setState({ phase: 'running', pushes: [] });

export function dismiss(push: PushContent): void {
  const pushes = useTray.getState().pushes.filter((other) => other !== push);
  if (pushes.length > 0) useTray.setState({ pushes });
  else unlock();
}

export function tap(push: PushContent): void {
  unlock();
  if (openHandlers.size === 0) unhandledTaps.push(push);
  for (const handler of openHandlers) handler(push);
}

/** Runs for as long as the app does. Without permission, it makes no request. */
export async function watchPostbox(): Promise<void> {
  const token = await allowedToken();
  const arrived =
    token === null ? [] : await callFunction(collectLocalPushesContract, { token }).catch(() => []);
  const { phase, pushes } = useTray.getState();
  if (phase === 'running') {
    for (const push of arrived) for (const handler of receiveHandlers) handler(push);
  } else if (arrived.length > 0) {
    useTray.setState({ phase: 'locked', pushes: [...arrived.reverse(), ...pushes] });
  } else if (phase === 'starting') unlock();
  setTimeout(() => void watchPostbox(), POLL_INTERVAL);
}
