// Follows the library's Swift and Kotlin: whatever goes wrong is a rejection, and a field with no
// value comes back as null. The keys and signatures are real.
import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';
import { Platform } from 'react-native';
import type * as Library from 'react-native-passkeys';
import { nativeError } from '../native';
import { phone } from '../state';

/** Present, verified, and synced by the phone's password manager. */
const FLAGS = 0x1d;
const HAS_NEW_KEY = 0x40;
const NULL = null as never;

const isIos = Platform.OS === 'ios';
const hex = (digits: string) => Buffer.from(digits.replaceAll(':', ''), 'hex');
const encoded = (bytes: Buffer) => bytes.toString('base64url');
const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();

function failure(ios: string, android: string): Error {
  return nativeError(isIos ? ios : android);
}

function askPerson(): void {
  const { outcome } = phone.passkeys;
  phone.passkeys.timesAsked += 1;
  if (!isSupported()) throw new Error('NotSupportedError');
  if (outcome === 'cancels') throw failure('UserCancelledException', 'UserCancelled');
  if (outcome === 'has-no-lock') throw failure('BiometricException', 'NotSupported');
}

function clientData(type: string, challenge: string, rpId: string): Buffer {
  const app = `android:apk-key-hash:${encoded(hex(phone.passkeys.appCertificate))}`;
  return Buffer.from(JSON.stringify({ type, challenge, origin: isIos ? `https://${rpId}` : app }));
}

/** A synced passkey's counter stays at zero. */
function authenticatorData(rpId: string, flags: number, ...rest: Buffer[]): Buffer {
  return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0]), ...rest]);
}

/** In CBOR: { kty: EC2, alg: ES256, crv: P-256, x, y }. */
function coseKey(publicKey: KeyObject): Buffer {
  const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-64);
  const [x, y] = [point.subarray(0, 32), point.subarray(32)];
  return Buffer.concat([hex('a5010203262001215820'), x, hex('225820'), y]);
}

/** In CBOR: { fmt: 'none', attStmt: {}, authData }. */
function attestation(authData: Buffer): Buffer {
  const head = hex('a363666d74646e6f6e656761747453746d74a068617574684461746158');
  return Buffer.concat([head, Buffer.from([authData.length]), authData]);
}

function credential(id: string) {
  const authenticatorAttachment = isIos ? NULL : ('platform' as const);
  const type = 'public-key' as const;
  return { id, rawId: id, type, authenticatorAttachment, clientExtensionResults: {} };
}

export const isSupported: typeof Library.isSupported = () => phone.passkeys.supported;

export const create: typeof Library.create = async (request) => {
  askPerson();
  const { rp, user, challenge, excludeCredentials = [] } = request;
  const { held } = phone.passkeys;
  const rpId = String(rp.id);
  if (excludeCredentials.some(({ id }) => held.some((each) => each.id === id))) {
    throw failure('UnknownException', 'DomError: InvalidStateError');
  }
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  held.push({ id: encoded(id), rpId, userHandle: user.id, privateKey });
  const newKey = [Buffer.alloc(16), Buffer.from([0, id.length]), id, coseKey(publicKey)];
  const authData = authenticatorData(rpId, FLAGS | HAS_NEW_KEY, ...newKey);
  const response = {
    clientDataJSON: encoded(clientData('webauthn.create', challenge, rpId)),
    attestationObject: encoded(attestation(authData)),
    authenticatorData: isIos ? NULL : encoded(authData),
    transports: isIos ? NULL : ['internal' as const, 'hybrid' as const],
    publicKeyAlgorithm: isIos ? NULL : -7,
    publicKey: encoded(publicKey.export({ type: 'spki', format: 'der' })),
    getPublicKey: (): string => response.publicKey,
  };
  return { ...credential(encoded(id)), response };
};

export const get: typeof Library.get = async ({ rpId, challenge }) => {
  askPerson();
  const passkey = phone.passkeys.held.filter((each) => each.rpId === rpId).at(-1);
  // With none, iOS offers to use another device, and the person closes that sheet.
  if (!passkey) throw failure('UserCancelledException', 'NoCredentials');
  const data = clientData('webauthn.get', challenge, passkey.rpId);
  const authData = authenticatorData(passkey.rpId, FLAGS);
  const signature = sign('sha256', Buffer.concat([authData, sha256(data)]), passkey.privateKey);
  const response = {
    clientDataJSON: encoded(data),
    authenticatorData: encoded(authData),
    signature: encoded(signature),
    userHandle: passkey.userHandle,
    attestationObject: NULL,
  };
  return { ...credential(passkey.id), response };
};
