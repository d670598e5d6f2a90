import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { launchChromium } from '../chromium';
import { startPreviewServer } from '../previewServer';
import { captureShot } from './captureShot';
import { writeContactSheet } from './contactSheet';
import { DEVICES } from './devices';
import type { Shot } from './shot';

const SHOTS_DIRECTORY = path.join(__dirname, 'shots');
const OUTPUT_DIRECTORY = 'build/screenshots';

async function loadShots(namePrefixes: readonly string[]): Promise<Shot[]> {
  const fileNames = await readdir(SHOTS_DIRECTORY);
  const modules: { shots: Shot[] }[] = await Promise.all(
    fileNames.map(fileName => import(path.join(SHOTS_DIRECTORY, fileName))),
  );
  return modules
    .flatMap(module => module.shots)
    .filter(
      ({ name }) =>
        namePrefixes.length === 0 ||
        namePrefixes.some(prefix => name.startsWith(prefix)),
    );
}

/** Writes one image for each device, and a contact sheet whose path it returns. */
async function writeShot(
  browser: Browser,
  previewUrl: string,
  shot: Shot,
  deviceNames: readonly string[],
): Promise<string> {
  const images: Buffer[] = [];
  for (const deviceName of deviceNames) {
    const image = await captureShot(
      browser,
      previewUrl,
      shot,
      DEVICES[deviceName],
    );
    await mkdir(path.join(OUTPUT_DIRECTORY, deviceName), { recursive: true });
    await writeFile(
      path.join(OUTPUT_DIRECTORY, deviceName, `${shot.name}.png`),
      image,
    );
    images.push(image);
  }
  const sheetPath = path.join(OUTPUT_DIRECTORY, `${shot.name}.png`);
  await writeContactSheet(images, sheetPath);
  return sheetPath;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sizes: { type: 'string' } },
    allowPositionals: true,
  });
  const deviceNames = values.sizes?.split(',') ?? Object.keys(DEVICES);
  const unknownName = deviceNames.find(name => !(name in DEVICES));
  if (unknownName !== undefined) {
    throw new RangeError(
      `Size ${unknownName} is not one of ${Object.keys(DEVICES).join(', ')}`,
    );
  }

  const shots = await loadShots(positionals);
  if (shots.length === 0) {
    throw new RangeError(
      `No shot name starts with ${positionals.join(' or ')}`,
    );
  }
  const server = await startPreviewServer('development');
  const browser = await launchChromium();
  for (const shot of shots) {
    try {
      console.log(await writeShot(browser, server.url, shot, deviceNames));
    } catch (error) {
      console.error(`${shot.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  await server.close();
}

captureScreenshots();
