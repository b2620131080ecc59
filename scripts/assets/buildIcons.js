import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {colors} from '../../src/styles/theme';
import {drawLogo, drawSilhouette} from './drawLogo';
import {WIDGET_PREVIEWS} from './drawWidgetPreviews';
import {PROJECT_ROOT} from './projectFiles';

// Android scales xxxhdpi images, at 4 pixels per dp, down for other densities.
const DRAWABLES = 'android/app/src/main/res/drawable-xxxhdpi';
const CATALOG = 'ios/Rollsift/Images.xcassets';
const RENDER_DENSITY = 1200;

const IMAGES = [
  {
    file: `${DRAWABLES}/ic_launcher_foreground.png`,
    svg: drawLogo(108),
    width: 432,
  },
  {
    file: `${DRAWABLES}/ic_launcher_monochrome.png`,
    svg: drawSilhouette(108),
    width: 432,
  },
  {
    file: `${DRAWABLES}/ic_notification.png`,
    svg: drawSilhouette(58),
    width: 96,
  },
  {file: `${DRAWABLES}/bootsplash_logo.png`, svg: drawLogo(132), width: 1152},
  ...Object.entries(WIDGET_PREVIEWS).map(([name, svg]) => ({
    file: `${DRAWABLES}/${name}_widget_preview.png`,
    svg,
    width: 640,
  })),
  {
    file: `${CATALOG}/BootSplashLogo.imageset/logo@2x.png`,
    svg: drawLogo(132),
    width: 576,
  },
  {
    file: `${CATALOG}/BootSplashLogo.imageset/logo@3x.png`,
    svg: drawLogo(132),
    width: 864,
  },
  // The App Store rejects an icon with an alpha channel.
  {
    file: `${CATALOG}/AppIcon.appiconset/icon.png`,
    svg: drawLogo(72),
    width: 1024,
    isOpaque: true,
  },
];

async function buildIcons() {
  for (const {file, svg, width, isOpaque = false} of IMAGES) {
    const outputPath = path.join(PROJECT_ROOT, file);
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
    await sharp(Buffer.from(svg), {density: RENDER_DENSITY})
      .resize({width})
      .flatten(isOpaque && {background: colors.background})
      .png()
      .toFile(outputPath);
    console.log(file);
  }
}

buildIcons();
