import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { palette } from '../theme';
import { navigationRef, onLinkOpened } from './actions';
import { followLink, linking } from './linking';
import { routes } from './routes';
import { Tabs } from './Tabs';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.accent,
    background: palette.ground,
    card: palette.ground,
    text: palette.headline,
    border: palette.hairline,
    notification: palette.accent,
  },
};

/** Its children are drawn once the first screen is, so that they can navigate. */
export function RootNavigator({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => onLinkOpened(followLink), []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options, route) => `${options?.title || route?.name} · Arena` }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Arena' }} />
        {Object.entries(routes).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootParams}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {ready && children}
    </NavigationContainer>
  );
}
