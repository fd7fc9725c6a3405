// These replace the navigator's `getId`, which moves an open screen to the top of the stack.
// The native stack does not support reordering, and a move would skip the discard confirmation.
import {
  CommonActions,
  StackActions,
  type NavigationState,
  type Route,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { RootStackParamList } from './types';

function isRouteOf(route: Route<string> | undefined, name: string, params: object): boolean {
  return route?.name === name && shallowEqual(route.params, params);
}

/** Opens a screen above the current one, unless the current one already shows `params`. */
export function pushIfNotCurrent<Name extends keyof RootStackParamList>(
  name: Name,
  params: NonNullable<RootStackParamList[Name]>,
) {
  return (state: NavigationState) =>
    isRouteOf(state.routes[state.index], name, params)
      ? CommonActions.setParams(params)
      : StackActions.push(name, params);
}

/** Closes the current screen and shows the list `listId`. Screens further down stay open. */
export function replaceWithList(listId: string) {
  return (state: NavigationState) =>
    isRouteOf(state.routes[state.index - 1], 'ListDetail', { listId })
      ? StackActions.pop()
      : StackActions.replace('ListDetail', { listId });
}
