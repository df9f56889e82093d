import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {Page} from '../../ui/Page';
import {Empty} from '../../ui/states/Empty';
import {Loaded} from '../../ui/states/Loaded';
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
