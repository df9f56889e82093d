import {posix} from 'node:path';
import {DOMParser, type Element, onWarningStopParsing} from '@xmldom/xmldom';
import {
  linkSchemes,
  mismatched,
  missing,
  needed,
  unknownBuildKeys,
} from './needs';
import {type Check, findAll, type Project, unless} from './project';

const MAIN = 'android/app/src/main';
const MANIFEST = 'AndroidManifest.xml';
const RESOURCE_FOLDERS = {drawable: 'drawable', mipmap: 'mipmap-anydpi-v26'};
const FACEBOOK_SWITCHES = [
  'AutoInitEnabled',
  'AutoLogAppEventsEnabled',
  'AdvertiserIDCollectionEnabled',
];

const elements = (project: Project, tag: string) => [
  ...new DOMParser({onError: onWarningStopParsing})
    .parseFromString(project.read(`${MAIN}/${MANIFEST}`), 'text/xml')
    .getElementsByTagName(tag),
];

const attribute = (element: Element, name: string) =>
  element.getAttribute(`android:${name}`) ?? '';

const permissions: Check = project => {
  const named = (removed: boolean) =>
    elements(project, 'uses-permission')
      .filter(
        element =>
          (element.getAttribute('tools:node') === 'remove') === removed,
      )
      .map(element =>
        attribute(element, 'name').replace('android.permission.', ''),
      );
  const background = 'ACCESS_BACKGROUND_LOCATION';
  return [
    ...mismatched(
      needed(project, 'androidPermissions'),
      named(false),
      MANIFEST,
    ),
    ...unless(
      [...named(false), ...named(true)].includes(background),
      `${MANIFEST} must remove ${background}, which the location library adds.`,
    ),
  ];
};

const settings: Check = project => {
  const metaData = new Map(
    elements(project, 'meta-data').map(element => [
      attribute(element, 'name'),
      attribute(element, 'value'),
    ]),
  );
  const schemes = elements(project, 'data').map(element =>
    attribute(element, 'scheme'),
  );
  return [
    ...missing(
      needed(project, 'androidMetaData'),
      [...metaData.keys()],
      MANIFEST,
    ),
    ...missing(linkSchemes(project), schemes, MANIFEST),
    ...FACEBOOK_SWITCHES.flatMap(name =>
      unless(
        metaData.get(`com.facebook.sdk.${name}`) === 'false',
        `Facebook's ${name} must be false.`,
      ),
    ),
    ...unless(
      attribute(elements(project, 'application')[0], 'allowBackup') === 'false',
      'allowBackup must be false, or sessions and tracks are copied off the phone.',
    ),
  ];
};

const resources: Check = project =>
  Object.entries(RESOURCE_FOLDERS).flatMap(([kind, folder]) =>
    findAll(
      project.code + project.read(`${MAIN}/${MANIFEST}`),
      new RegExp(`['@]${kind}/(\\w+)`, 'g'),
    ).flatMap(name =>
      unless(
        project.exists(`${MAIN}/res/${folder}/${name}.xml`),
        `There is no ${kind}/${name}.`,
      ),
    ),
  );

const navigation: Check = project => {
  const source = (name: string) =>
    project.read(`${MAIN}/java/app/sailtrack/${name}.kt`);
  const application = source('MainApplication');
  return [
    ...unless(
      source('MainActivity').includes(': NavigationActivity()'),
      'MainActivity must extend NavigationActivity.',
    ),
    ...unless(
      application.includes(': NavigationReactNativeHost(this)'),
      'MainApplication must use NavigationReactNativeHost.',
    ),
    ...unless(
      !application.includes('loadReactNative('),
      'MainApplication must leave loading React Native to navigation.',
    ),
  ];
};

const gradle: Check = project => [
  ...[
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
  ].flatMap(file =>
    findAll(project.read(file), /((?:\.\.\/)+[\w@./-]+)/g).flatMap(path =>
      unless(
        project.exists(posix.join(posix.dirname(file), path)),
        `${file} points at ${path}, which is not there.`,
      ),
    ),
  ),
  ...unknownBuildKeys(
    project,
    findAll(project.read('android/app/build.gradle'), /\bkeys\.(\w+)/g),
  ),
];

export const checkAndroid: Check = project =>
  [permissions, settings, resources, navigation, gradle].flatMap(check =>
    check(project),
  );
