/** Where the keyboard goes on from, once the table row that holds `element` is gone. */
export function nextRowLink(element: Element | null) {
  const row = element?.closest('tr');
  return (row?.nextElementSibling ?? row?.previousElementSibling)?.querySelector('a');
}

/** The ref of a row that hands the focus on when it leaves its table. */
export function handFocusOn(row: HTMLTableRowElement) {
  return () => {
    if (row.contains(document.activeElement)) nextRowLink(row)?.focus();
  };
}
