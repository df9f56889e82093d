import type {SeriesPoint} from '@sailtrack/core/analysis';
import type {Bounds} from '@sailtrack/core/track';
import {createContext, useContext} from 'react';
import type {Ink} from '../../../theme/cardInks';

/** Every style is drawn on this page, and scaled from it. */
export const CARD = {width: 360, height: 450};

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
): Box => ({x, y, width, height});

export interface CardFigure {
  label: string;
  value: string;
}

/** What a share image says. All of it comes from the part of the sail that others may see. */
export interface CardContent {
  title: string;
  date: string;
  /** Distance first. */
  figures: CardFigure[];
  series: SeriesPoint[][];
  bounds: Bounds;
  photoUri: string | null;
}

export const CardContext = createContext<(CardContent & {ink: Ink}) | null>(
  null,
);

export const useCard = () => useContext(CardContext)!;
