/** For what scrolls under the open keyboard: the first tap counts, and a drag puts it away. */
export const KEYBOARD_MANNERS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;
