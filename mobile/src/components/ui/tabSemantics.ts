import { useEffect, useRef, type KeyboardEvent, type RefObject } from 'react';
import { Platform, type AccessibilityProps, type View } from 'react-native';

/** iOS has no tab role: VoiceOver calls the buttons inside a tab bar its tabs. */
export const TAB_ROLES: Record<'list' | 'tab', AccessibilityProps> =
  Platform.OS === 'ios'
    ? { list: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } }
    : { list: { role: 'tablist' }, tab: { role: 'tab' } };

// The rest is the keyboard's part of the WAI-ARIA tabs pattern. A phone moves its focus by itself.
const isWeb = Platform.OS === 'web';

/** Only the chosen tab is a stop for the Tab key. */
export const tabStop = (isChosen: boolean) => isWeb && ({ tabIndex: isChosen ? 0 : -1 } as const);

/** Nothing in a page that is out of sight can take the focus. */
export const panelFocus = (isChosen: boolean) => isWeb && { inert: !isChosen };

interface TabList<Tab> {
  tabs: readonly Tab[];
  chosen: Tab;
  chosenRef: RefObject<View | null>;
  onPress: (tab: Tab) => void;
}

/** Arrows, Home and End choose a tab and take the focus along; Space presses the chosen one. */
export function useTabListKeys<Tab>({ tabs, chosen, chosenRef, onPress }: TabList<Tab>) {
  const chosenByKey = useRef<Tab>(null);

  useEffect(() => {
    if (chosenByKey.current === chosen) chosenRef.current?.focus();
    chosenByKey.current = null;
  }, [chosen, chosenRef]);

  function onKeyDown(event: KeyboardEvent) {
    const index = tabs.indexOf(chosen);
    const target = {
      ArrowLeft: tabs.at(index - 1),
      ArrowRight: tabs.at((index + 1) % tabs.length),
      Home: tabs.at(0),
      End: tabs.at(-1),
      ' ': chosen,
    }[event.key];
    // With a modifier, an arrow belongs to the browser's history.
    if (target === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    chosenByKey.current = target;
    onPress(target);
  }

  return isWeb && { onKeyDown };
}
