import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useId, type ReactNode, type SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useModalRef } from '../../hooks/focus';
import { IconButton } from './Button';

export interface DialogProps {
  title: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, isWide, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const ref = useModalRef();

  function askToClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return createPortal(
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      onCancel={askToClose}
      // A second Escape closes a dialog even when the first was refused.
      onClose={() => ref.current?.showModal()}
      className={clsx(
        'w-[calc(100%-2rem)] flex-col overflow-hidden rounded-xl border bg-card text-ink shadow-xl backdrop:bg-veil open:flex',
        isWide ? 'max-w-3xl' : 'max-w-lg',
      )}
    >
      <h2 id={titleId} className="break-words border-b py-4 pl-4 pr-16 text-lg font-bold sm:pl-6">
        {title}
      </h2>
      <div className="relative scroll-pt-12 overflow-y-auto tall:scroll-pb-28">
        <div className="space-y-4 p-4 sm:p-6">{children}</div>
      </div>
      {/* Last in the document, so that the content gets the focus first. */}
      <div className="absolute right-3 top-2">
        <IconButton icon={X} label={t('close')} onClick={onClose} />
      </div>
    </dialog>,
    document.body,
  );
}
