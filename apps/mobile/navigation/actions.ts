import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationState,
} from '@react-navigation/native';
import type { RootParams, TabParams } from './types';

/** For moving between screens from outside one, such as in a start-up hook. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes any pushed screens, and shows a tab. */
export function openTab<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]): void {
  if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

/** Shows a screen with only the tabs behind it, so that Back does not return to a finished payment. */
export function openOverTabs<Name extends keyof RootParams>(name: Name, params: RootParams[Name]): void {
  const tabs = navigationRef.getRootState()?.routes[0];
  if (tabs)
    navigationRef.dispatch(
      CommonActions.reset({ index: 1, routes: [tabs, { name, params }] } as NavigationState),
    );
}

const linkListeners = new Set<(path: string) => void>();

export function onLinkOpened(listener: (path: string) => void): () => void {
  linkListeners.add(listener);
  return () => linkListeners.delete(listener);
}

/** Opens a screen by its link path: `orders/<id>`. */
export const openLink = (path: string): void => linkListeners.forEach((listener) => listener(path));
