import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Parses each YAML code block of the Markdown file at `filePath`. Throws if it has none. */
export function readYamlExamples(filePath: string) {
  const sources = readFileSync(filePath, 'utf8').match(/(?<=```yaml\n)[^`]+/g);
  if (sources === null) {
    throw new Error(`filePath ${filePath} has no YAML code block`);
  }
  return sources.map(source => parse(source));
}
