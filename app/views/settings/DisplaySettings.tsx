import {
  type Language,
  LANGUAGES,
  NIGHT_MODES,
  UNIT_SYSTEMS,
} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {Segments} from '../../ui/choosers';
import {Field} from '../../ui/forms/Field';
import {Picker} from '../../ui/forms/Picker';
import {Section} from '../../ui/forms/Section';
import {messages} from './messages';
import {usePreferences} from './usePreferences';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  pt: 'Português',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
};

export const DisplaySettings: FC = () => {
  const text = useText();
  const [preferences, change] = usePreferences();
  return (
    <Section title={text(messages.display)}>
      <Picker
        label={text(messages.language)}
        choices={[
          {value: null, label: text(messages['language.phone'])},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={preferences.language}
        onChange={language => change({language})}
      />
      <Field label={text(messages.units)}>
        <Segments
          label={text(messages.units)}
          choices={UNIT_SYSTEMS.map(value => ({
            value,
            label: text(messages[`units.${value}`]),
          }))}
          value={preferences.units}
          onChange={units => change({units})}
        />
      </Field>
      <Field label={text(messages.night)} hint={text(messages['night.hint'])}>
        <Segments
          label={text(messages.night)}
          choices={NIGHT_MODES.map(value => ({
            value,
            label: text(messages[`night.${value}`]),
          }))}
          value={preferences.nightMode}
          onChange={nightMode => change({nightMode})}
        />
      </Field>
    </Section>
  );
};
