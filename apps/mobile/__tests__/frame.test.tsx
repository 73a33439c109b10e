import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';

test('a guest is offered sign-in on Account', async () => {
  await openApp('account', { role: null });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
});
