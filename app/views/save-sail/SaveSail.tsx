import type {FC} from 'react';
import {Page} from '../../components/Page';
import {Empty} from '../../components/states/Empty';
import {Loaded} from '../../components/states/Loaded';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {messages} from './messages';
import {OtherEndings} from './OtherEndings';
import {SaveForm} from './SaveForm';
import {useDraft} from './useDraft';

export const SaveSail: FC = () => {
  const text = useText();
  useTopBar(text(messages.screen));
  return (
    <Loaded query={useDraft()}>
      {draft =>
        draft ? (
          <SaveForm draft={draft} />
        ) : (
          <Page>
            <Empty icon="satellite-variant" text={text(messages.nothing)} />
            <OtherEndings />
          </Page>
        )
      }
    </Loaded>
  );
};
