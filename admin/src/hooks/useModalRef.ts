import { useLayoutEffect, useRef } from 'react';
import { nextRowLink } from './rowFocus';

/** Not a headline or a checkbox, where one Enter too many would open a portal or send a push. */
const FIRST_STOP = 'input:read-write, [type=radio]:checked, textarea, button';

/** Opens a dialog while it is mounted. The browser traps the focus, and gives it back afterwards. */
export function useModalRef() {
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    const opener = document.activeElement;
    const standIn = nextRowLink(opener);
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>(FIRST_STOP)?.focus();
    return () => {
      dialog?.close();
      if (!opener?.isConnected) standIn?.focus();
    };
  }, []);

  return ref;
}
