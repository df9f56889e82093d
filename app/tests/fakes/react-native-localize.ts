import {phone} from '../phone';

export const getLocales = () =>
  phone.languages.map(languageTag => {
    const [languageCode, countryCode] = languageTag.split('-');
    return {languageTag, languageCode, countryCode, isRTL: false};
  });

export const findBestLanguageTag = offered => {
  const best = getLocales().find(({languageCode}) =>
    offered.includes(languageCode),
  );
  return best && {languageTag: best.languageCode, isRTL: false};
};
