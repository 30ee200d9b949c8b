import {parseSync, traverse, type Node} from '@babel/core';

/**
 * What Node or Chromium has and React Native 0.86 lacks, going by Hermes's
 * `lib/VM/JSLib` and React Native's polyfills. Review it with each upgrade.
 */
const MISSING = new Set(
  `Atomics Buffer CompressionStream DecompressionStream DOMException
  FinalizationRegistry Iterator ReadableStream SharedArrayBuffer Temporal
  TextDecoder TransformStream WebAssembly WritableStream indexedDB localStorage
  sessionStorage structuredClone

  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync
  Map.groupBy Math.sumPrecise Object.groupBy RegExp.escape URL.canParse
  Uint8Array.fromBase64 Uint8Array.fromHex crypto.randomUUID crypto.subtle

  Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale
  Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter
  Intl.supportedValuesOf

  .getOrInsert .throwIfAborted .toSorted`.split(/\s+/),
);

interface Gap {
  name: string;
  /** Both from zero, as a source map counts. */
  line: number;
  column: number;
}

/** Goes by names, so it cannot see a method that another type shares, as an iterator's `map`. */
export function findGaps(bundle: string): Gap[] {
  const gaps: Gap[] = [];
  function note(name: string, {loc}: Node): void {
    if (loc && MISSING.has(name)) {
      gaps.push({name, line: loc.start.line - 1, column: loc.start.column});
    }
  }

  const tree = parseSync(bundle, {configFile: false, sourceType: 'script'});
  traverse(tree as Node, {
    Identifier(path) {
      const {name} = path.node;
      if (
        MISSING.has(name) &&
        !path.scope.getBinding(name) &&
        path.isReferenced()
      ) {
        note(name, path.node);
      }
    },
    MemberExpression({node: {object, property}}) {
      if (property.type === 'Identifier') {
        note(`.${property.name}`, property);
        if (object.type === 'Identifier') {
          note(`${object.name}.${property.name}`, property);
        }
      }
    },
  });
  return gaps;
}

/** Uses in libraries that are harmless, each with the reason. */
const HARMLESS: Record<string, string[]> = {
  // Server apps only.
  '@firebase/app': ['FinalizationRegistry'],
  // gRPC, bundles, the disk cache and Temporal values, none of them used.
  '@firebase/firestore': [
    'Buffer',
    'DOMException',
    'ReadableStream',
    'Temporal',
    'TextDecoder',
    'indexedDB',
  ],
  // Streaming calls only.
  '@firebase/functions': ['ReadableStream', 'TextDecoder'],
  // A hash that the app never asks for, and a store that is checked for first.
  '@firebase/util': ['crypto.subtle', 'indexedDB'],
  idb: ['DOMException', 'indexedDB'],
  // Fetch streams, which Firestore turns off in React Native.
  '@firebase/webchannel-wrapper': ['TextDecoder'],
  // Checked for first.
  '@noble/hashes': ['Uint8Array.fromHex'],
  re2js: ['TextDecoder'],
  zod: ['URL.canParse'],
  // Formatters that no string uses. Plurals fall back to `one` for 1 and
  // `other` for the rest, which suits English and Spanish.
  i18next: [
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
  ],
};

export function isHarmless(name: string, file: string): boolean {
  return Object.entries(HARMLESS).some(
    ([library, names]) =>
      file.includes(`node_modules/${library}/`) && names.includes(name),
  );
}
