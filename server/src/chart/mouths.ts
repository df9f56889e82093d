import {distanceToSegmentM, type Point} from '@sailtrack/core/geo';

type Side = [Point, Point];

/** In the stored tile's units, to which both shapes were rounded. */
const TOUCHING = 1.2;
const SQUARE = 128;

const sidesOf = (rings: Point[][]) =>
  rings.flatMap(ring => ring.slice(1).map((to, i): Side => [ring[i], to]));

const middleOf = ([a, b]: Side) => ({x: (a.x + b.x) / 2, y: (a.y + b.y) / 2});

const squareOf = (units: number) => Math.floor(units / SQUARE);

const squaresBetween = (a: number, b: number) => {
  const first = squareOf(Math.min(a, b) - TOUCHING);
  const count = squareOf(Math.max(a, b) + TOUCHING) - first + 1;
  return Array.from({length: count}, (_, i) => first + i);
};

const joined = (sides: Side[]) => {
  const lines: Point[][] = [];
  for (const [from, to] of sides) {
    if (lines.at(-1)?.at(-1) !== from) {
      lines.push([from]);
    }
    lines[lines.length - 1].push(to);
  }
  return lines;
};

/**
 * Where estuaries meet the sea: the sides that they share with the land's outline. OpenStreetMap
 * closes its coast across them, which would draw as a wall between Sydney's Heads.
 */
export const findMouths = (estuaries: Point[][], land: Point[][]) => {
  const sides = sidesOf(estuaries);
  const bySquare = new Map<string, Side[]>();
  for (const side of sides) {
    const {x, y} = middleOf(side);
    const key = `${squareOf(x)} ${squareOf(y)}`;
    bySquare.set(key, [...(bySquare.get(key) ?? []), side]);
  }

  const mouths = new Set<Side>();
  for (const [a, b] of sidesOf(land)) {
    for (const x of squaresBetween(a.x, b.x)) {
      for (const y of squaresBetween(a.y, b.y)) {
        bySquare
          .get(`${x} ${y}`)
          ?.filter(side => distanceToSegmentM(middleOf(side), a, b) < TOUCHING)
          .forEach(side => mouths.add(side));
      }
    }
  }
  return joined(sides.filter(side => mouths.has(side)));
};
