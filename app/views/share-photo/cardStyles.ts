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

export const OWN_PHOTO: CardStyle = {
  name: messages['style.photo'],
  ink: INKS.photo,
  Drawing: filled.PhotoCard,
};

export const WITH_BACKGROUND: CardStyle[] = [
  {name: messages['style.chart'], ink: INKS.chart, Drawing: filled.ChartCard},
  {name: messages['style.night'], ink: INKS.night, Drawing: filled.NightCard},
  {
    name: messages['style.compass'],
    ink: INKS.compass,
    Drawing: filled.CompassCard,
  },
  {
    name: messages['style.logbook'],
    ink: INKS.logbook,
    Drawing: filled.LogbookCard,
  },
  OWN_PHOTO,
  {
    name: messages['style.sunset'],
    ink: INKS.sunset,
    Drawing: filled.SunsetCard,
  },
  {
    name: messages['style.blueprint'],
    ink: INKS.blueprint,
    Drawing: filled.BlueprintCard,
  },
  {
    name: messages['style.signals'],
    ink: INKS.signals,
    Drawing: filled.SignalsCard,
  },
  {
    name: messages['style.instrument'],
    ink: INKS.instrument,
    Drawing: filled.InstrumentCard,
  },
  {
    name: messages['style.postcard'],
    ink: INKS.postcard,
    Drawing: filled.PostcardCard,
  },
];

export const TRANSPARENT: CardStyle[] = [
  {
    name: messages['style.classic'],
    ink: INKS.orange,
    Drawing: clear.ClassicCard,
  },
  {name: messages['style.ink'], ink: INKS.black, Drawing: clear.InkCard},
  {
    name: messages['style.headline'],
    ink: INKS.yellow,
    Drawing: clear.HeadlineCard,
  },
  {name: messages['style.corner'], ink: INKS.white, Drawing: clear.CornerCard},
  {name: messages['style.badge'], ink: INKS.white, Drawing: clear.BadgeCard},
  {name: messages['style.speed'], ink: INKS.white, Drawing: clear.SpeedCard},
  {name: messages['style.sides'], ink: INKS.white, Drawing: clear.SidesCard},
  {name: messages['style.trace'], ink: INKS.orange, Drawing: clear.TraceCard},
  {name: messages['style.neon'], ink: INKS.neon, Drawing: clear.NeonCard},
  {name: messages['style.label'], ink: INKS.label, Drawing: clear.LabelCard},
];
