import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {deleteArea, resumeArea} from '../../services/chartAreas';
import type {ChartArea} from '../../store/chartAreas';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';
import {useAreaWords} from './useAreaWords';

const LOOKS = {
  saved: 'check-circle-outline',
  saving: 'progress-download',
  stalled: 'alert-circle-outline',
} as const;

interface AreaRowProps {
  area: ChartArea;
  onPress: () => void;
}

export const AreaRow: FC<AreaRowProps> = ({area, onPress}) => {
  const text = useText();
  const format = useFormat();
  const words = useAreaWords();
  const {askBefore} = useDialogs();
  const name = words.name(area.bounds);
  const unfinished = area.stalled ? 'stalled' : 'saving';
  const state = area.progress < 1 ? unfinished : 'saved';

  const remove = () =>
    askBefore(() => deleteArea(area.id), {
      title: text(messages.deleteTitle),
      message: text(messages.deleteMessage),
      confirmLabel: text(common.delete),
      danger: true,
    });

  return (
    <ListRow
      icon={LOOKS[state]}
      title={name}
      subtitle={text(messages[state], {
        extent: words.extent(area.bounds),
        size: words.size(area.bytes),
        date: format.date(area.savedAt),
        progress: Math.floor(area.progress * 100) / 100,
      })}
      onPress={onPress}
      trailing={
        <Row gap={0}>
          {state === 'stalled' && (
            <IconButton
              icon="refresh"
              label={text(common.retry)}
              onPress={() => resumeArea(area.id)}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={text(messages.delete, {name})}
            onPress={remove}
          />
        </Row>
      }
    />
  );
};
