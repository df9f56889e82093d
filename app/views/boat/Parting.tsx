import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {messages} from './messages';

interface PartingProps {
  kind: 'delete' | 'leave';
  name: string;
  act: () => Promise<void>;
}

/** The button that takes a boat off my list, after asking. */
export const Parting: FC<PartingProps> = ({kind, name, act}) => {
  const text = useText();
  const {askBefore} = useDialogs();
  const {close} = useNavigation();
  const label = text(messages[kind]);
  const part = () =>
    askBefore(() => act().then(close), {
      title: text(messages[`${kind}.title`], {name}),
      message: text(messages[`${kind}.message`]),
      confirmLabel: label,
      danger: true,
    });
  return (
    <Section>
      <Button variant="plainDanger" label={label} onPress={part} />
    </Section>
  );
};
