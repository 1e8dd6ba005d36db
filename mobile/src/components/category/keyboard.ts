import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

// The WAI-ARIA tabs pattern, as props. A phone moves its focus by itself, and needs none of them.
const onTheWeb = <Props>(props: Props) => (Platform.OS === 'web' ? props : undefined);

/** Only the chosen tab is a stop for the Tab key. */
export const tabStop = (isChosen: boolean) => onTheWeb({ tabIndex: isChosen ? 0 : -1 } as const);

/** Nothing in a page that is out of sight can take the focus. */
export const panelFocus = (isChosen: boolean) => onTheWeb({ inert: !isChosen });

export function tabListKeys<Tab>(tabs: readonly Tab[], chosen: Tab, onPress: (tab: Tab) => void) {
  const index = tabs.indexOf(chosen);
  const targets: Record<string, Tab | undefined> = {
    ArrowLeft: tabs.at(index - 1),
    ArrowRight: tabs.at((index + 1) % tabs.length),
    Home: tabs.at(0),
    End: tabs.at(-1),
    ' ': chosen,
  };
  function onKeyDown(event: KeyboardEvent) {
    const target = targets[event.key];
    // With a modifier, an arrow belongs to the browser's history.
    if (target === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onPress(target);
  }
  return onTheWeb({ onKeyDown });
}
