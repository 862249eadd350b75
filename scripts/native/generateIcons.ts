// Renders the app icons and splash logos from assets/imgs/logo.svg.
// Usage: npx tsx scripts/native/generateIcons.ts
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolvePath } from './project';

const ORANGE = '#E4760F';
const WHITE = '#FFFFFF';
const CHARCOAL = '#2A2A2A';
const SPLASH_LOGO_SIZE = 112;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const FLAVORS = [
  { sourceSet: 'main', iconSet: 'AppIcon', background: ORANGE },
  { sourceSet: 'staging', iconSet: 'AppIcon-Staging', background: CHARCOAL },
];

/** Sizes are in density-independent pixels. */
interface Layout {
  canvasSize: number;
  logoSize: number;
  logoColor: string;
  background?: string;
  cornerRadius?: number;
}

const logoSvg = readFileSync(resolvePath('assets/imgs/logo.svg'), 'utf8');

function renderLogo(layout: Layout, scale: number): Sharp {
  const {
    canvasSize,
    logoSize,
    background = 'none',
    cornerRadius = 0,
  } = layout;
  const offset = (canvasSize - logoSize) / 2;
  const pixelSize = canvasSize * scale;
  const logo = logoSvg
    .replace(
      '<svg ',
      `<svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" `,
    )
    .replaceAll(ORANGE, layout.logoColor);
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
        <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}"/>${logo}
      </svg>`,
    ),
  );
}

async function writePng(image: Sharp, path: string): Promise<void> {
  mkdirSync(dirname(resolvePath(path)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(resolvePath(path));
}

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    // A launcher's mask can cut everything outside the central 66 dp circle.
    await writePng(
      renderLogo({ canvasSize: 108, logoSize: 46, logoColor: WHITE }, scale),
      `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writePng(
      renderLogo(
        { canvasSize: 288, logoSize: SPLASH_LOGO_SIZE, logoColor: ORANGE },
        scale,
      ),
      `android/app/src/main/res/drawable-${density}/bootsplash_logo.png`,
    );
    // Android 7 has no adaptive icons.
    for (const { sourceSet, background } of FLAVORS) {
      await writePng(
        renderLogo(
          {
            canvasSize: 48,
            logoSize: 30,
            logoColor: WHITE,
            background,
            cornerRadius: 10,
          },
          scale,
        ),
        `android/app/src/${sourceSet}/res/mipmap-${density}/ic_launcher.png`,
      );
    }
  }
}

async function generateIosImages(): Promise<void> {
  for (const { iconSet, background } of FLAVORS) {
    // The App Store rejects an icon with an alpha channel.
    await writePng(
      renderLogo(
        { canvasSize: 1024, logoSize: 660, logoColor: WHITE, background },
        1,
      ).removeAlpha(),
      `ios/Oskastund/Images.xcassets/${iconSet}.appiconset/icon.png`,
    );
  }
  for (const scale of [2, 3]) {
    await writePng(
      renderLogo(
        {
          canvasSize: SPLASH_LOGO_SIZE,
          logoSize: SPLASH_LOGO_SIZE,
          logoColor: ORANGE,
        },
        scale,
      ),
      `ios/Shared/Brand.xcassets/Logo.imageset/logo@${scale}x.png`,
    );
  }
}

generateAndroidImages().then(generateIosImages);
