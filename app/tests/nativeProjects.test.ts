import {join} from 'node:path';
import {checkAndroid} from '../../scripts/check-native/android';
import {checkIos} from '../../scripts/check-native/ios';
import {checkBundled, checkLinking} from '../../scripts/check-native/linking';
import {openProject} from '../../scripts/check-native/project';

const project = openProject(join(__dirname, '..'));
const problemsOf = spoilt =>
  [...checkAndroid(spoilt), ...checkIos(spoilt)].join('\n');

const edited = (file, from, to) => ({
  ...project,
  read: path =>
    path.endsWith(file)
      ? project.read(path).replace(from, to)
      : project.read(path),
});

test('the native projects match the code', () => {
  expect(problemsOf(project)).toBe('');
});

test.each([
  [
    'AndroidManifest.xml',
    'VIBRATE',
    'CAMERA',
    /needs VIBRATE.*\n.*asks for CAMERA/,
  ],
  ['AndroidManifest.xml', /.*ACCESS_BACKGROUND_LOCATION.*/, '', /must remove/],
  [
    'AndroidManifest.xml',
    'allowBackup="false"',
    'allowBackup="true"',
    /allowBackup/,
  ],
  ['AndroidManifest.xml', '"sailtrack"', '"other"', /needs sailtrack/],
  ['AndroidManifest.xml', /.*AutoLogAppEvents.*/, '', /AutoLogAppEvents/],
  ['AndroidManifest.xml', 'ic_launcher', 'gone', /no mipmap\/gone/],
  ['MainApplication.kt', /$/, 'loadReactNative(this)', /leave loading/],
  ['settings.gradle', '../../', '../', /not there/],
  [
    'build.config.json',
    'facebookAppId',
    'renamed',
    /facebookAppId.*\n.*facebookAppId/,
  ],
  ['Info.plist', '<string>location</string>', '', /needs location/],
  [
    'Info.plist',
    'NSMotionUsage',
    'NSCameraUsage',
    /needs NSMotion.*\n.*asks for NSCamera/,
  ],
  ['Info.plist', 'MaterialDesignIcons', 'Other', /needs MaterialDesignIcons/],
  ['pl.lproj/InfoPlist.strings', /.*/, '', /NSLocationWhenInUse.*pl\.lproj/],
  ['Sailtrack.entitlements', 'applesignin', 'other', /applesignin/],
  ['Podfile', '$MLRN', '#', /MLRN/],
  ['Podfile', 'LOCATION_LICENCE', 'LICENCE', /LOCATION_LICENCE/],
  ['project.pbxproj', '15.5', '15.1', /different versions/],
  ['project.pbxproj', 'Sailtrack/AppDelegate', 'Sailtrack/Gone', /Gone\.swift/],
])('a fault in %s is found: %s', (file, from, to, problem) => {
  expect(problemsOf(edited(file, from, to))).toMatch(problem);
});

test('new code that needs a permission is found', () => {
  const code = `${project.code} launchCamera()`;
  expect(problemsOf({...project, code})).toMatch(/needs NSCameraUsage/);
});

test('a library that cannot link is found', () => {
  const podspecPath = join(
    __dirname,
    '../../node_modules/react-native-zip-archive/RNZipArchive.podspec',
  );
  const linked = {
    zip: {platforms: {android: {}, ios: {podspecPath}}},
    half: {platforms: {android: {}, ios: null}},
  };
  expect(checkLinking(edited('Podfile', "'15.5'", "'15.1'"), linked)).toEqual([
    'zip needs iOS 15.5.',
    'half does not link on both platforms.',
  ]);
});

test('a bundle with unlinked or browser code is found', () => {
  const sources = [
    '/node_modules/react-native-share/index.js',
    '/node_modules/react-native-web/index.js',
    '/app/device/disk.web.ts',
  ];
  expect(checkBundled(project, {}, sources)).toHaveLength(3);
});
