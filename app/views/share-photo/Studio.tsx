import {type FC, type ReactNode, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {capturePng} from '../../device/capture';
import {pickPhotos} from '../../device/photos';
import {saveImage, shareFile} from '../../device/share';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {Column} from '../../ui/Layout';
import {Page} from '../../ui/Page';
import {showError, showToast} from '../../ui/Toast';
import {useSize} from '../../ui/useSize';
import {Card} from './Card';
import {type CardStyle, OWN_PHOTO, WITH_BACKGROUND} from './cardStyles';
import {Gallery} from './Gallery';
import {messages} from './messages';
import {CARD, type CardContent} from './parts/card';

interface StudioProps {
  sail: Omit<CardContent, 'photoUri'>;
  /** Over the gallery. */
  children: ReactNode;
}

const IMAGE_PX = {width: 1080, height: 1350};
const PREVIEW_SHARE = 0.56;

const useSheet = themedSheet(({colors}) => ({
  preview: {
    alignItems: 'center',
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
}));

/** The chosen image, which is what gets captured, over the gallery of styles. */
export const Studio: FC<StudioProps> = ({sail, children}) => {
  const sheet = useSheet();
  const text = useText();
  const [size, onLayout] = useSize();
  const [style, setStyle] = useState(WITH_BACKGROUND[0]);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const content = useMemo(() => ({...sail, photoUri}), [sail, photoUri]);
  const image = useRef<View>(null);

  const choose = async (chosen: CardStyle) => {
    if (chosen === OWN_PHOTO) {
      const [picked = photoUri] = await pickPhotos();
      setPhotoUri(picked);
      if (!picked) {
        return;
      }
    }
    setStyle(chosen);
  };

  const capture = async () => ({
    uri: await capturePng(image.current!, IMAGE_PX),
    name: 'sailtrack.png',
    type: 'image/png',
  });
  const save = async () => {
    await saveImage(await capture());
    showToast(text(messages.saved));
  };
  const share = async () => shareFile(await capture());

  return (
    <>
      <Column grow gap={0} onLayout={onLayout}>
        {size && (
          <>
            <View
              accessible
              role="img"
              aria-label={text(messages.preview, {style: text(style.name)})}
              style={sheet.preview}>
              <Card
                imageRef={image}
                content={content}
                style={style}
                width={Math.round(
                  Math.min(
                    size.width,
                    (size.height * PREVIEW_SHARE * CARD.width) / CARD.height,
                  ),
                )}
              />
            </View>
            <Page>
              {children}
              <Gallery
                content={content}
                chosen={style}
                width={size.width}
                onChoose={chosen => choose(chosen).catch(showError)}
              />
            </Page>
          </>
        )}
      </Column>
      <ActionBar>
        <Button
          grow
          variant="secondary"
          icon="download"
          label={text(messages.save)}
          onPress={() => save().catch(showError)}
        />
        <Button
          grow
          icon="share-variant-outline"
          label={text(messages.share)}
          onPress={() => share().catch(showError)}
        />
      </ActionBar>
    </>
  );
};
