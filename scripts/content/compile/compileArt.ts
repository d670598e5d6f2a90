import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../load/contentPaths';
import type { OutputFile } from './serializeCatalog';

const ART_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/art');

/** Returns a file with the markup of each SVG in assets/art, keyed by its base name. */
export function compileArt(): OutputFile {
  const entries = fs
    .readdirSync(ART_DIRECTORY)
    .filter(fileName => fileName.endsWith('.svg'))
    .map(fileName => [
      path.basename(fileName, '.svg'),
      fs.readFileSync(path.join(ART_DIRECTORY, fileName), 'utf8').trim(),
    ]);
  return {
    relativePath: 'art.json',
    content: JSON.stringify(Object.fromEntries(entries)),
  };
}
