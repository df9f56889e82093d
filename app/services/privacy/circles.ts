import {createSelector} from '@reduxjs/toolkit';
import {hiddenCircles} from '@sailtrack/core/privacy';
import isEqual from 'lodash/isEqual';
import {selectMe} from '../session';

/** What my zone hides, a change that has yet to reach the server included. */
export const selectMyCircles = createSelector(
  [selectMe],
  me => hiddenCircles(me),
  {
    memoizeOptions: {resultEqualityCheck: isEqual},
  },
);
