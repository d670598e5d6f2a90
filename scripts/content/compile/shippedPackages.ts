import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from '../load/contentPaths';

/** Libraries declare these as dependencies, but they are types or tools that no release contains. */
const BUILD_ONLY_PATTERNS = [
  /^@types\//,
  /^(sf-symbols-typescript|ts-toolbelt|type-fest)$/,
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@jridgewell\//,
  /^(convert-source-map|hermes-compiler|metro-source-map)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(argparse|commander|loose-envify|react-devtools-core|tinyglobby|ws|yargs)$/,
];

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
  author: z
    .union([
      z.string(),
      z.object({ name: z.string() }).transform(({ name }) => name),
    ])
    .optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(packageDirectory: string): Manifest {
  const manifestPath = path.join(packageDirectory, 'package.json');
  return manifestSchema.parse(
    JSON.parse(fs.readFileSync(manifestPath, 'utf8')),
  );
}

/** Follows Node's lookup. `require.resolve` fails for a package whose `exports` omit package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (fs.existsSync(candidate)) {
    return candidate;
  }
  if (fromDirectory === PROJECT_DIRECTORY) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Returns the directory of each direct or transitive production dependency that ships in the app. */
export function listShippedPackageDirectories(): string[] {
  const directories = new Set<string>();
  function addDependencies(parentDirectory: string): void {
    const names = Object.keys(
      readManifest(parentDirectory).dependencies,
    ).filter(name => !BUILD_ONLY_PATTERNS.some(pattern => pattern.test(name)));
    for (const name of names) {
      const directory = findPackageDirectory(name, parentDirectory);
      if (!directories.has(directory)) {
        directories.add(directory);
        addDependencies(directory);
      }
    }
  }
  addDependencies(PROJECT_DIRECTORY);
  return [...directories];
}
