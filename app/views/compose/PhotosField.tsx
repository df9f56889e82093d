import {MAX_POST_PHOTOS} from '@sailtrack/core/limits';
import {useField} from 'formik';
import type {FC} from 'react';
import {View} from 'react-native';
import {Photo} from '../../components/photos/Photo';
import {messages as postsMessages} from '../../components/posts/messages';
import {pickPhotos} from '../../device/photos';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet} from '../../theme';
import {Field} from '../../ui/forms/Field';
import {IconButton} from '../../ui/IconButton';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {showError, showToast} from '../../ui/Toast';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

const CELL = {width: 112, height: 112, borderRadius: RADIUS};

const useSheet = themedSheet(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 4},
  add: {
    ...CELL,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: {position: 'absolute', top: 0, right: 0},
  plate: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 30,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.strip,
  },
}));

export const PhotosField: FC = () => {
  const sheet = useSheet();
  const text = useText();
  const [{value: photos}, , {setValue}] = useField<string[]>('photoUrls');
  const room = MAX_POST_PHOTOS - photos.length;
  const add = () =>
    pickPhotos(room).then(picked => {
      void setValue([...photos, ...picked.slice(0, room)]);
      if (picked.length > room) {
        showToast(
          text(messages['photos.leftOut'], {
            max: MAX_POST_PHOTOS,
            count: picked.length - room,
          }),
        );
      }
    }, showError);

  return (
    <Field
      label={text(messages.photos)}
      hint={text(messages['photos.hint'], {max: MAX_POST_PHOTOS})}>
      <View style={sheet.grid}>
        {photos.map((source, index) => (
          <View key={`${index} ${source}`}>
            <Photo
              small
              source={source}
              label={text(postsMessages.photo, {
                number: index + 1,
                count: photos.length,
              })}
              style={CELL}
            />
            <View style={sheet.plate} />
            <IconButton
              icon="close"
              color="onStrip"
              label={text(messages['photos.remove'], {number: index + 1})}
              onPress={() => setValue(photos.filter((_, i) => i !== index))}
              style={sheet.remove}
            />
          </View>
        ))}
        {room > 0 && (
          <Touchable onPress={add} style={sheet.add}>
            <Icon name="image-plus-outline" size={28} color="accent" />
            <Text variant="caption" color="accent" centered>
              {text(messages['photos.add'])}
            </Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
};
