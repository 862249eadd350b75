import { icons as iconSet } from '@iconify-json/fluent-emoji';
import sharp, { type Sharp } from 'sharp';

const VIEW_BOX_SIZE = 32;

/** Renders a Fluent Emoji at `size` × `size` pixels on a transparent background. */
export function renderFluentEmoji(iconName: string, size: number): Sharp {
  const icon = iconSet.icons[iconName];
  if (!icon) {
    throw new Error(`Fluent Emoji has no icon named "${iconName}"`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">${icon.body}</svg>`;
  return sharp(Buffer.from(svg));
}
