import {type AnalysedSail, racesOf} from '@sailtrack/core/analysis';
import type {Stretch} from '@sailtrack/core/track';
import {useState} from 'react';

/** The stretch being read. An edit that moves the sail's ends or its races goes back to the whole. */
export const useStretch = (whole: AnalysedSail) => {
  const shape = JSON.stringify([
    whole.startedAt,
    whole.endedAt,
    racesOf(whole),
  ]);
  const [chosen, setChosen] = useState({
    shape,
    stretch: null as Stretch | null,
  });
  return [
    chosen.shape === shape ? chosen.stretch : null,
    (stretch: Stretch | null) => setChosen({shape, stretch}),
  ] as const;
};
