import type {FC} from 'react';
import type {EventProps} from '../../components/race/useEvent';
import {shareLink} from '../../device/share';
import {useText} from '../../locale/text';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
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
