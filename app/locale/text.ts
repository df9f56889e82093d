import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '@sailtrack/core/limits';
import {createIntl} from 'react-intl';
import {phoneLanguage} from '../device/language';
import {translations} from '../i18n';
import type {Message} from '../i18n/scopedMessages';
import {selectPreferences} from '../store/settings';
import {type RootState, store, useStoreState} from '../store/store';

export type MessageValues = Record<
  string,
  string | number | boolean | null | undefined
>;

export type Translate = (message: Message, values?: MessageValues) => string;

export const selectLanguage = createSelector(
  (state: RootState) => selectPreferences(state).language,
  (chosen): Language => chosen ?? phoneLanguage(),
);

export const selectIntl = createSelector(selectLanguage, language =>
  createIntl({
    // The Portuguese is European, which counts 0 and 1.5 as plural where Brazil's does not.
    locale: language === 'pt' ? 'pt-PT' : language,
    defaultLocale: 'en',
    messages: translations[language],
  }),
);

const selectTranslate = createSelector(
  selectIntl,
  (intl): Translate =>
    (message, values) =>
      intl.formatMessage(message, values),
);

/** For text made outside React, such as a notification. */
export const translate: Translate = (message, values) =>
  selectTranslate(store.getState())(message, values);

export const useText = (): Translate => useStoreState(selectTranslate);
