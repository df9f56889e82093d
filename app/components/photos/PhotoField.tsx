import {useField} from 'formik';
import type {FC} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {pickPhotos} from '../../device/photos';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {showError} from '../../ui/Toast';
import {Photo} from './Photo';
import {messages} from './PhotoField.messages';

interface PhotoFieldProps {
  /** The size and shape of the photo. */
  frame: StyleProp<ViewStyle>;
}

/** Picks the form's `photoUrl`. */
export const PhotoField: FC<PhotoFieldProps> = ({frame}) => {
  const text = useText();
  const [{value}, , {setValue}] = useField<string | null>('photoUrl');
  const pick = () =>
    pickPhotos().then(([picked]) => picked && setValue(picked), showError);
  return (
    <Column gap={8}>
      {!!value && (
        <Photo source={value} label={text(messages.photo)} style={frame} />
      )}
      <Row gap={8}>
        <Button
          grow
          variant="secondary"
          icon="image-plus-outline"
          label={text(value ? messages.change : messages.add)}
          onPress={pick}
        />
        {!!value && (
          <IconButton
            icon="delete-outline"
            label={text(messages.remove)}
            onPress={() => setValue(null)}
          />
        )}
      </Row>
    </Column>
  );
};
