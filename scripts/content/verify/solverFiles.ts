import fs from 'node:fs';
import path from 'node:path';
import type { Solvers } from '../../../content/solvers/support/solver';
import { CONTENT_DIRECTORY, getDirectoryName } from '../load/contentPaths';

const EXTENSIONS = { problems: '.yaml', solvers: '.ts' };

/**
 * Returns the problem or solver file with the track id and base name of
 * `filePath`: the one in the same content tree if it exists, otherwise the one
 * in the project's.
 */
export function getMirroredPath(
  filePath: string,
  kind: keyof typeof EXTENSIONS,
): string {
  const { name, ext } = path.parse(filePath);
  if (ext === EXTENSIONS[kind]) {
    return path.resolve(filePath);
  }
  const relativePath = path.join(
    kind,
    getDirectoryName(filePath),
    name + EXTENSIONS[kind],
  );
  const sameTreePath = path.resolve(filePath, '../../..', relativePath);
  return fs.existsSync(sameTreePath)
    ? sameTreePath
    : path.join(CONTENT_DIRECTORY, relativePath);
}

export function listSolverPaths(): string[] {
  const solversDirectory = path.join(CONTENT_DIRECTORY, 'solvers');
  return fs
    .readdirSync(solversDirectory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(solversDirectory, relativePath))
    .filter(
      filePath =>
        filePath.endsWith(EXTENSIONS.solvers) &&
        getDirectoryName(filePath) !== 'support',
    )
    .sort();
}

/** Returns the `solvers` export of the absolute `solverPath`, or no solvers when the file does not exist. */
export function loadSolvers(solverPath: string): Solvers {
  if (!fs.existsSync(solverPath)) {
    return {};
  }
  const { solvers }: { solvers?: Solvers } = require(solverPath);
  if (!solvers) {
    throw new Error(`${solverPath} does not export solvers`);
  }
  return solvers;
}

/** Returns the ids in `solvers` that no entry of `problems` has. */
export function listOrphanIds(
  solvers: Solvers,
  problems: readonly { id: string }[],
): string[] {
  const problemIds = new Set(problems.map(({ id }) => id));
  return Object.keys(solvers).filter(id => !problemIds.has(id));
}
