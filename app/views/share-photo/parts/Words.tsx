import type {FC} from 'react';
import {G, Text} from 'react-native-svg';
import {svgFontFamily} from '../../../theme/font';
import {LogoShape} from '../../../ui/icons/Logo';
import {useCard} from './card';
import {fitText} from './fitText';

export interface Placed {
  x: number;
  y: number;
  /** The most room that it may take. */
  width: number;
  anchor?: 'start' | 'middle' | 'end';
}

interface WordsProps extends Placed {
  text: string;
  size: number;
  muted?: boolean;
  italic?: boolean;
}

export const Words: FC<WordsProps> = ({
  x,
  y,
  width,
  anchor,
  muted,
  italic,
  ...line
}) => {
  const {ink} = useCard();
  const {text, size} = fitText(line.text, line.size, width);
  const font = {
    x,
    y,
    fontSize: size,
    fontFamily: svgFontFamily,
    fontWeight: muted ? '500' : '700',
    fontStyle: italic ? 'italic' : 'normal',
    textAnchor: anchor,
  } as const;
  return (
    <>
      {ink.halo && (
        <Text
          {...font}
          fill="none"
          stroke={ink.halo}
          strokeWidth={2}
          strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...font} fill={muted ? ink.muted : ink.text}>
        {text}
      </Text>
    </>
  );
};

/** The sail's title, with its date under it. */
export const Heading: FC<Placed & {size?: number; italic?: boolean}> = ({
  size = 22,
  italic,
  ...placed
}) => {
  const {title, date} = useCard();
  return (
    <>
      <Words {...placed} text={title} size={size} italic={italic} />
      <Words {...placed} y={placed.y + 17} text={date} size={11} muted />
    </>
  );
};

const BRAND_WIDTH = 76;
const BRAND_SHIFT = {start: 0, middle: BRAND_WIDTH / 2, end: BRAND_WIDTH};

/** The logo and the app's name. */
export const Brand: FC<Omit<Placed, 'width'>> = ({x, y, anchor = 'start'}) => {
  const {ink} = useCard();
  return (
    <G transform={`translate(${x - BRAND_SHIFT[anchor]} ${y})`}>
      <G transform="translate(-2 -18) scale(0.2)">
        <LogoShape boatColor={ink.text} trackColor={ink.track} />
      </G>
      <Words x={21} y={0} width={70} text="Sailtrack" size={13} />
    </G>
  );
};
