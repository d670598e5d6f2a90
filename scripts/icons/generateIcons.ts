import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { artwork, buildSvgDocument } from './artwork';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Fivefold/Images.xcassets';

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];
const LAUNCH_MASCOT_SIZE_DP = 288;

const ANDROID_IMAGES: [
  resourceType: string,
  name: string,
  sizeDp: number,
  markup: string,
][] = [
  ['mipmap', 'ic_launcher', 48, artwork.legacyIcon],
  ['mipmap', 'ic_launcher_round', 48, artwork.legacyRoundIcon],
  ['mipmap', 'ic_launcher_background', 108, artwork.adaptiveBackground],
  ['mipmap', 'ic_launcher_foreground', 108, artwork.adaptiveForeground],
  ['mipmap', 'ic_launcher_monochrome', 108, artwork.adaptiveMonochrome],
  ['drawable', 'ic_notification', 24, artwork.notificationIcon],
  ['drawable', 'launch_mascot', LAUNCH_MASCOT_SIZE_DP, artwork.launchMascot],
];

function renderImage(markup: string, sizePx: number): Sharp {
  return sharp(Buffer.from(buildSvgDocument(markup, sizePx)));
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  mkdirSync(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const [resourceType, name, sizeDp, markup] of ANDROID_IMAGES) {
      await writePng(
        renderImage(markup, sizeDp * scale),
        `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`,
      );
    }
  }
  await writePng(
    renderImage(artwork.storeIcon, 512),
    'android/app/src/main/ic_launcher-playstore.png',
  );
}

async function generateIosImages(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(
    renderImage(artwork.storeIcon, 1024).removeAlpha(),
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderImage(artwork.launchMascot, LAUNCH_MASCOT_SIZE_DP * scale),
      `${IOS_ASSET_DIRECTORY}/LaunchMascot.imageset/LaunchMascot@${scale}x.png`,
    );
  }
}

Promise.all([generateAndroidImages(), generateIosImages()]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
