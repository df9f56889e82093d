import type {FC} from 'react';
import type {Message} from '../../i18n/scopedMessages';
import {type Ink, INKS} from '../../theme/cardInks';
import * as clear from './cards/transparent';
import * as filled from './cards/withBackground';
import {messages} from './messages';

export interface CardStyle {
  name: Message;
  ink: Ink;
  Drawing: FC;
}

const style = (name: Message, ink: Ink, Drawing: FC): CardStyle => ({
  name,
  ink,
  Drawing,
});

export const OWN_PHOTO = style(
  messages['style.photo'],
  INKS.photo,
  filled.PhotoCard,
);

export const WITH_BACKGROUND = [
  style(messages['style.chart'], INKS.chart, filled.ChartCard),
  style(messages['style.night'], INKS.night, filled.NightCard),
  style(messages['style.compass'], INKS.compass, filled.CompassCard),
  style(messages['style.logbook'], INKS.logbook, filled.LogbookCard),
  OWN_PHOTO,
  style(messages['style.sunset'], INKS.sunset, filled.SunsetCard),
  style(messages['style.blueprint'], INKS.blueprint, filled.BlueprintCard),
  style(messages['style.signals'], INKS.signals, filled.SignalsCard),
  style(messages['style.instrument'], INKS.instrument, filled.InstrumentCard),
  style(messages['style.postcard'], INKS.postcard, filled.PostcardCard),
];

export const TRANSPARENT = [
  style(messages['style.classic'], INKS.orange, clear.ClassicCard),
  style(messages['style.ink'], INKS.black, clear.InkCard),
  style(messages['style.headline'], INKS.yellow, clear.HeadlineCard),
  style(messages['style.corner'], INKS.white, clear.CornerCard),
  style(messages['style.badge'], INKS.white, clear.BadgeCard),
  style(messages['style.speed'], INKS.white, clear.SpeedCard),
  style(messages['style.sides'], INKS.white, clear.SidesCard),
  style(messages['style.trace'], INKS.orange, clear.TraceCard),
  style(messages['style.neon'], INKS.neon, clear.NeonCard),
  style(messages['style.label'], INKS.label, clear.LabelCard),
];
