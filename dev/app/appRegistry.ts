import { registerRootComponent as register } from 'expo';
import { createElement, type ComponentType } from 'react';
import { LocalSystem } from './push/LocalSystem';
import { watchPostbox } from './push/notifications';

export function registerRootComponent(App: ComponentType): void {
  register(() => createElement(LocalSystem, null, createElement(App)));
  void watchPostbox();
}
