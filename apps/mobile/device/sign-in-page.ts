import { SIGN_IN } from '@arena/shared';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import { onServer } from '../config/settings';

/** Opens the server's sign-in page. Resolves to a token, or to null if the page was closed. */
export async function askForToken(): Promise<string | null> {
  const { clientId, nativeRedirect, webRedirectPath } = SIGN_IN.app;
  const redirectUri = Platform.OS === 'web' ? window.location.origin + webRedirectPath : nativeRedirect;
  const request = new AuthRequest({ clientId, redirectUri });
  const result = await request.promptAsync(
    { authorizationEndpoint: onServer(SIGN_IN.authorizePath) },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  const { accessToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    { tokenEndpoint: onServer(SIGN_IN.tokenPath) },
  );
  return accessToken;
}
