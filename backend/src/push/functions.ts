import { PUSH_DEADLINE, registerDeviceContract, SECOND, sendPushContract } from '@vrelo/core';
import { SECRETS } from '../config';
import { callerOf } from '../limits/caller';
import { editorCallable, publicCallable } from '../triggers/callables';
import { scheduled, type Sizing } from '../triggers/triggers';
import { saveDevice } from './deviceRecords';
import { sendEditorPush } from './editorPushes';
import { runPushSweep } from './sweep';

const FOR_EDITORS: Sizing = {
  memory: '512MiB',
  timeoutSeconds: PUSH_DEADLINE / SECOND,
  concurrency: 4,
  maxInstances: 2,
};

export const registerDevice = publicCallable(
  registerDeviceContract,
  {
    memory: '512MiB',
    timeoutSeconds: 30,
    concurrency: 40,
    maxInstances: 5,
    secrets: [SECRETS.signing],
  },
  async (request, { uid, now, rawRequest }) => {
    await saveDevice({ ...request, uid, caller: callerOf(rawRequest) }, now);
    return null;
  },
);

export const sendPush = editorCallable(sendPushContract, FOR_EDITORS, (request, { now }) =>
  sendEditorPush(request, now),
);

export const sweepPushes = scheduled(
  { schedule: 'every 5 minutes', memory: '512MiB', timeoutSeconds: 270 },
  runPushSweep,
);
