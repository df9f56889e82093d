// Draws the images that are kept in the repository: `npx tsx scripts/icons.ts`.
import {readFileSync} from 'node:fs';
import glyphs from '@mdi/js';
import sharp from 'sharp';

const BAR_ICON_DP = 24;

const draw = (file: string, sizePx: number, viewBox: string, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  ).toFile(file);

const glyphPath = (name: string) =>
  glyphs[
    `mdi-${name}`.replace(/-(\w)/g, (_, letter) =>
      letter.toUpperCase(),
    ) as 'mdiPlus'
  ];

for (const [, name] of readFileSync(
  'app/navigation/barIcons.ts',
  'utf8',
).matchAll(/icons\/([\w-]+)\.png/g)) {
  for (const scale of [1, 2, 3]) {
    const file = `app/navigation/icons/${name}${scale > 1 ? `@${scale}x` : ''}.png`;
    await draw(
      file,
      BAR_ICON_DP * scale,
      '0 0 24 24',
      `<path d="${glyphPath(name)}"/>`,
    );
  }
}
