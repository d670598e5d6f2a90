import sharp from 'sharp';

const MARGIN = 16;
const BACKGROUND_COLOR = '#DAD6EE';
const PHONE_MAX_WIDTH = 600;
const TABLET_IMAGE_SCALE = 0.6;

/** Writes `images` side by side to `outputPath`, with tablet images scaled down. */
export async function writeContactSheet(
  images: readonly Buffer[],
  outputPath: string,
): Promise<void> {
  const layers: sharp.OverlayOptions[] = [];
  let sheetWidth = MARGIN;
  let sheetHeight = 0;
  for (const image of images) {
    const { width } = await sharp(image).metadata();
    const scale =
      width > PHONE_MAX_WIDTH && images.length > 1 ? TABLET_IMAGE_SCALE : 1;
    const { data, info } = await sharp(image)
      .resize(Math.round(width * scale))
      .toBuffer({ resolveWithObject: true });
    layers.push({ input: data, left: sheetWidth, top: MARGIN });
    sheetWidth += info.width + MARGIN;
    sheetHeight = Math.max(sheetHeight, info.height + 2 * MARGIN);
  }
  await sharp({
    create: {
      width: sheetWidth,
      height: sheetHeight,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(layers)
    .png()
    .toFile(outputPath);
}
