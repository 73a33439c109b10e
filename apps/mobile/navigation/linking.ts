import { getActionFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { navigationRef } from './actions';
import { routes } from './routes';
import type { RootParams } from './types';

const screens = {
  // A link to a pushed screen still has the tabs to go back to.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Events: 'events', Shop: 'shop', Discover: 'discover', Account: 'account' } },
    ...Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
  },
} as const;

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['arena://'],
  config: { ...screens, path: Platform.OS === 'web' ? 'app' : undefined },
};

export function followLink(path: string): void {
  const state = getStateFromPath<RootParams>(path, screens);
  const action = state && getActionFromState(state, screens);
  if (action) navigationRef.dispatch(action);
}
