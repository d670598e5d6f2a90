import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { launchChromium } from '../../chromium';
import type { Card } from './cards';
import { buildSheetDocument, SHEET_SIZE } from './sheetDocument';

const SHEET_FILE_NAME = /^sheet-\d+\.png$/;

/** Replaces the contact sheets in `outputDirectory` with `cards`, and prints the path and ids of each sheet. */
export async function writeSheets(
  cards: readonly Card[],
  outputDirectory: string,
): Promise<void> {
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.readdirSync(outputDirectory)
    .filter(fileName => SHEET_FILE_NAME.test(fileName))
    .forEach(fileName => fs.rmSync(path.join(outputDirectory, fileName)));
  if (cards.length === 0) {
    console.log('No figures to render.');
    return;
  }

  // Only a page with a file URL may load the local fonts.
  const documentPath = path.join(outputDirectory, 'sheets.html');
  const browser = await launchChromium();
  try {
    fs.writeFileSync(documentPath, buildSheetDocument(cards));
    const page = await browser.newPage({ viewport: SHEET_SIZE });
    await page.goto(pathToFileURL(documentPath).href);
    await page.evaluate(() => document.fonts.ready);
    await captureSheets(page, cards, outputDirectory);
  } finally {
    await browser.close();
    fs.rmSync(documentPath, { force: true });
  }
}

async function captureSheets(
  page: Page,
  cards: readonly Card[],
  outputDirectory: string,
): Promise<void> {
  const cardRightEdges = await page
    .locator('article')
    .evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().right),
    );
  const sheetNumbers = cardRightEdges.map(rightEdge =>
    Math.ceil(rightEdge / SHEET_SIZE.width),
  );

  for (const sheetNumber of new Set(sheetNumbers)) {
    await page.locator('main').evaluate(
      (element, offset) => {
        element.style.translate = `${-offset}px`;
      },
      (sheetNumber - 1) * SHEET_SIZE.width,
    );
    const sheetPath = path.join(
      outputDirectory,
      `sheet-${String(sheetNumber).padStart(2, '0')}.png`,
    );
    await page.screenshot({ path: sheetPath });
    const ids = cards
      .filter((_, index) => sheetNumbers[index] === sheetNumber)
      .map(card => card.id);
    console.log(
      `${sheetPath}: ${ids.length} cards, ${ids[0]} to ${ids.at(-1)}`,
    );
  }
}
