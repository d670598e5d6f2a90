import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { name as moduleName, displayName } from '../../app.json';
import launchBackground from '../../ios/Fivefold/Images.xcassets/LaunchBackground.colorset/Contents.json';
import { version } from '../../package.json';
import { colors, fonts } from '../../src/config/theme';

/** Returns the property list without the whitespace between its tags. */
function readPlist(fileName) {
  return readFileSync(`ios/Fivefold/${fileName}`, 'utf8').replace(
    />\s+</g,
    '><',
  );
}

const infoPlist = readPlist('Info.plist');
const project = readFileSync('ios/Fivefold.xcodeproj/project.pbxproj', 'utf8');
const fontFileNames = Object.values(fonts).map(
  fontFamily => `${fontFamily}.ttf`,
);

test.each([
  ['MARKETING_VERSION', version],
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.fivefold.math'],
])('%s is %s in Debug and Release', (settingName, expectedValue) => {
  const matches = project.matchAll(
    new RegExp(`${settingName} = "?([^";]+)`, 'g'),
  );

  expect(Array.from(matches, match => match[1])).toEqual([
    expectedValue,
    expectedValue,
  ]);
});

test('every object id that the project references is defined', () => {
  const referencedIds = project.match(/\b[0-9A-F]{24}\b/g);
  const definedIds = project.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm);

  expect(new Set(referencedIds)).toEqual(new Set(definedIds));
});

test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])(
  '%s is copied into the app',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);

test.each(fontFileNames)('Info.plist registers %s', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each([
  ['CFBundleDisplayName', displayName],
  ['UIUserInterfaceStyle', 'Light'],
  ['UISceneDelegateClassName', '$(PRODUCT_MODULE_NAME).SceneDelegate'],
])('Info.plist sets %s to %s', (key, expectedValue) => {
  expect(infoPlist).toContain(
    `<key>${key}</key><string>${expectedValue}</string>`,
  );
});

test('SceneDelegate is compiled', () => {
  expect(project).toContain('/* SceneDelegate.swift in Sources */,');
});

test('SceneDelegate starts the registered component', () => {
  expect(readFileSync('ios/Fivefold/SceneDelegate.swift', 'utf8')).toContain(
    `withModuleName: "${moduleName}"`,
  );
});

test.each([
  ['UISupportedInterfaceOrientations', ['Portrait']],
  [
    'UISupportedInterfaceOrientations~ipad',
    ['LandscapeLeft', 'LandscapeRight', 'Portrait', 'PortraitUpsideDown'],
  ],
])('%s lists %j', (key, orientations) => {
  const expectedItems = orientations
    .map(name => `<string>UIInterfaceOrientation${name}</string>`)
    .join('');

  expect(infoPlist).toContain(
    `<key>${key}</key><array>${expectedItems}</array>`,
  );
});

test('Info.plist requests no protected resource', () => {
  expect(infoPlist).not.toContain('UsageDescription');
});

test('the privacy manifest declares no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toContain(
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  );
});

test('the app icon is 1024 pixels square without an alpha channel', async () => {
  const metadata = await sharp(
    'ios/Fivefold/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  ).metadata();

  expect(metadata).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the launch color equals the primary color token', () => {
  const { red, green, blue } = launchBackground.colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.primary);
});
