import fs from 'node:fs';
import path from 'node:path';
import type { OutputFile } from './serializeCatalog';

/** Writes each changed file by renaming a temporary one, so that a running bundler never reads a partial file. */
export function writeOutputFiles(
  outputDirectory: string,
  files: readonly OutputFile[],
): void {
  for (const { relativePath, content } of files) {
    const filePath = path.join(outputDirectory, relativePath);
    if (
      fs.existsSync(filePath) &&
      fs.readFileSync(filePath, 'utf8') === content
    ) {
      continue;
    }
    const temporaryPath = `${filePath}.${process.pid}.tmp`;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(temporaryPath, content);
    fs.renameSync(temporaryPath, filePath);
  }
}
