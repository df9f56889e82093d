import {orderAt} from '@sailtrack/core/fleet';
import type {FC} from 'react';
import {View} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER, RADIUS, themedSheet, TOUCH_TARGET, useTheme} from '../../theme';
import type {Choice} from '../../ui/choosers';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {MIDDLE, type Pair, type Picks, type Scene} from './scene';

const useSheet = themedSheet(({colors}) => ({
  bar: {paddingHorizontal: GUTTER},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '36%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  chip: {
    paddingVertical: 5,
    paddingLeft: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  swatch: {width: 10, height: 10, borderRadius: 5},
  name: {flexGrow: 1, flexShrink: 1, fontSize: 14},
}));

interface BoatChooserProps {
  title: string;
  color: 'accent' | 'rival';
  choices: Choice<string>[];
  value: string;
  onChange: (value: string) => void;
}

const BoatChooser: FC<BoatChooserProps> = ({color, onChange, ...question}) => {
  const sheet = useSheet();
  const {colors} = useTheme();
  const {choose} = useDialogs();
  const {title, choices, value} = question;
  const {label} = choices.find(choice => choice.value === value)!;
  const ask = async () => {
    const picked = await choose(question);
    return picked && onChange(picked);
  };
  return (
    <Touchable
      aria-label={`${title}: ${label}`}
      onPress={ask}
      style={sheet.target}>
      <Row gap={6} style={sheet.chip}>
        <View style={[sheet.swatch, {backgroundColor: colors[color]}]} />
        <Text variant="strong" numberOfLines={1} style={sheet.name}>
          {label}
        </Text>
        <Icon name="menu-down" color="textMuted" />
      </Row>
    </Touchable>
  );
};

interface PairBarProps {
  scene: Scene;
  pair: Pair;
  onPick: (picks: Picks) => void;
}

/** Whose race it is, and against whom. */
export const PairBar: FC<PairBarProps> = ({scene, pair, onPick}) => {
  const text = useText();
  const {duel, hasMiddle} = scene;
  const order = duel ? orderAt(duel.race, Infinity) : [];
  const boats = scene.choices.map(({id, name}) => {
    const index = order.findIndex(({boat}) => boat.id === id);
    const place = {place: index + 1, count: order.length};
    const hint = order[index]?.finished
      ? text(messages.placed, place)
      : undefined;
    return {value: id, label: name, hint};
  });
  const boatId = pair.boat.id;
  const rivalId = pair.rival?.id ?? MIDDLE;
  return (
    <Row gap={8} style={useSheet().bar}>
      <BoatChooser
        title={text(messages.boat)}
        color="accent"
        choices={boats}
        value={boatId}
        onChange={id =>
          onPick({boatId: id, rivalId: id === rivalId ? boatId : rivalId})
        }
      />
      <Text variant="caption">{text(messages.versus)}</Text>
      <BoatChooser
        title={text(messages.rival)}
        color="rival"
        choices={[
          ...(hasMiddle ? [{value: MIDDLE, label: text(messages.middle)}] : []),
          ...boats.filter(({value}) => value !== boatId),
        ]}
        value={rivalId}
        onChange={id => onPick({rivalId: id})}
      />
    </Row>
  );
};
