import {LANGUAGES} from '@sailtrack/core/limits';
import plist from 'plist';
import {
  linkSchemes,
  mismatched,
  missing,
  needed,
  unknownBuildKeys,
} from './needs';
import {type Check, findAll, type Project, unless} from './project';

const SOURCES = 'ios/Sailtrack';
const XCODE_PROJECT = 'ios/Sailtrack.xcodeproj/project.pbxproj';
const INFO = 'Info.plist';
const FACEBOOK_SWITCHES = [
  'FacebookAutoLogAppEventsEnabled',
  'FacebookAdvertiserIDCollectionEnabled',
];
/** Build settings that Xcode defines itself. */
const XCODE_SETTINGS = ['EXECUTABLE_NAME'];

interface Info extends Record<string, unknown> {
  UIBackgroundModes?: string[];
  UIAppFonts?: string[];
  CFBundleLocalizations?: string[];
  CFBundleURLTypes?: {CFBundleURLSchemes: string[]}[];
}

const readPlist = (project: Project, name: string) =>
  plist.parse(project.read(`${SOURCES}/${name}`)) as Info;

const isReason = (key: string) => key.endsWith('UsageDescription');

export const iosVersionOf = (project: Project) =>
  findAll(project.read('ios/Podfile'), /platform :ios, '([\d.]+)'/g)[0];

const info: Check = project => {
  const values = readPlist(project, INFO);
  const keys = Object.keys(values).filter(key => values[key]);
  const wanted = needed(project, 'plistKeys');
  const schemes = values.CFBundleURLTypes?.flatMap(
    type => type.CFBundleURLSchemes,
  );
  return [
    ...mismatched(
      wanted,
      keys.filter(key => isReason(key) || wanted.includes(key)),
      INFO,
    ),
    ...mismatched(
      needed(project, 'backgroundModes'),
      values.UIBackgroundModes ?? [],
      INFO,
    ),
    ...mismatched(needed(project, 'fonts'), values.UIAppFonts ?? [], INFO),
    ...mismatched(
      needed(project, 'entitlements'),
      Object.keys(readPlist(project, 'Sailtrack.entitlements')),
      'Sailtrack.entitlements',
    ),
    ...missing(linkSchemes(project), schemes ?? [], INFO),
    ...missing([...LANGUAGES], values.CFBundleLocalizations ?? [], INFO),
    ...FACEBOOK_SWITCHES.flatMap(key =>
      unless(values[key] === false, `${key} must be false.`),
    ),
  ];
};

const translations: Check = project =>
  LANGUAGES.flatMap(language => {
    const file = `${language}.lproj/InfoPlist.strings`;
    const translated = findAll(
      project.read(`${SOURCES}/${file}`),
      /^"(\w+)" = "[^"]+";$/gm,
    );
    return [
      ...mismatched(
        needed(project, 'plistKeys').filter(isReason),
        translated,
        file,
      ),
      ...unless(
        project.read(XCODE_PROJECT).includes(file),
        `The Xcode project leaves out ${file}.`,
      ),
    ];
  });

const calls: Check = project => {
  const code =
    project.read(`${SOURCES}/AppDelegate.swift`) + project.read('ios/Podfile');
  return needed(project, 'iosCalls').flatMap(call =>
    unless(
      code.includes(call),
      `Neither AppDelegate.swift nor the Podfile has ${call}.`,
    ),
  );
};

const xcodeProject: Check = project => {
  const text = project.read(XCODE_PROJECT);
  const podfile = project.read('ios/Podfile');
  const settings = [
    ...XCODE_SETTINGS,
    ...findAll(text + podfile, /^\s*([A-Z_]+) = /gm),
  ];
  return [
    ...findAll(text, / = (Sailtrack\/[^;]+);/g).flatMap(path =>
      unless(
        project.exists(`ios/${path}`),
        `The Xcode project lists ${path}, which is not there.`,
      ),
    ),
    ...unless(
      findAll(text, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g).every(
        version => version === iosVersionOf(project),
      ),
      'The Xcode project and the Podfile name different versions of iOS.',
    ),
    ...missing(
      findAll(project.read(`${SOURCES}/${INFO}`), /\$\((\w+)\)/g),
      settings,
      'the Xcode project',
    ),
    ...unknownBuildKeys(project, findAll(podfile, /keys\.fetch\('(\w+)'/g)),
  ];
};

export const checkIos: Check = project =>
  [info, translations, calls, xcodeProject].flatMap(check => check(project));
