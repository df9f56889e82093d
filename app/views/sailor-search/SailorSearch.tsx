import type {ListedSailor} from '@sailtrack/core/api/social';
import type {FC} from 'react';
import {FollowButton} from '../../components/sailors/FollowButton';
import {SailorFinder} from '../../components/sailors/SailorFinder';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {messages} from './messages';

const renderSailor = (sailor: ListedSailor) => (
  <SailorRow sailor={sailor}>
    <FollowButton compact sailor={sailor} />
  </SailorRow>
);

export const SailorSearch: FC = () => {
  useTopBar(useText()(messages.title));
  return <SailorFinder renderSailor={renderSailor} />;
};
