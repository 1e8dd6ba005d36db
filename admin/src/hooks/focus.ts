import { useLayoutEffect, useRef } from 'react';

/** The link to focus once the table row that holds `element` is gone. */
function nextRowLink(element: Element | null) {
  const row = element?.closest('tr');
  return (row?.nextElementSibling ?? row?.previousElementSibling)?.querySelector('a');
}

/** A row's ref. When a focused row is removed, its neighbour gets the focus. */
export function keepFocusInTable(row: HTMLTableRowElement) {
  return () => {
    if (row.contains(document.activeElement)) nextRowLink(row)?.focus();
  };
}

/** Not a headline or a checkbox, where one Enter too many would open a portal or send a push. */
const FIRST_FOCUS = 'input:read-write, [type=radio]:checked, textarea, button';

/** Opens a dialog while it is mounted. The browser traps the focus, and gives it back afterwards. */
export function useModalRef() {
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    const opener = document.activeElement;
    const fallback = nextRowLink(opener);
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>(FIRST_FOCUS)?.focus();
    return () => {
      dialog?.close();
      if (!opener?.isConnected) fallback?.focus();
    };
  }, []);

  return ref;
}
