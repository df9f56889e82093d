import {createSelector} from '@reduxjs/toolkit';
import {emptySeason, seasonShare, sumSeasons} from '@sailtrack/core/summary';
import {selectMySails} from '../../services/library';

/** This year, and each other with a sail. Counted on the phone, they include sails not yet uploaded. */
export const selectMySeasons = createSelector([selectMySails], sails =>
  sumSeasons([
    emptySeason(new Date().getFullYear()),
    ...sails
      .filter(({sample, points}) => !sample && points > 0)
      .map(seasonShare),
  ]),
);
