// Draws the images that are kept in the repository: `npx tsx scripts/icons.ts`.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import glyphs from '@mdi/js';
import sharp from 'sharp';
import {
  LOGO_HULL,
  LOGO_SAIL,
  LOGO_TRACK,
  LOGO_TRACK_WIDTH,
} from '../app/ui/icons/logoPaths';

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/Sailtrack/Images.xcassets';
const BAR_ICON_DP = 24;
const BOAT_COLOR = '#FFFFFF';
/** The accent, lightened to stand on black. */
const TRACK_COLOR = '#4D9BFF';

const svg = (sizePx: number, viewBox: string, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shapes}</svg>\n`;

const draw = (image: string) => sharp(Buffer.from(image));

const write = (file: string, content: string | Buffer) => {
  mkdirSync(dirname(file), {recursive: true});
  writeFileSync(file, content);
};

const glyphPath = (name: string) =>
  glyphs[
    `mdi-${name}`.replace(/-(\w)/g, (_, letter) =>
      letter.toUpperCase(),
    ) as 'mdiPlus'
  ];

const barIconNames = readFileSync(
  'app/navigation/barIcons.ts',
  'utf8',
).matchAll(/icons\/([\w-]+)\.png/g);
for (const [, name] of barIconNames) {
  for (const scale of [1, 2, 3]) {
    await draw(
      svg(BAR_ICON_DP * scale, '0 0 24 24', `<path d="${glyphPath(name)}"/>`),
    ).toFile(
      `app/navigation/icons/${name}${scale > 1 ? `@${scale}x` : ''}.png`,
    );
  }
}

const logo =
  `<path d="${LOGO_SAIL}${LOGO_HULL}" fill="${BOAT_COLOR}"/>` +
  `<path d="${LOGO_TRACK}" fill="none" stroke="${TRACK_COLOR}" stroke-width="${LOGO_TRACK_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`;

const onBlack = (sizePx: number, cornerRadius: number) =>
  draw(
    svg(
      sizePx,
      '-17 -16 134 134',
      `<rect x="-17" y="-16" width="134" height="134" rx="${cornerRadius}"/>${logo}`,
    ),
  );

const androidVector = (
  sizeDp: number,
  margin: number,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${100 + 2 * margin}" android:viewportHeight="${100 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin * 0.9}">
        <path android:pathData="${LOGO_SAIL}${LOGO_HULL}" android:fillColor="${BOAT_COLOR}" />
        <path android:pathData="${LOGO_TRACK}" android:strokeColor="${TRACK_COLOR}"
            android:strokeWidth="${LOGO_TRACK_WIDTH}" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;

// The App Store refuses an icon with an alpha channel.
write(
  `${IOS}/AppIcon.appiconset/icon.png`,
  await onBlack(1024, 0).removeAlpha().png().toBuffer(),
);
write(`${IOS}/LaunchLogo.imageset/logo.svg`, svg(96, '0 0 100 100', logo));
// A launcher may crop an adaptive icon to a circle of 66 dp in 108.
write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, androidVector(108, 50));
write(`${ANDROID}/drawable/ic_notification.xml`, androidVector(24, 0));
write(
  `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`,
  await onBlack(192, 24).png().toBuffer(),
);
write('app/web/public/favicon.png', await onBlack(96, 24).png().toBuffer());
