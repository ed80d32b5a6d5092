import type * as Library from '@react-native-google-signin/google-signin';
import { Pressable } from 'react-native';
import { nativeError } from '../native';
import { phone } from '../state';

export const statusCodes: Pick<typeof Library.statusCodes, 'IN_PROGRESS'> = {
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

let configured: Library.ConfigureParams | undefined;

function answer(): Library.SignInResponse {
  const { outcome } = phone.google;
  if (!configured) throw new Error('apiClient is null - call configure() first');
  if (outcome === 'fails' || !phone.online) throw nativeError('NETWORK_ERROR');
  if (outcome === 'cancels') return { type: 'cancelled', data: null };
  phone.google.remembered = true;
  const names = { name: null, givenName: null, familyName: null, photo: null };
  const user = { id: '1', email: 'person@example.org', ...names };
  // The library gives no token unless it was told the web client.
  const idToken = configured.webClientId ? outcome.idToken : null;
  return { type: 'success', data: { user, idToken, scopes: [], serverAuthCode: null } };
}

export const GoogleSignin = {
  configure(options) {
    configured = options;
  },
  async hasPlayServices() {
    if (!phone.google.playServices) throw nativeError('PLAY_SERVICES_NOT_AVAILABLE');
    return true;
  },
  signIn: async () => answer(),
  async signInSilently() {
    const response = phone.google.remembered ? answer() : undefined;
    return response?.type === 'success' ? response : { type: 'noSavedCredentialFound', data: null };
  },
  async signOut() {
    phone.google.remembered = false;
    return null;
  },
} satisfies Partial<typeof Library.GoogleSignin>;

export const GoogleSigninButton = Object.assign(
  ({ size, color, ...props }: Library.GoogleSigninButtonProps) => <Pressable {...props} />,
  { Size: { Icon: 2, Standard: 0, Wide: 1 } } satisfies Partial<typeof Library.GoogleSigninButton>,
);
