import {
  StackActions,
  type CommonActions,
  type NavigationAction,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { shallow } from 'zustand/vanilla/shallow';
import type { RootRoutes } from '@/hooks/navigation';

type State = StackNavigationState<RootRoutes>;

/**
 * Opens an article or a topic on top of the stack, unless it is already showing: from a tap, a link
 * or a push alike. `getId` would move a lower screen up, which leaves a native stack deaf to touches.
 */
export function openOnTop<Action extends NavigationAction>(
  original: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const common = action as CommonActions.Action;
      if (common.type === 'NAVIGATE' && ['Article', 'Topic'].includes(common.payload.name)) {
        const { name, params } = common.payload;
        const top = state.routes[state.index];
        if (top?.name === name && shallow(top.params, params)) return state;
        return original.getStateForAction(
          state,
          StackActions.push(name, params) as Action,
          options,
        );
      }
      return original.getStateForAction(state, action, options);
    },
  };
}
