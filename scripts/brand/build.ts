// Renders the app's icons from the brand mark. Run from the repository root.
import sharp from 'sharp';

import { createBrandMarkSvg } from '../../domain/brand';

const OUTPUT_DIRECTORY = 'app/assets';

const ICONS = [
  { name: 'icon', size: 1024, background: 'square', scale: 0.92 },
  // Android launchers mask everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, background: 'none', scale: 0.58 },
  { name: 'splash-icon', size: 512, background: 'circle' },
  { name: 'favicon', size: 96, background: 'circle' },
  // Android reads only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, background: 'none', scale: 1.2 },
] as const;

async function renderIcons() {
  for (const { name, size, ...markOptions } of ICONS) {
    const image = sharp(Buffer.from(createBrandMarkSvg(markOptions))).resize(size, size);
    // The App Store rejects an icon that has an alpha channel.
    if (markOptions.background === 'square') image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void renderIcons();
