// react-native-web, plus the native-only names that libraries import and then find empty.
import {View} from 'react-native-web';

export * from 'react-native-web';
export const TurboModuleRegistry = {get: () => null, getEnforcing: () => null};
export const requireNativeComponent = () => View;
