import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const METRO_WORKER_COUNT = 2;
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 14;

/** The compiler that React Native depends on, by host operating system. */
const HERMESC_PATHS: Partial<Record<typeof process.platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

function buildJavaScriptBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The Gradle and Xcode release builds also leave minification to hermesc.
      '--minify=false',
      `--max-workers=${METRO_WORKER_COUNT}`,
      `--bundle-output=${bundlePath}`,
    ],
    { stdio: 'inherit' },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(
      `process.platform is ${process.platform}; expected darwin or linux`,
    );
  }
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function checkBytecodeSize(bytecodePath: string): void {
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB`);
  if (sizeMb > MAX_BYTECODE_MB) {
    console.error(`${bytecodePath} exceeds the limit of ${MAX_BYTECODE_MB} MB`);
    process.exitCode = 1;
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildJavaScriptBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  checkBytecodeSize(bytecodePath);
}
