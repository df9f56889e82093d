import type {FC} from 'react';
import {Button} from '../../components/Button';
import {ActionBar, barButton} from '../../components/forms/ActionBar';
import {Column} from '../../components/Layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Text} from '../../components/Text';
import {errorText} from '../../helpers/errorText';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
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
        <Button
          {...action}
          variant={progress ? 'secondary' : 'primary'}
          style={barButton}
        />
      </ActionBar>
    </>
  );
};
