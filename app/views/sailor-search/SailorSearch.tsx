import type {FC} from 'react';
import {FollowButton} from '../../components/sailors/FollowButton';
import {SailorFinder} from '../../components/sailors/SailorFinder';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {messages} from './messages';

export const SailorSearch: FC = () => {
  useTopBar(useText()(messages.title));
  return (
    <SailorFinder>
      {sailor => <FollowButton compact sailor={sailor} />}
    </SailorFinder>
  );
};
