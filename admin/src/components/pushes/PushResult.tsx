import type { PushRecord } from '@vrelo/core';
import { BellOff, BellRing } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePushOutcome } from '../../hooks/pushes';
import { Button, ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Dialog } from '../ui/Dialog';
import { IconTile } from '../ui/Badge';
import { HeldBackList } from './Audience';

interface PushResultProps {
  push: PushRecord;
  onClose: () => void;
}

export function PushResult({ push, onClose }: PushResultProps) {
  const { t } = useTranslation('pushes');
  const outcomeOf = usePushOutcome();
  const { recipients, failed, unconfirmed, heldBack, status, text } = push;
  return (
    <Dialog title={t('result.title')} onClose={onClose}>
      <div role="alert" className="flex items-start gap-4">
        {recipients > 0 ? (
          <IconTile icon={BellRing} tone="good" />
        ) : (
          <IconTile icon={BellOff} tone="caution" />
        )}
        <div className="min-w-0">
          <p className="text-lg font-bold">{outcomeOf(push)}</p>
          <p className="break-words text-muted">{text}</p>
        </div>
      </div>
      <div className="rounded-lg bg-subtle p-4">
        <HeldBackList heldBack={heldBack} />
      </div>
      {failed > 0 && <Callout tone="caution">{t('result.failed', { count: failed })}</Callout>}
      {unconfirmed > 0 && (
        <Callout tone="caution">{t('result.unconfirmed', { count: unconfirmed })}</Callout>
      )}
      {status !== 'sent' && <Callout tone="accent">{t(`result.${status}`)}</Callout>}
      <ButtonRow>
        <Button onClick={onClose}>{t('result.done')}</Button>
      </ButtonRow>
    </Dialog>
  );
}
