import {Path, Rect} from 'react-native-svg';
import {speedColor, speedRangeOf} from '../../../components/sails/trackLines';
import {INKS, SIDE_INKS, SPEED_INKS} from '../../../theme/cardInks';
import {box, useCard} from '../parts/card';
import {Figures} from '../parts/Figures';
import {Rose, SpeedTrace} from '../parts/ornaments';
import {Route} from '../parts/Route';
import {Brand, Heading, Words} from '../parts/Words';

export const ClassicCard = () => (
  <>
    <Figures
      x={60}
      y={36}
      width={240}
      columns={1}
      size={26}
      rowHeight={52}
      anchor="middle"
    />
    <Route within={box(90, 246, 180, 150)} width={3} />
    <Brand x={180} y={432} anchor="middle" />
  </>
);

export const InkCard = () => (
  <>
    <Heading x={20} y={40} width={320} />
    <Path d="M20 72H340" stroke={INKS.black.detail} strokeWidth={2} />
    <Route within={box(28, 96, 190, 310)} />
    <Figures
      x={230}
      y={110}
      width={110}
      columns={1}
      size={22}
      rowHeight={62}
      anchor="end"
    />
    <Brand x={340} y={430} anchor="end" />
  </>
);

export const HeadlineCard = () => {
  const {title, figures} = useCard();
  return (
    <>
      <Words
        x={20}
        y={86}
        width={320}
        size={72}
        text={figures[0].value}
        italic
      />
      <Words x={22} y={114} width={316} size={18} text={title} muted />
      <Route within={box(170, 160, 166, 200)} width={3.5} />
      <Figures x={20} y={270} width={130} columns={1} size={22} skip={1} />
      <Brand x={20} y={430} />
    </>
  );
};

export const CornerCard = () => (
  <>
    <Route within={box(22, 336, 84, 92)} width={2} />
    <Brand x={124} y={350} />
    <Figures x={124} y={372} width={180} columns={2} size={14} rowHeight={34} />
  </>
);

export const BadgeCard = () => (
  <>
    <Rose x={180} y={225} radius={160} color={INKS.white.text} />
    <Brand x={180} y={112} anchor="middle" />
    <Route within={box(90, 130, 180, 130)} />
    <Figures
      x={90}
      y={288}
      width={180}
      columns={2}
      size={16}
      rowHeight={36}
      anchor="middle"
    />
  </>
);

export const SpeedCard = () => {
  const range = speedRangeOf(useCard().series);
  return (
    <>
      <Brand x={20} y={34} />
      <Route
        within={box(30, 56, 300, 300)}
        width={4}
        colorOf={({sogKn}) => speedColor(sogKn, range, SPEED_INKS)}
      />
      {SPEED_INKS.map((color, index) => (
        <Rect key={color} {...box(20 + index * 64, 380, 64, 4)} fill={color} />
      ))}
      <Figures x={20} y={406} width={330} columns={4} />
    </>
  );
};

export const SidesCard = () => (
  <>
    <Path d="M8 20V430" stroke={SIDE_INKS.port} strokeWidth={4} />
    <Path d="M352 20V430" stroke={SIDE_INKS.starboard} strokeWidth={4} />
    <Figures x={16} y={34} width={328} columns={4} anchor="middle" />
    <Route
      within={box(40, 84, 280, 270)}
      width={3.5}
      colorOf={({side}) => (side ? SIDE_INKS[side] : INKS.white.track)}
    />
    <Heading x={24} y={408} width={220} size={18} />
    <Brand x={336} y={424} anchor="end" />
  </>
);

export const TraceCard = () => (
  <>
    <Brand x={20} y={34} />
    <Route within={box(230, 22, 110, 120)} width={2} />
    <Heading x={20} y={284} width={320} />
    <SpeedTrace {...box(20, 316, 320, 66)} />
    <Figures x={20} y={406} width={330} columns={4} />
  </>
);

export const NeonCard = () => (
  <>
    <Heading x={180} y={40} width={320} anchor="middle" italic />
    <Route glow within={box(50, 86, 260, 210)} />
    <Figures x={50} y={334} width={260} columns={2} anchor="middle" />
    <Brand x={180} y={434} anchor="middle" />
  </>
);

export const LabelCard = () => (
  <>
    <Rect {...box(14, 300, 332, 136)} rx={8} fill={INKS.label.detail} />
    <Path d="M130 300V436" stroke={INKS.label.muted} strokeDasharray="2 4" />
    <Route within={box(28, 314, 88, 84)} width={2} />
    <Brand x={72} y={425} anchor="middle" />
    <Heading x={144} y={324} width={192} size={16} />
    <Figures x={144} y={364} width={196} columns={2} size={15} rowHeight={37} />
  </>
);
