import type {SailEdits} from '@sailtrack/core/analysis';
import {isoTime} from '@sailtrack/core/time';
import {LRUCache} from 'lru-cache';
import type {Context} from '../context';
import {findSource, type Source} from '../sails/selection';
import {disclosureOf} from '../sails/summaries';
import {maxBytesOf} from '../sails/tracks';

export interface Pin {
  at: string | null;
  clockShiftMs: number;
}

/** Cutting a track takes far longer than reading its comments. The key names all that a cut is made from. */
const spansByCut = new LRUCache<string, {fromMs: number; toMs: number}[]>({
  maxSize: 200_000,
  sizeCalculation: spans => spans.length + 10,
});

const spansOf = async ({db, workers}: Context, source: Source) => {
  const key = `${source.trackId} ${source.audience} ${source.madeFrom}`;
  const spans =
    spansByCut.get(key) ??
    (await workers.run('discloseSpans', maxBytesOf(source), () =>
      disclosureOf(db, source),
    ));
  spansByCut.set(key, spans);
  return spans;
};

/**
 * A sail's moments as this viewer has them: only those on the track that they get. So a hidden
 * time, and one at which there was no sail, are the same to a reader and to a commenter.
 */
export const momentsOf = async (
  ctx: Context,
  viewerId: string,
  sailId: string | null,
) => {
  const source = sailId
    ? await findSource(ctx.db, viewerId, sailId)
    : undefined;
  const spans = source ? await spansOf(ctx, source) : [];
  const {clockShiftMs = 0}: Partial<SailEdits> = JSON.parse(
    source?.edits ?? '{}',
  );

  const seen = (pin: Pin) => {
    const t = Date.parse(pin.at ?? '') + clockShiftMs - pin.clockShiftMs;
    return spans.some(({fromMs, toMs}) => fromMs <= t && t <= toMs)
      ? isoTime(t)
      : null;
  };
  return {
    seen,
    pin: (at: string | null): Pin => ({
      at: seen({at, clockShiftMs}),
      clockShiftMs,
    }),
  };
};
