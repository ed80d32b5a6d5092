import { parseSync, traverse } from '@babel/core';
import { transformSync } from 'esbuild';

const words = (text: string) => new Set(text.trim().split(/\s+/));

/** What Hermes, React Native and Expo define. Any other free name is taken to be a browser's. */
const GLOBALS = words(`
  undefined NaN Infinity globalThis Object Array String Number Boolean Symbol BigInt Math JSON Date
  RegExp Map Set WeakMap WeakSet Promise Proxy Reflect Intl Error TypeError RangeError ArrayBuffer
  DataView Uint8Array Uint32Array parseInt parseFloat isNaN isFinite encodeURI encodeURIComponent
  decodeURI decodeURIComponent atob btoa TextEncoder TextDecoder
  setTimeout clearTimeout setInterval clearInterval queueMicrotask requestAnimationFrame
  cancelAnimationFrame performance console process require module __DEV__
  fetch FormData Blob URL URLSearchParams AbortController AbortSignal structuredClone
`);

/** PluralRules is not Hermes's own: the app loads a polyfill for it. */
const INTL = words('Collator NumberFormat DateTimeFormat getCanonicalLocales PluralRules');

/** Missing on one system or both. The names are rare enough to be refused on any object. */
const METHODS = words('formatToParts formatRange formatRangeToParts toSorted throwIfAborted');
const OPTIONS = words('notation compactDisplay signDisplay roundingMode trailingZeroDisplay');

/** The browser globals and `Intl` features in a source file that a phone would not have. */
export function missingOnHermes(source: string, fileName: string): string[] {
  const loader = fileName.endsWith('.ts') ? 'ts' : 'tsx';
  const { code } = transformSync(source, { loader, jsx: 'automatic' });
  const found = new Set<string>();
  traverse(parseSync(code, { configFile: false, babelrc: false }), {
    Program({ scope }) {
      for (const name of Object.keys(scope.globals)) if (!GLOBALS.has(name)) found.add(name);
    },
    ReferencedIdentifier({ node, parent }) {
      const feature = parent.property?.name;
      if (node.name === 'Intl' && !INTL.has(feature)) found.add(`Intl.${feature ?? '*'}`);
    },
    'MemberExpression|OptionalMemberExpression'({ node }) {
      if (METHODS.has(node.property.name)) found.add(node.property.name);
    },
    ObjectProperty({ node }) {
      if (OPTIONS.has(node.key.name)) found.add(node.key.name);
    },
  });
  return [...found];
}
