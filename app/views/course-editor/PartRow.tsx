import type {FC} from 'react';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {type Draft, withMarkEarlier, without} from './draft';
import {messages} from './messages';
import {buoyName, partName} from './names';

interface PartRowProps {
  draft: Draft;
  index: number;
  onChange: (draft: Draft) => void;
}

const useSheet = themedSheet(({colors}) => ({
  part: {
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.surface,
  },
  name: {width: 72},
}));

export const PartRow: FC<PartRowProps> = ({draft, index, onChange}) => {
  const text = useText();
  const sheet = useSheet();
  const part = draft.parts[index];
  const name = partName(text, part, index);
  const isMark = part.kind === 'mark';
  const chosenEnd = draft.slot?.[0] === index ? draft.slot[1] : null;
  const isBegun = part.buoys.some(Boolean);
  return (
    <Column role="group" aria-label={name} gap={2} style={sheet.part}>
      <Row gap={6}>
        <Text variant="strong" style={sheet.name}>
          {name}
        </Text>
        {part.buoys.map((buoy, end) => (
          <Button
            key={end}
            grow
            compact
            variant={end === chosenEnd ? 'primary' : 'secondary'}
            icon={buoy ? undefined : 'plus'}
            label={buoyName(text, part, end)}
            onPress={() => onChange({...draft, slot: [index, end]})}
          />
        ))}
        <Row gap={0}>
          {isMark && index > 1 && (
            <IconButton
              icon="arrow-up"
              label={text(messages.earlier, {part: name})}
              onPress={() => onChange(withMarkEarlier(draft, index))}
            />
          )}
          <IconButton
            icon="close"
            color="danger"
            disabled={!isMark && !isBegun}
            label={text(messages.remove, {part: name})}
            onPress={() => onChange(without(draft, index))}
          />
        </Row>
      </Row>
      {part.kind === 'finish' && !isBegun && (
        <Text variant="caption">{text(messages.finishAtStart)}</Text>
      )}
    </Column>
  );
};
