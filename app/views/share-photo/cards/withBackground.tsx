import {
  Circle,
  Defs,
  Image,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {INKS, SUNSET_SKY} from '../../../theme/cardInks';
import {dayChartColors, nightChartColors} from '../../../theme/chartColors';
import {box, CARD, useCard} from '../parts/card';
import {Figures} from '../parts/Figures';
import {AirmailEdge, Rose, Ruling, SignalHoist} from '../parts/ornaments';
import {Route} from '../parts/Route';
import {Brand, Heading} from '../parts/Words';

export const ChartCard = () => (
  <>
    <Ruling squared gap={60} />
    <Route coast={dayChartColors} within={box(36, 30, 288, 270)} />
    <Rect {...box(0, 330, 360, 120)} fill={dayChartColors.halo} />
    <Heading x={20} y={360} width={230} />
    <Brand x={340} y={360} anchor="end" />
    <Figures x={20} y={406} width={330} columns={4} />
  </>
);

export const NightCard = () => (
  <>
    <Route
      glow
      coast={nightChartColors}
      within={box(36, 90, 288, 240)}
      width={2}
    />
    <Rect {...box(0, 0, 360, 68)} fill={INKS.night.ground} />
    <Rect {...box(0, 356, 360, 94)} fill={INKS.night.ground} />
    <Heading x={180} y={34} width={320} anchor="middle" />
    <Figures x={12} y={378} width={336} columns={4} anchor="middle" />
    <Brand x={180} y={434} anchor="middle" />
  </>
);

export const CompassCard = () => (
  <>
    <Heading x={180} y={36} width={320} anchor="middle" />
    <Rose x={180} y={214} radius={130} color={INKS.compass.detail} />
    <Route within={box(98, 132, 164, 164)} width={2} />
    <Figures x={12} y={376} width={336} columns={4} anchor="middle" />
    <Brand x={180} y={434} anchor="middle" />
  </>
);

export const LogbookCard = () => (
  <>
    <Ruling gap={22.5} />
    <Path d="M44 0V450" stroke={INKS.logbook.track} strokeWidth={0.7} />
    <Heading x={56} y={42} width={286} italic />
    <Figures
      x={56}
      y={109}
      width={100}
      columns={1}
      size={20}
      rowHeight={67.5}
    />
    <Route dashed within={box(170, 100, 166, 280)} width={1.8} />
    <Brand x={340} y={424} anchor="end" />
  </>
);

export const PhotoCard = () => {
  const {photoUri, ink} = useCard();
  return (
    <>
      {photoUri && (
        <Image
          {...CARD}
          href={{uri: photoUri}}
          preserveAspectRatio="xMidYMid slice"
        />
      )}
      <Defs>
        <LinearGradient id="shade" x2="0" y2="1">
          <Stop offset={0.45} stopColor={ink.detail} stopOpacity={0} />
          <Stop offset={1} stopColor={ink.detail} stopOpacity={0.8} />
        </LinearGradient>
      </Defs>
      <Rect {...CARD} fill="url(#shade)" />
      <Brand x={20} y={34} />
      <Route within={box(236, 250, 104, 124)} width={2} />
      <Heading x={20} y={356} width={206} />
      <Figures x={20} y={406} width={330} columns={4} />
    </>
  );
};

export const SunsetCard = () => (
  <>
    <Defs>
      <LinearGradient id="sky" x2="0" y2="1">
        {SUNSET_SKY.map((color, index) => (
          <Stop key={color} offset={index / 2} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
    <Rect {...box(0, 0, 360, 310)} fill="url(#sky)" />
    <Circle cx={290} cy={306} r={40} fill={INKS.sunset.detail} />
    <Rect {...box(0, 306, 360, 144)} fill={INKS.sunset.ground} />
    <Path
      d="M254 314h72M266 323h48M278 332h24"
      stroke={INKS.sunset.detail}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Brand x={340} y={34} anchor="end" />
    <Route within={box(36, 48, 230, 220)} />
    <Heading x={20} y={358} width={320} />
    <Figures x={20} y={406} width={330} columns={4} />
  </>
);

export const BlueprintCard = () => (
  <>
    <Ruling squared gap={15} />
    <Route within={box(45, 40, 270, 240)} width={1.5} />
    <Rect {...box(15, 300, 330, 135)} fill={INKS.blueprint.ground} />
    <Path
      d="M15 15H345V435H15ZM15 300H345M15 348H345M240 348V435"
      fill="none"
      stroke={INKS.blueprint.text}
    />
    <Heading x={26} y={323} width={308} size={18} />
    <Figures x={26} y={364} width={214} columns={2} size={16} rowHeight={40} />
    <Brand x={292} y={398} anchor="middle" />
  </>
);

export const SignalsCard = () => (
  <>
    <SignalHoist x={22} />
    <Heading x={100} y={44} width={244} />
    <Route within={box(110, 86, 220, 210)} width={3} />
    <Figures x={100} y={328} width={244} columns={2} size={20} />
    <Brand x={100} y={432} />
  </>
);

export const InstrumentCard = () => (
  <>
    <Rect {...box(16, 16, 328, 418)} rx={18} fill={INKS.instrument.detail} />
    <Path
      d="M16 72H344M16 144H344M16 216H344M180 72V216"
      stroke={INKS.instrument.text}
      strokeWidth={1.5}
    />
    <Heading x={30} y={44} width={300} size={18} />
    <Figures
      x={16}
      y={92}
      width={328}
      columns={2}
      size={34}
      rowHeight={72}
      anchor="middle"
    />
    <Route within={box(44, 234, 272, 160)} width={2} />
    <Brand x={330} y={422} anchor="end" />
  </>
);

export const PostcardCard = () => (
  <>
    <Rect {...CARD} fill={dayChartColors.water} />
    <Route coast={dayChartColors} within={box(52, 52, 256, 186)} width={2} />
    <Path
      d="M0 0H360V450H0ZM28 28V262H332V28Z"
      fillRule="evenodd"
      fill={INKS.postcard.ground}
    />
    <Rect
      {...box(28, 28, 304, 234)}
      fill="none"
      stroke={INKS.postcard.detail}
    />
    <AirmailEdge />
    <Heading x={28} y={296} width={304} italic />
    <Figures x={28} y={346} width={200} columns={2} size={16} />
    <Circle
      cx={282}
      cy={376}
      r={47}
      fill="none"
      stroke={INKS.postcard.detail}
      strokeDasharray="3 3"
    />
    <Brand x={282} y={382} anchor="middle" />
  </>
);
