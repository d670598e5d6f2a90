import fs from 'node:fs';
import path from 'node:path';
import type { License, PackedLicenses } from '../../../src/types/licenses';
import { PROJECT_DIRECTORY } from '../load/contentPaths';
import {
  listShippedPackageDirectories,
  readManifest,
  type Manifest,
} from './shippedPackages';

const ASSET_LICENSES_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'assets/licenses',
);
const STANDARD_TERMS_DIRECTORY = path.join(__dirname, 'licenseTerms');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const AUTHOR_CONTACT_PATTERN = /\s*[<(].*$/;

const ASSET_LICENSES = [
  {
    name: 'Fluent Emoji by Microsoft',
    licenseId: 'MIT',
    fileName: 'FluentEmoji.txt',
  },
  { name: 'Fredoka font', licenseId: 'OFL-1.1', fileName: 'Fredoka.txt' },
  { name: 'KaTeX font', licenseId: 'OFL-1.1 AND MIT', fileName: 'KaTeX.txt' },
  { name: 'Nunito font', licenseId: 'OFL-1.1', fileName: 'Nunito.txt' },
];

/** Removes hard line breaks and horizontal rules, so that the text wraps to any screen. */
function readParagraphs(filePath: string): string[] {
  return fs
    .readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Returns the text for a package that declares `licenseId` but is published without a license file. */
function buildStandardParagraphs(
  { name, author }: Manifest,
  licenseId: string,
): string[] {
  const termsPath = path.join(STANDARD_TERMS_DIRECTORY, `${licenseId}.txt`);
  if (!fs.existsSync(termsPath)) {
    throw new Error(
      `Package ${name} has no license file, and ${termsPath} does not exist`,
    );
  }
  const holder =
    author?.replace(AUTHOR_CONTACT_PATTERN, '') ?? `the authors of ${name}`;
  return [`Copyright (c) ${holder}`, ...readParagraphs(termsPath)];
}

function readPackageLicense(directory: string): License {
  const manifest = readManifest(directory);
  const { name, license: licenseId } = manifest;
  if (licenseId === undefined) {
    throw new Error(`Package ${name} has no license field in package.json`);
  }
  const fileName = fs
    .readdirSync(directory)
    .find(entry => LICENSE_FILE_PATTERN.test(entry));
  const paragraphs =
    fileName === undefined
      ? buildStandardParagraphs(manifest, licenseId)
      : readParagraphs(path.join(directory, fileName));
  return { name, licenseId, paragraphs };
}

/** Returns the licenses of the assets, then those of the packages by name. Several installed versions give one entry. */
export function compileLicenses(): PackedLicenses {
  const assetLicenses = ASSET_LICENSES.map(({ fileName, ...asset }) => ({
    ...asset,
    paragraphs: readParagraphs(path.join(ASSET_LICENSES_DIRECTORY, fileName)),
  }));
  const packageLicenses = listShippedPackageDirectories()
    .map(readPackageLicense)
    .sort((left, right) => left.name.localeCompare(right.name, 'en'))
    .filter(({ name }, index, sorted) => name !== sorted[index - 1]?.name);
  const licenses = [...assetLicenses, ...packageLicenses];
  const distinctParagraphs = [
    ...new Set(licenses.flatMap(({ paragraphs }) => paragraphs)),
  ];
  return {
    licenses: licenses.map(({ paragraphs, ...license }) => ({
      ...license,
      paragraphIndexes: paragraphs.map(paragraph =>
        distinctParagraphs.indexOf(paragraph),
      ),
    })),
    paragraphs: distinctParagraphs,
  };
}
