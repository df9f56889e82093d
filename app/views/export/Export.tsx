import type {FC} from 'react';
import {errorText} from '../../locale/errorText';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {Page} from '../../ui/Page';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {Progress} from './Progress';
import {useExport} from './useExport';

export const Export: FC = () => {
  const text = useText();
  const signedIn = useStoreState(selectSignedIn);
  const {progress, result, error, start, cancel, share} = useExport();
  useTopBar(text(messages.title));

  const idle = result
    ? {label: text(messages.share), onPress: () => share(result)}
    : {label: text(messages.start), onPress: start};
  const action = progress
    ? {label: text(common.cancel), onPress: cancel}
    : idle;

  return (
    <>
      <Page>
        <Column padded gap={16}>
          <Text>{text(signedIn ? messages.about : messages.aboutGuest)}</Text>
          <Text color="textMuted">{text(messages.whole)}</Text>
        </Column>
      </Page>
      {progress && <Progress {...progress} />}
      {result && <Notice icon="check" text={text(messages.ready)} />}
      {!!result?.missing && (
        <Notice
          tone="warning"
          text={text(messages.missing, {count: result.missing})}
        />
      )}
      {!!error && <Notice tone="error" text={errorText(error)} />}
      <ActionBar>
        <Button grow {...action} variant={progress ? 'secondary' : 'primary'} />
      </ActionBar>
    </>
  );
};
