import { fireEvent, screen } from '@testing-library/react-native';
import { CATEGORIES } from '@vrelo/core';
import { AccessibilityInfo } from 'react-native';
import { setPreferences, usePreferences } from '@/store/preferences';
import { renderScreen } from '../../test/renderScreen';
import { CategoryOrderScreen } from './CategoryOrderScreen';

jest.mock('expo-haptics');
jest.useFakeTimers();

const actionsOf = (row) =>
  screen.getByLabelText(row).props.accessibilityActions.map(({ label }) => label);

beforeEach(() => {
  setPreferences({ categoryOrder: [...CATEGORIES] });
  renderScreen(<CategoryOrderScreen />);
});

it("moves a category by a screen reader's action, and says where it went", () => {
  fireEvent(screen.getByLabelText('Sport, 4 of 8'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });

  expect(usePreferences.getState().categoryOrder.slice(1, 4)).toEqual(['bih', 'sport', 'world']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Sport, 3 of 8');
});

it('offers no move past either end', () => {
  expect(actionsOf('Politics, 1 of 8')).toEqual(['Move down: Politics']);
  expect(actionsOf('Other, 8 of 8')).toEqual(['Move up: Other']);
});
