import { readFile } from 'node:fs/promises';
import { format } from 'prettier';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { THEME_NAMES, THEMES } from '../../src/libs/themes';
import { resolveProjectPath, writeProjectFile } from './files';
import { ORNAMENT_SVGS } from './ornaments';
import { createStylesheet } from './stylesheet';

const PACKAGE_DIRECTORY = 'server/internal/theme';
const ASSET_DIRECTORY = `${PACKAGE_DIRECTORY}/assets`;

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const ACCENTED_LETTERS = 'áðéíóúýþæö' + 'ąćęłńśźż' + 'åäøüèëñç';
const WEB_FONT_CHARACTERS = `${PRINTABLE_ASCII}${ACCENTED_LETTERS}${ACCENTED_LETTERS.toUpperCase()}\u00a0–‘’“”„…·`;

/** Small capitals, swashes and hinting would triple the size of a font. */
const WEB_FONT_OPTIONS = {
  targetFormat: 'woff2' as const,
  keepFeatures: ['kern', 'liga'],
  noHinting: true,
};

/** Writes the files that the Go package `theme` embeds. */
export async function generateServerTheme(): Promise<void> {
  await writeProjectFile(
    `${PACKAGE_DIRECTORY}/themes.json`,
    `${JSON.stringify(THEMES, null, 2)}\n`,
  );
  for (const [name, svg] of Object.entries(ORNAMENT_SVGS)) {
    await writeProjectFile(`${ASSET_DIRECTORY}/${name}.svg`, svg);
  }
  for (const theme of THEME_NAMES) {
    await writeProjectFile(
      `${ASSET_DIRECTORY}/${theme}.css`,
      await format(createStylesheet(theme), {
        parser: 'css',
        singleQuote: true,
      }),
    );
    await writeProjectFile(
      `${ASSET_DIRECTORY}/${theme}.woff2`,
      await createWebFont(THEMES[theme].headingFont),
    );
  }
  await generateIcons();
}

async function createWebFont(fontName: string): Promise<Buffer> {
  const font = await readFile(
    resolveProjectPath(`assets/fonts/${fontName}.ttf`),
  );
  return subsetFont(font, WEB_FONT_CHARACTERS, WEB_FONT_OPTIONS);
}

async function generateIcons(): Promise<void> {
  const logo = await readFile(resolveProjectPath('assets/imgs/logo.svg'));
  await writeProjectFile(`${ASSET_DIRECTORY}/logo.svg`, logo);
  await writeProjectFile(`${ASSET_DIRECTORY}/favicon.svg`, logo);
  const margin = 30;
  const touchIcon = await sharp(logo)
    .resize(180 - 2 * margin)
    .flatten({ background: 'white' })
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'white',
    })
    .png({ palette: true })
    .toBuffer();
  await writeProjectFile(`${ASSET_DIRECTORY}/apple-touch-icon.png`, touchIcon);
}
