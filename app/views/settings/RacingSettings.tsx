import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {Toggle} from '../../ui/forms/Toggle';
import {BowOffset} from './BowOffset';
import {messages} from './messages';
import {usePreferences} from './usePreferences';

export const RacingSettings: FC = () => {
  const text = useText();
  const {confirm} = useDialogs();
  const [{startAssistEnabled}, change] = usePreferences();

  const confirmClassRules = () =>
    confirm({
      title: text(messages['startAssistant.warningTitle']),
      message: text(messages['startAssistant.warning']),
      confirmLabel: text(messages['startAssistant.confirm']),
    });

  return (
    <Section title={text(messages.racing)}>
      <Toggle
        label={text(messages.startAssistant)}
        hint={text(messages['startAssistant.hint'])}
        value={startAssistEnabled}
        onChange={async on =>
          change({startAssistEnabled: on && (await confirmClassRules())})
        }
      />
      <BowOffset />
    </Section>
  );
};
