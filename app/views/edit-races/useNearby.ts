import {useState} from 'react';
import {clampTo, type TimeRange} from '../../ui/charts/playhead';

/** The part of `room` within `reachMs` of where `t` was when the room last changed, or when it was centred. */
export const useNearby = (room: TimeRange, t: number, reachMs: number) => {
  const [middle, setMiddle] = useState({...room, t});
  const centre = () => setMiddle({...room, t});
  if (middle.fromMs !== room.fromMs || middle.toMs !== room.toMs) {
    centre();
  }
  return {
    fromMs: clampTo(room, middle.t - reachMs),
    toMs: clampTo(room, middle.t + reachMs),
    centre,
  };
};
