import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from './Button';
import { Callout } from './Callout';
import { Dialog, type DialogProps } from './Dialog';

interface FormDialogProps extends DialogProps {
  submitLabel: string;
  onSubmit: () => unknown;
  /** Makes it the confirmation of something that cannot be undone. */
  isDestructive?: boolean;
  /** It cannot be submitted, for a reason that its content gives. */
  isBlocked?: boolean;
  isBusy?: boolean;
  /** Something has been typed, so closing asks first. */
  isDirty?: boolean;
  /** Why the last attempt failed. */
  problem?: string | null;
}

export function FormDialog({
  submitLabel,
  onSubmit,
  isDestructive,
  isBlocked,
  isBusy,
  isDirty,
  problem,
  onClose,
  children,
  ...dialog
}: FormDialogProps) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onSubmit();
  }

  function leave() {
    if (isBusy) return;
    if (isDirty) setAsking(true);
    else onClose();
  }

  return (
    <Dialog {...dialog} onClose={leave}>
      <form noValidate onSubmit={submit} className="space-y-4">
        {children}
        <div className="bottom-0 -mx-4 !-mb-4 space-y-3 border-t bg-card p-4 sm:-mx-6 sm:!-mb-6 sm:!mt-6 sm:px-6 tall:sticky">
          {problem && <Callout tone="bad">{problem}</Callout>}
          <ButtonRow>
            <Button variant="secondary" disabled={isBusy} onClick={leave}>
              {t('cancel')}
            </Button>
            <Button
              type="submit"
              variant={isDestructive ? 'danger' : 'primary'}
              disabled={isBlocked}
              isBusy={isBusy}
            >
              {submitLabel}
            </Button>
          </ButtonRow>
        </div>
      </form>
      {isAsking && (
        <Dialog title={t('unsaved.question')} onClose={() => setAsking(false)}>
          <ButtonRow>
            <Button variant="secondary" onClick={() => setAsking(false)}>
              {t('unsaved.keep')}
            </Button>
            <Button variant="danger" onClick={onClose}>
              {t('unsaved.discard')}
            </Button>
          </ButtonRow>
        </Dialog>
      )}
    </Dialog>
  );
}
