import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {coverOf, type ExposedEnd, type SailEnds} from '../../services/privacy';
import {Toggle} from '../../ui/forms/Toggle';
import {Column, Row} from '../../ui/Layout';
import {thinned} from './cutLines';
import {messages} from './messages';
import {ZonePicture} from './ZonePicture';

interface EndSwitchProps {
  ends: SailEnds;
  end: ExposedEnd;
  hidden: boolean;
  onChange: (hidden: boolean) => void;
  /** Without one, the picture shrinks and stands beside the switch. */
  hint?: string;
}

const sheet = StyleSheet.create({
  wide: {height: 140},
  small: {width: 56, height: 56},
});

/** Shows an end of a sail, and whether it will be hidden. */
export const EndSwitch: FC<EndSwitchProps> = ({
  ends,
  end,
  hidden,
  onChange,
  hint,
}) => {
  const text = useText();
  const shapes = useMemo(
    () => ({track: thinned(ends.track), circles: coverOf(ends, [end]).hidden}),
    [ends, end],
  );
  const Group = hint ? Column : Row;
  return (
    <Group>
      <ZonePicture
        {...shapes}
        off={!hidden}
        style={hint ? sheet.wide : sheet.small}
      />
      <Column grow={!hint}>
        <Toggle
          label={text(messages[`end.${end.which}`])}
          hint={hint}
          value={hidden}
          onChange={onChange}
        />
      </Column>
    </Group>
  );
};
