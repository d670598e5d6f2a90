import { PROJECT_DIRECTORY } from '../load/contentPaths';
import { compileLicenses } from './compileLicenses';
import { serializeData, type OutputFile } from './serializeCatalog';
import { readManifest } from './shippedPackages';

const LICENSES_TYPE = {
  annotation: 'PackedLicenses',
  typeImport: { name: 'PackedLicenses', modulePath: '../../../types/licenses' },
};

/** Returns the files that About reads. The version is copied, because importing package.json would bundle all of it. */
export function compileAppInfo(): OutputFile[] {
  const { version } = readManifest(PROJECT_DIRECTORY);
  return [
    { relativePath: 'appInfo.json', content: JSON.stringify({ version }) },
    ...serializeData('licenses', LICENSES_TYPE, compileLicenses()),
  ];
}
