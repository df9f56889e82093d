import {readFileSync} from 'node:fs';
import {iosVersionOf} from './ios';
import {findAll, type Project, unless} from './project';

/** From `react-native config`: the packages with native code, by name. */
export type Linked = Record<
  string,
  {platforms: {android: object | null; ios: {podspecPath: string} | null}}
>;

/** react-native-ui-lib brings it, for a text measurement that the app never asks for. */
const NEVER_CALLED = 'wix-react-native-text-size';

const isNewer = (a: string, b: string) =>
  a.localeCompare(b, 'en', {numeric: true}) > 0;

export const checkLinking = (project: Project, linked: Linked) =>
  Object.entries(linked).flatMap(([name, {platforms}]) => {
    if (!platforms.android || !platforms.ios) {
      return [`${name} does not link on both platforms.`];
    }
    const podspec = readFileSync(platforms.ios.podspecPath, 'utf8');
    return findAll(
      podspec,
      /(?::ios\s*(?:,|=>)|\bios:|ios\.deployment_target\s*=)\s*['"]([\d.]+)/g,
    ).flatMap(version =>
      unless(
        !isNewer(version, iosVersionOf(project)),
        `${name} needs iOS ${version}.`,
      ),
    );
  });

/** `sources` are the files in one platform's bundle. */
export const checkBundled = (
  project: Project,
  linked: Linked,
  sources: string[],
) => {
  const packages = new Set(
    sources.flatMap(file =>
      findAll(file, /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g),
    ),
  );
  const hasNativeCode = (name: string) =>
    name !== NEVER_CALLED &&
    ['build.gradle', 'build.gradle.kts'].some(file =>
      project.exists(`../node_modules/${name}/android/${file}`),
    );
  return [
    ...[...packages].flatMap(name =>
      unless(
        name in linked || !hasNativeCode(name),
        `${name} is in the bundle, but its native code is not linked.`,
      ),
    ),
    ...sources.flatMap(file =>
      unless(
        file.includes('node_modules') || !file.includes('.web.'),
        `${file} is for the browser.`,
      ),
    ),
    ...unless(
      !packages.has('react-native-web'),
      'react-native-web is in the bundle.',
    ),
  ];
};
