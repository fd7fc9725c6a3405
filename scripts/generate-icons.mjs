// Renders the launcher, notification and splash images of both platforms from assets/art/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const ROOT_DIRECTORY = fileURLToPath(new URL('../', import.meta.url));
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Wishbow/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_VIEW_BOX_SIZE = 120;
const SPLASH_LOGO_SIZE = 112;
const DARK_ICON_COLOR = '#FB7185';

const logoFile = await readFile(path.join(ROOT_DIRECTORY, 'assets/art/logo.svg'), 'utf8');
const logo = logoFile.replace(/<\/?svg[^>]*>/g, '');
const squareLogo = logo.replace(/ rx="\d+"/, '');
const bow = logo.replace(/<rect[^>]*>/, '');
const whiteBow = bow.replace(/#[0-9A-F]{6}/gi, '#FFFFFF');
const darkThemeBow = bow.replaceAll('#FFFFFF', DARK_ICON_COLOR);

/** Renders `shapes` centered on a square of `canvasSize`, with the logo's view box at `logoSize`. */
function renderShapes({ shapes, canvasSize, logoSize = canvasSize }, scale) {
  const viewBoxSize = (LOGO_VIEW_BOX_SIZE * canvasSize) / logoSize;
  const origin = (LOGO_VIEW_BOX_SIZE - viewBoxSize) / 2;
  const viewBox = `${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`;
  const pixelSize = canvasSize * scale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(image, relativePath) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// Sizes are in dp. A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', shapes: logo, canvasSize: 48, logoSize: 44 },
  { type: 'mipmap', name: 'ic_launcher_foreground', shapes: bow, canvasSize: 108, logoSize: 70 },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    shapes: whiteBow,
    canvasSize: 108,
    logoSize: 64,
  },
  { type: 'drawable', name: 'ic_notification', shapes: whiteBow, canvasSize: 24, logoSize: 32 },
  {
    type: 'drawable',
    name: 'bootsplash_logo',
    shapes: logo,
    canvasSize: 288,
    logoSize: SPLASH_LOGO_SIZE,
  },
];

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const image of ANDROID_IMAGES) {
    const outputPath = `${ANDROID_DIRECTORY}/${image.type}-${density}/${image.name}.png`;
    await writePng(renderShapes(image, scale), outputPath);
  }
}

for (const scale of [1, 2, 3]) {
  const image = renderShapes({ shapes: logo, canvasSize: SPLASH_LOGO_SIZE }, scale);
  await writePng(image, `${IOS_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`);
}

const renderAppIcon = shapes => renderShapes({ shapes, canvasSize: 1024 }, 1);
const APP_ICON_DIRECTORY = `${IOS_DIRECTORY}/AppIcon.appiconset`;
// The App Store rejects a default icon that has an alpha channel.
await writePng(renderAppIcon(squareLogo).removeAlpha(), `${APP_ICON_DIRECTORY}/icon.png`);
await writePng(renderAppIcon(darkThemeBow), `${APP_ICON_DIRECTORY}/icon-dark.png`);
await writePng(renderAppIcon(whiteBow).flatten(), `${APP_ICON_DIRECTORY}/icon-tinted.png`);
