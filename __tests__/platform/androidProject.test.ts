import { readdirSync, readFileSync } from 'node:fs';
import { name as moduleName, displayName } from '../../app.json';
import { version } from '../../package.json';
import { colors, sizes } from '../../src/config/theme';

function readAppFile(relativePath) {
  return readFileSync(`android/app/${relativePath}`, 'utf8');
}

const buildScript = readAppFile('build.gradle');
const mainManifest = readAppFile('src/main/AndroidManifest.xml');
const mainActivity = readAppFile(
  'src/main/java/app/fivefold/math/MainActivity.kt',
);

test('the application id is app.fivefold.math', () => {
  expect(buildScript).toContain('applicationId "app.fivefold.math"');
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the launcher label equals the display name', () => {
  expect(readAppFile('src/main/res/values/strings.xml')).toContain(
    `"app_name">${displayName}<`,
  );
});

test('the release build type uses the release signing configuration', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('docs/release.md names every signing variable', () => {
  const documentation = readFileSync('docs/release.md', 'utf8');
  const variableNames = buildScript.match(/FIVEFOLD_\w+/g);

  expect(variableNames.filter(name => !documentation.includes(name))).toEqual(
    [],
  );
});

test('the assets directory, which contains the fonts, is packaged', () => {
  expect(buildScript).toContain('assets.srcDir "../../assets"');
});

test.each([
  ['release', 'INTERNET'],
  ['main', 'ACCESS_NOTIFICATION_POLICY'],
  ['main', 'FOREGROUND_SERVICE'],
  ['main', 'SCHEDULE_EXACT_ALARM'],
])('the %s manifest removes %s', (sourceSet, permission) => {
  expect(readAppFile(`src/${sourceSet}/AndroidManifest.xml`)).toContain(
    `"android.permission.${permission}" tools:node="remove"`,
  );
});

test.each(['allowBackup', 'supportsRtl'])('%s is false', attributeName => {
  expect(mainManifest).toContain(`android:${attributeName}="false"`);
});

test('MainActivity starts the registered component', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${moduleName}"`,
  );
});

test('MainActivity installs RNScreensFragmentFactory before restoring state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('the orientation lock and the layouts share one tablet threshold', () => {
  expect(mainActivity).toContain(
    `TABLET_SHORT_EDGE_DP = ${sizes.tabletShortEdge}`,
  );
});

test('the launch color equals the primary color token', () => {
  expect(readAppFile('src/main/res/values/colors.xml')).toContain(
    `"primary">${colors.primary}<`,
  );
});

test.each([
  'AndroidManifest.xml',
  'res/values/styles.xml',
  'res/values-v31/styles.xml',
  'res/drawable/launch_screen.xml',
  'res/mipmap-anydpi-v26/ic_launcher.xml',
  'res/mipmap-anydpi-v26/ic_launcher_round.xml',
])('every image that %s references exists', relativePath => {
  const resourceNames = readdirSync('android/app/src/main/res', {
    recursive: true,
  }).map(filePath => filePath.replace(/^([a-z]+).*\/(\w+)\.\w+$/, '@$1/$2'));
  const references = readAppFile(`src/main/${relativePath}`).match(
    /@(drawable|mipmap)\/\w+/g,
  );

  expect(resourceNames).toEqual(expect.arrayContaining(references));
});
