import { generateAppIllustrations } from './appIllustrations';
import { writeProjectFile } from './files';
import { generateIdeaIllustrations } from './ideaIllustrations';
import { ORNAMENT_SVGS } from './ornaments';
import { generateServerRender } from './serverRender';
import { generateServerTheme } from './serverTheme';

async function generateArtwork(): Promise<void> {
  for (const [name, svg] of Object.entries(ORNAMENT_SVGS)) {
    await writeProjectFile(`assets/themes/${name}.svg`, svg);
  }
  await generateServerTheme();
  await generateServerRender();
  await generateAppIllustrations();
  await generateIdeaIllustrations();
}

generateArtwork().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
