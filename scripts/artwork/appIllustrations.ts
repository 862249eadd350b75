import { writeProjectFile } from './files';
import { renderFluentEmoji } from './fluentEmoji';

/** Fluent Emoji icon by the name that src/components/Illustration.tsx uses. */
const ICON_NAMES = {
  gift: 'wrapped-gift',
  ring: 'ring',
  cake: 'birthday-cake',
  christmasTree: 'christmas-tree',
  teddyBear: 'teddy-bear',
  camera: 'camera',
  envelope: 'love-letter',
  magnifier: 'magnifying-glass-tilted-left',
  offline: 'satellite-antenna',
  warning: 'warning',
  handshake: 'handshake',
  hourglass: 'hourglass-not-done',
  lightBulb: 'light-bulb',
  partyPopper: 'party-popper',
  locked: 'locked',
};

/** 128 points on a 3× screen. */
const SIZE = 384;

export async function generateAppIllustrations(): Promise<void> {
  for (const [name, iconName] of Object.entries(ICON_NAMES)) {
    await writeProjectFile(
      `assets/imgs/illustrations/${name}.png`,
      await renderFluentEmoji(iconName, SIZE)
        .png({ compressionLevel: 9, adaptiveFiltering: true })
        .toBuffer(),
    );
  }
}
