import { expect, test } from 'vitest';
import { isOlder } from './version';

test.each([
  ['0.2.2', '0.3.0', true],
  ['0.9.0', '0.10.0', true],
  ['0.10.0', '0.9.9', false],
  ['1.0.0', '0.99.99', false],
  ['0.3.0', '0.3.0', false],
  ['0.3.0-beta.1', '0.3.0', false],
])('%s is older than %s: %s', (version, other, expected) => {
  expect(isOlder(version, other)).toBe(expected);
});
