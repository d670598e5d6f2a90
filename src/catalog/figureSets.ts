import { inflateSync, strFromU8, strToU8 } from 'fflate';
import type { FigureSet } from './catalogData';

// Hermes provides this global, but React Native's type definitions omit it.
declare function atob(base64: string): string;

/** Decodes a value of a `FigureGroup`. */
export function decodeFigureSet(encodedSet: string): FigureSet {
  const isLatin1 = true;
  const deflatedBytes = strToU8(atob(encodedSet), isLatin1);
  return JSON.parse(strFromU8(inflateSync(deflatedBytes)));
}
