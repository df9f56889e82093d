import type {FC} from 'react';
import {FollowButton} from '../../components/sailors/FollowButton';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {selectShownSailors} from '../../services/social';
import {useSuggestionsQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {messages} from './messages';

/** Nothing until there is someone to suggest: the feed stands without it. */
export const Suggestions: FC = () => {
  const text = useText();
  const {data} = useSuggestionsQuery();
  const sailors = useStoreState(state =>
    selectShownSailors(state, data?.items, 'other'),
  );
  return (
    !!sailors?.length && (
      <Section flush title={text(messages.suggestions)}>
        {sailors.map(sailor => (
          <SailorRow key={sailor.id} sailor={sailor}>
            <FollowButton compact sailor={sailor} />
          </SailorRow>
        ))}
      </Section>
    )
  );
};
