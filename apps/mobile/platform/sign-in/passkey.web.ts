import type { ServerConfig } from '@junk-market/domain/api/config';
import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyAnswer, Passkeys } from './types';

/** A browser does not tell a cancel from a device that has no passkey or cannot make one. */
function answerOf(
  asking: Promise<{ id: string; response: object }>,
): Promise<PasskeyAnswer | undefined> {
  return asking.then(
    (answer) => ({ ...answer, response: { ...answer.response } }),
    () => undefined,
  );
}

const passkeys: Passkeys = {
  create: (options) =>
    answerOf(startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON })),
  get: (options) =>
    answerOf(
      startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }),
    ),
};

/** A passkey belongs to a host name, which try-out mode lacks. */
export function passkeysAt({ tryOut }: ServerConfig): Passkeys | undefined {
  return !tryOut && browserSupportsWebAuthn() ? passkeys : undefined;
}
