import {skipToken} from '@reduxjs/toolkit/query';
import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {useShownComments} from '../../services/social';
import {selectSignedIn} from '../../store/session';
import {useSailCommentsQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import type {TimeMark} from '../../ui/charts/TimeMarks';

/** The sail's post, if it has one, and the comments on its moments in the order in which they were sailed. */
export const usePinnedComments = (sailId: string, wanted: boolean) => {
  const signedIn = useStoreState(selectSignedIn);
  const {data} = useSailCommentsQuery(signedIn && wanted ? sailId : skipToken);
  const post = data?.post ?? null;
  const comments = useShownComments(data?.items, post?.id ?? null);
  return useMemo(() => {
    const pinned = sortBy(
      comments?.flatMap(comment =>
        comment.at ? {...comment, t: Date.parse(comment.at)} : [],
      ),
      't',
    );
    const marks = pinned.map(({t}): TimeMark => ({t, head: 'comment'}));
    return {post, pinned, marks};
  }, [comments, post]);
};
