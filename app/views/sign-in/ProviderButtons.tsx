import type {Provider} from '@sailtrack/core/api/accounts';
import {type FC, useState} from 'react';
import {OWN_SERVER_URL} from '../../device/serverAddress';
import {canAskProvider} from '../../device/signIn';
import {keysOf} from '../../helpers/keysOf';
import {useText} from '../../locale/text';
import {signInWithProvider} from '../../services/session';
import {selectServerUrl} from '../../store/session';
import {useSignInOptionsQuery} from '../../store/signInApi';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Column} from '../../ui/Layout';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

const NAMES: Record<Provider, string> = {
  apple: 'Apple',
  google: 'Google',
  facebook: 'Facebook',
};

export const ProviderButtons: FC = () => {
  const text = useText();
  const serverUrl = useStoreState(selectServerUrl);
  const options = useSignInOptionsQuery(serverUrl).currentData;
  const [asking, setAsking] = useState<Provider | null>(null);

  const obstacleTo = (provider: Provider) => {
    if (options?.providers?.includes(provider) === false) {
      return messages.providerNotSetUp;
    }
    return serverUrl === OWN_SERVER_URL && canAskProvider(provider)
      ? null
      : messages.providerElsewhere;
  };

  const ask = async (provider: Provider) => {
    setAsking(provider);
    await signInWithProvider(provider).catch(showError);
    setAsking(null);
  };

  return (
    <Column padded gap={8}>
      {keysOf(NAMES).map(provider => {
        const obstacle = obstacleTo(provider);
        return (
          <Button
            key={provider}
            variant="secondary"
            compact={!!obstacle}
            icon={provider}
            label={text(obstacle ?? messages.provider, {
              provider: NAMES[provider],
            })}
            busy={asking === provider}
            disabled={!!obstacle || !!asking}
            onPress={() => ask(provider)}
          />
        );
      })}
    </Column>
  );
};
