import {useEffect} from 'react';
import {Navigation, type OptionsTopBarButton} from 'react-native-navigation';
import {useTheme, withEmojiFor} from '../theme';
import {barIcon, type BarIconName} from './barIcons';
import {useBarButtonPress, useScreenInfo} from './screenContext';

interface BarButton {
  icon: BarIconName;
  label: string;
  onPress: () => void;
}

type Face = [icon: BarIconName, label: string];

/** Sets the screen's title and the buttons at its right, the first outermost. */
export const useTopBar = (title: string, buttons: BarButton[] = []): void => {
  const {componentId} = useScreenInfo();
  const theme = useTheme();
  const color = theme.colors.onBar;
  const text = withEmojiFor(theme, title);
  // As text, so that a new array of the same buttons does not redraw the native bar.
  const faces = JSON.stringify(
    buttons.map(({icon, label}): Face => [icon, label]),
  );

  useEffect(() => {
    const rightButtons = (JSON.parse(faces) as Face[]).map(
      ([icon, label]): OptionsTopBarButton => ({
        id: icon,
        icon: barIcon(icon),
        accessibilityLabel: label,
        color,
      }),
    );
    Navigation.mergeOptions(componentId, {
      topBar: {title: {text}, rightButtons},
    });
  }, [componentId, text, faces, color]);

  useBarButtonPress(
    Object.fromEntries(buttons.map(({icon, onPress}) => [icon, onPress])),
  );
};
