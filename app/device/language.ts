import {type Language, LANGUAGES} from '@sailtrack/core/limits';
import {findBestLanguageTag} from 'react-native-localize';

export const phoneLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
