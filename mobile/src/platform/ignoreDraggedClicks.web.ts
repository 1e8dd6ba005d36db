const CLICK_SLOP = 10;

/** A ref for a row. A browser takes the end of a mouse's drag for a click on what was dragged. */
export function ignoreDraggedClicks(row: HTMLElement | null): void {
  let pressedAt = 0;
  row?.addEventListener('pointerdown', ({ clientX }) => (pressedAt = clientX), true);
  row?.addEventListener(
    'click',
    (click) => {
      const isByMouse = click.pointerType === 'mouse';
      if (isByMouse && Math.abs(click.clientX - pressedAt) > CLICK_SLOP) click.stopPropagation();
    },
    true,
  );
}
