import { resumeDeletions } from '../accounts/eraseAccount';
import { SECRETS } from '../config';
import { scheduled } from '../triggers/triggers';
import { runUpkeep } from './runUpkeep';

export const upkeep = scheduled(
  {
    schedule: 'every 60 minutes',
    memory: '512MiB',
    timeoutSeconds: 540,
    secrets: [SECRETS.signing],
  },
  (now) => resumeDeletions(now).finally(() => runUpkeep(now)),
);
