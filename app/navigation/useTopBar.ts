import {useEffect} from 'react';
import {Navigation, type OptionsTopBarButton} from 'react-native-navigation';
import {useTheme, withEmojiFor} from '../theme';
import {barIcon, type BarIconName} from './barIcons';
import {useBarButtonPress, useScreenInfo} from './screenContext';

interface BarButton {
  icon: BarIconName;
  label: string;
  /** A count, beside the icon. */
  badge?: string;
  onPress: () => void;
}

type Face = [icon: BarIconName, label: string, badge: string];

const badgeIdOf = (icon: BarIconName) => `${icon} badge`;

/** Sets the screen's title and the buttons at its right, the first outermost. */
export const useTopBar = (title: string, buttons: BarButton[] = []): void => {
  const {componentId} = useScreenInfo();
  const theme = useTheme();
  const color = theme.colors.onBar;
  const text = withEmojiFor(theme, title);
  // As text, so that a new array of the same buttons does not redraw the native bar.
  const faces = JSON.stringify(
    buttons.map(({icon, label, badge = ''}): Face => [icon, label, badge]),
  );

  useEffect(() => {
    const rightButtons = (JSON.parse(faces) as Face[]).flatMap(
      ([icon, accessibilityLabel, badge]): OptionsTopBarButton[] => [
        // A native bar's button is an icon or a text, never both.
        ...(badge
          ? [{id: badgeIdOf(icon), text: badge, accessibilityLabel, color}]
          : []),
        {id: icon, icon: barIcon(icon), accessibilityLabel, color},
      ],
    );
    Navigation.mergeOptions(componentId, {
      topBar: {title: {text}, rightButtons},
    });
  }, [componentId, text, faces, color]);

  useBarButtonPress(
    Object.fromEntries(
      buttons.flatMap(({icon, onPress}) => [
        [icon, onPress],
        [badgeIdOf(icon), onPress],
      ]),
    ),
  );
};
