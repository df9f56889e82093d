import {
  analyseSail,
  type SailEdits,
  sailSeries,
} from '@sailtrack/core/analysis';
import {type Track, trackBounds} from '@sailtrack/core/track';
import {useMemo} from 'react';
import {messages as sailMessages} from '../../components/sails/messages';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {messages} from './messages';
import type {CardContent} from './parts/card';

const TRACK_POINTS = 1200;

/** Worked out afresh from the cut track, since the sail's own figures would measure the hidden part. */
export const useCardContent = (
  title: string,
  visible: Track,
  edits: Partial<SailEdits>,
): Omit<CardContent, 'photoUri'> | null => {
  const text = useText();
  const format = useFormat();
  return useMemo(() => {
    const analysed = analyseSail(visible, edits);
    if (!analysed) {
      return null;
    }
    const {tacks} = analysed;
    return {
      title,
      date: format.date(analysed.startedAt),
      figures: [
        {
          label: text(sailMessages.distance),
          value: format.distance(analysed.distanceNm),
        },
        {
          label: text(sailMessages.duration),
          value: format.clock(analysed.durationS),
        },
        {
          label: text(sailMessages.topSpeed),
          value: format.speed(analysed.maxSogKn),
        },
        tacks > 0
          ? {label: text(sailMessages.tacks), value: format.number(tacks)}
          : {
              label: text(messages.averageSpeed),
              value: format.speed(
                (analysed.distanceNm * 3600) / (analysed.durationS || 1),
              ),
            },
      ],
      series: sailSeries(analysed, TRACK_POINTS),
      bounds: trackBounds(visible)!,
    };
  }, [title, visible, edits, text, format]);
};
