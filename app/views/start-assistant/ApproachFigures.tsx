import {type Approach, timeToBurnS} from '@sailtrack/core/start';
import type {FC} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet} from '../../theme';
import {Figure} from '../../ui/Figure';
import {messages} from './messages';

const useSheet = themedSheet(({colors}) => ({
  figures: {flexDirection: 'row', gap: 12},
  distance: {
    flex: 3,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  over: {borderColor: colors.danger, backgroundColor: colors.dangerFill},
  times: {flex: 2, gap: 2},
}));

interface ApproachFiguresProps {
  approach: Approach | null;
  secondsToGun: number | null;
}

export const ApproachFigures: FC<ApproachFiguresProps> = ({
  approach,
  secondsToGun,
}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const over = !!approach && approach.distanceM < 0;
  const burnS =
    approach && secondsToGun !== null
      ? timeToBurnS(approach, secondsToGun)
      : null;
  const late = burnS !== null && Math.round(burnS) < 0;
  const distance = format.number(approach && approach.distanceM);

  const time = (seconds: number | null) => ({
    size: 40,
    value: format.number(seconds === null ? null : Math.abs(seconds)),
    unit: seconds === null ? undefined : text(messages.seconds),
  });

  return (
    <View style={sheet.figures}>
      <Figure
        centered
        size={distance.length > 3 ? 44 : 76}
        label={text(over ? messages.over : messages.distance)}
        color={over ? 'onDanger' : undefined}
        value={distance}
        unit={approach ? text(messages.metres) : undefined}
        style={[sheet.distance, over && sheet.over]}
      />
      <View style={sheet.times}>
        <Figure
          label={text(messages.timeToLine)}
          {...time(approach && approach.timeToLineS)}
        />
        <Figure
          label={text(late ? messages.late : messages.timeToBurn)}
          color={late ? 'danger' : undefined}
          {...time(burnS)}
        />
      </View>
    </View>
  );
};
