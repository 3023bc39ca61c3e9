import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

const SKIN_COLORS = { light: 'ffdbb4', tan: 'edb98a', brown: 'd08b5b', dark: '9c6644' };

type HeadStyle = NonNullable<openPeeps.Options['head']>[number];
export type Appearance = [head: HeadStyle, skin: keyof typeof SKIN_COLORS];

/** Draws a portrait from Open Peeps by Pablo Stanley (CC0). The same `seed` gives the same one. */
export function renderPortrait(seed: string, [head, skin]: Appearance): Promise<Buffer> {
  const avatar = createAvatar(openPeeps, {
    seed,
    size: 480,
    head: [head],
    skinColor: [SKIN_COLORS[skin]],
    face: ['smile', 'calm', 'cute'],
    accessories: ['glasses', 'glasses2', 'glasses3'],
    facialHairProbability: 0,
    maskProbability: 0,
    backgroundColor: ['ffe3c2', 'cfe5ff', 'd6f2df', 'ffdcdc', 'e4dcff', 'fff1b8'],
  });
  return sharp(Buffer.from(avatar.toString())).jpeg({ quality: 88 }).toBuffer();
}
