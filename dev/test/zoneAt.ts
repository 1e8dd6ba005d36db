/** A zone in which it is `hour` o'clock now, since the functions' quiet hours follow the real clock. */
export function zoneAt(hour) {
  const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  // A browser would report Etc/GMT+0 by this name.
  if (behind === 0) return 'UTC';
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}
