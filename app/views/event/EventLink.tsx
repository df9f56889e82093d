import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import type {EventProps} from '../../components/race/useEvent';
import {Text} from '../../components/Text';
import {showError} from '../../components/Toast';
import {shareLink} from '../../device/share';
import {useText} from '../../helpers/locale';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

export const EventLink: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const url = `${useStoreState(selectServerUrl)}/app/events/${eventId}`;
  return (
    <Section title={text(messages.link)}>
      <Text selectable variant="caption">
        {url}
      </Text>
      {shareLink && (
        <Button
          variant="plain"
          icon="share-variant-outline"
          label={text(messages.shareLink)}
          onPress={() => shareLink?.(url).catch(showError)}
        />
      )}
    </Section>
  );
};
