import {findAll, type Project} from './project';

interface Need {
  /** The mark that it leaves in the app's code. */
  usedWhen: RegExp;
  androidPermissions?: string[];
  androidMetaData?: string[];
  plistKeys?: string[];
  backgroundModes?: string[];
  entitlements?: string[];
  fonts?: string[];
  /** Calls that the library's install guide asks for, in AppDelegate.swift or the Podfile. */
  iosCalls?: string[];
}

/** From each library's install guide. */
const NEEDS: Need[] = [
  {
    usedWhen: /from 'axios'/,
    androidPermissions: ['INTERNET'],
    plistKeys: ['NSLocalNetworkUsageDescription'],
  },
  {
    usedWhen: /from 'react-native-background-geolocation'/,
    androidPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
    ],
    androidMetaData: ['com.transistorsoft.locationmanager.license'],
    plistKeys: [
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'BGTaskSchedulerPermittedIdentifiers',
      'TSLocationManagerLicense',
    ],
    backgroundModes: ['location', 'fetch'],
    iosCalls: ['TSBackgroundFetch.sharedInstance()?.didFinishLaunching()'],
  },
  {
    usedWhen: /locationAuthorizationRequest: 'Always'/,
    androidPermissions: ['ACCESS_BACKGROUND_LOCATION'],
  },
  {usedWhen: /Vibration\.vibrate/, androidPermissions: ['VIBRATE']},
  {usedWhen: /from '@notifee\//, androidPermissions: ['POST_NOTIFICATIONS']},
  {
    usedWhen: /launchImageLibrary/,
    plistKeys: ['NSPhotoLibraryUsageDescription'],
  },
  {usedWhen: /launchCamera/, plistKeys: ['NSCameraUsageDescription']},
  {
    // The App Store looks for the reasons as soon as this library is linked.
    usedWhen: /@react-native-camera-roll/,
    androidPermissions: ['WRITE_EXTERNAL_STORAGE'],
    plistKeys: [
      'NSPhotoLibraryUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ],
  },
  {usedWhen: /from '@maplibre\//, iosCalls: ['$MLRN.post_install(installer)']},
  {
    usedWhen: /from 'react-native-navigation'/,
    plistKeys: ['UIViewControllerBasedStatusBarAppearance'],
    iosCalls: ['AppDelegate: RNNAppDelegate'],
  },
  {
    usedWhen: /material-design-icons\/static/,
    fonts: ['MaterialDesignIcons.ttf'],
  },
  {
    usedWhen: /from '@invertase\//,
    entitlements: ['com.apple.developer.applesignin'],
  },
  {
    usedWhen: /from '@react-native-google-signin\//,
    iosCalls: ['GIDSignIn.sharedInstance.handle'],
  },
  {
    usedWhen: /from 'react-native-fbsdk-next'/,
    androidMetaData: [
      'com.facebook.sdk.ApplicationId',
      'com.facebook.sdk.ClientToken',
    ],
    plistKeys: [
      'FacebookAppID',
      'FacebookClientToken',
      'LSApplicationQueriesSchemes',
    ],
    iosCalls: ['ApplicationDelegate.shared.application'],
  },
];

/** What the code, as it stands, needs of one kind. */
export const needed = (
  project: Project,
  kind: Exclude<keyof Need, 'usedWhen'>,
) => [
  ...new Set(
    NEEDS.filter(need => need.usedWhen.test(project.code)).flatMap(
      need => need[kind] ?? [],
    ),
  ),
];

export const missing = (wanted: string[], found: string[], place: string) =>
  wanted
    .filter(name => !found.includes(name))
    .map(name => `The code needs ${name}, which ${place} lacks.`);

/** Both ways: the stores ask what each permission is for. */
export const mismatched = (
  wanted: string[],
  found: string[],
  place: string,
) => [
  ...missing(wanted, found, place),
  ...found
    .filter(name => !wanted.includes(name))
    .map(name => `${place} asks for ${name}, which the code does not use.`),
];

export const linkSchemes = (project: Project) =>
  findAll(project.read('index.js'), /'(\w+):\/\/'/g);

/** Each key that a build script reads must be one that a publisher can set. */
export const unknownBuildKeys = (project: Project, keys: string[]) =>
  missing(
    keys,
    Object.keys(JSON.parse(project.read('build.config.json'))),
    'build.config.json',
  );
