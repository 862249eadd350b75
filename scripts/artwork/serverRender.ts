import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import {
  getFooterHeight,
  hasSideLayers,
  layOutOrnaments,
  SIDE_WIDTH_RATIO,
  type HeroSize,
} from '../../src/libs/ornaments';
import { THEME_NAMES, THEMES } from '../../src/libs/themes';
import type { Theme } from '../../src/types/generated';
import { resolveProjectPath, writeProjectFile } from './files';
import { ORNAMENT_SVGS } from './ornaments';

const ASSET_DIRECTORY = 'server/internal/render/assets';
const BODY_FONT = 'Inter-Medium';

const LINK_CARD: HeroSize = {
  width: 1200,
  height: 630,
  scale: 3,
  sideWidth: 1200 * SIDE_WIDTH_RATIO,
};

/** The printed card including its bleed, in millimetres; see qr_card.go. */
const QR_CARD = { width: 63, height: 88, heroHeight: 41, sideWidth: 12.5 };
const PIXELS_PER_MILLIMETRE = 20;

/** Writes the backgrounds, text areas and fonts that the Go package `render` embeds. */
export async function generateServerRender(): Promise<void> {
  const textAreas: Record<string, object> = {};
  for (const theme of THEME_NAMES) {
    await writeProjectFile(
      `${ASSET_DIRECTORY}/${theme}-link-card.png`,
      await renderHero(theme, LINK_CARD)
        .png({ compressionLevel: 9 })
        .toBuffer(),
    );
    const qrCardHero = getQrCardHero(theme);
    await writeProjectFile(
      `${ASSET_DIRECTORY}/${theme}-qr-card.jpg`,
      await renderHero(theme, qrCardHero)
        .extend({
          bottom: QR_CARD.height * PIXELS_PER_MILLIMETRE - qrCardHero.height,
          background: THEMES[theme].pageColor,
        })
        .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    );
    textAreas[theme] = {
      linkCard: getTextArea(theme, LINK_CARD, 1),
      qrCard: getTextArea(
        theme,
        { ...qrCardHero, height: QR_CARD.heroHeight * PIXELS_PER_MILLIMETRE },
        PIXELS_PER_MILLIMETRE,
      ),
    };
  }
  await writeProjectFile(
    `${ASSET_DIRECTORY}/text-areas.json`,
    `${JSON.stringify(textAreas, null, 2)}\n`,
  );

  const headingFonts = THEME_NAMES.map(theme => THEMES[theme].headingFont);
  for (const fontName of [BODY_FONT, ...headingFonts]) {
    await writeProjectFile(
      `${ASSET_DIRECTORY}/${fontName}.ttf`,
      await readFile(resolveProjectPath(`assets/fonts/${fontName}.ttf`)),
    );
  }
}

/** A theme without a footer has no edge to end on, so its hero fills the card. */
function getQrCardHero(theme: Theme): HeroSize {
  const hasFooter = getFooterHeight(theme) > 0;
  const height = hasFooter ? QR_CARD.heroHeight : QR_CARD.height;
  return {
    width: QR_CARD.width * PIXELS_PER_MILLIMETRE,
    height: height * PIXELS_PER_MILLIMETRE,
    scale: hasFooter ? 3.5 : 4.5,
    sideWidth: QR_CARD.sideWidth * PIXELS_PER_MILLIMETRE,
  };
}

/** Returns the size of the area, centred at the hero's top, that no ornament enters. */
function getTextArea(
  theme: Theme,
  hero: HeroSize,
  pixelsPerUnit: number,
): { width: number; height: number } {
  const sideWidth = hasSideLayers(theme) ? hero.sideWidth : hero.sideWidth / 2;
  const footerHeight = getFooterHeight(theme) * hero.scale;
  return {
    width: (hero.width - 2 * sideWidth) / pixelsPerUnit,
    height: (hero.height - footerHeight) / pixelsPerUnit,
  };
}

function renderHero(theme: Theme, hero: HeroSize): Sharp {
  const tiles = layOutOrnaments(theme, hero).map(tile =>
    ORNAMENT_SVGS[tile.name].replace(
      '<svg ',
      `<svg x="${tile.left}" y="${tile.top}" width="${tile.width}" height="${tile.height}" `,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${hero.width}" height="${hero.height}"><rect width="100%" height="100%" fill="${THEMES[theme].heroColor}"/>${tiles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
