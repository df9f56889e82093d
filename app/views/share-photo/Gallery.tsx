import type {FC} from 'react';
import {View} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {Card} from './Card';
import {type CardStyle, TRANSPARENT, WITH_BACKGROUND} from './cardStyles';
import {messages} from './messages';
import type {CardContent} from './parts/card';

interface GalleryProps {
  content: CardContent;
  chosen: CardStyle;
  width: number;
  onChoose: (style: CardStyle) => void;
}

const GROUPS = [
  {title: messages.backgrounds, styles: WITH_BACKGROUND},
  {title: messages.transparent, styles: TRANSPARENT},
];
const GAP = 6;
const FRAME = 3;

const useSheet = themedSheet(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  frame: {borderWidth: FRAME, borderColor: colors.surface},
  chosen: {borderColor: colors.accent},
}));

export const Gallery: FC<GalleryProps> = ({
  content,
  chosen,
  width,
  onChoose,
}) => {
  const sheet = useSheet();
  const text = useText();
  const columns = width > 500 ? 5 : 4;
  const cellWidth = Math.floor((width - 2 * GUTTER + GAP) / columns - GAP) - 2;

  return GROUPS.map(({title, styles}) => (
    <Section key={title.id} title={text(title)}>
      <View role="radiogroup" aria-label={text(title)} style={sheet.grid}>
        {styles.map(style => (
          <Touchable
            key={style.name.id}
            role="radio"
            aria-label={text(style.name)}
            aria-checked={style === chosen}
            onPress={() => onChoose(style)}
            style={{width: cellWidth}}>
            <View style={[sheet.frame, style === chosen && sheet.chosen]}>
              <Card
                content={content}
                style={style}
                width={cellWidth - 2 * FRAME}
              />
            </View>
            <Text variant="caption" centered numberOfLines={2}>
              {text(style.name)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  ));
};
