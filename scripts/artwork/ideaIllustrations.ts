import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { resolveProjectPath, writeProjectFile } from './files';
import { renderFluentEmoji } from './fluentEmoji';

const IDEAS_PATH = 'server/internal/catalog/data/ideas.csv';
const OUTPUT_DIRECTORY = 'server/internal/catalog/illustrations';
const IMAGE_SIZE = 256;
// Fluent Emoji have a margin of their own; with it, this leaves about 15% on each side.
const PADDING = 28;

async function readIllustrationNames(): Promise<Set<string>> {
  const ideas = parse<{ illustration: string }>(
    await readFile(resolveProjectPath(IDEAS_PATH)),
    { columns: true, bom: true },
  );
  return new Set(ideas.map(idea => idea.illustration));
}

function renderIllustration(name: string): Promise<Buffer> {
  return renderFluentEmoji(name, IMAGE_SIZE - 2 * PADDING)
    .extend({
      top: PADDING,
      right: PADDING,
      bottom: PADDING,
      left: PADDING,
      background: 'transparent',
    })
    .webp({ quality: 85 })
    .toBuffer();
}

/**
 * Writes `<name>.webp` for each illustration that an idea names. It deletes no
 * file, because a stored item keeps the illustration of the idea it came from.
 */
export async function generateIdeaIllustrations(): Promise<void> {
  for (const name of await readIllustrationNames()) {
    await writeProjectFile(
      `${OUTPUT_DIRECTORY}/${name}.webp`,
      await renderIllustration(name),
    );
  }
}
