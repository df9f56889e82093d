import {StyleSheet} from 'react-native';
import {selectDarkOutside} from '../store/daylight';
import {selectPreferences} from '../store/settings';
import {type RootState, useStoreState} from '../store/store';
import {dayPalette, nightPalette, type Palette} from './palettes';

export interface Theme {
  name: 'day' | 'night';
  colors: Palette;
}

const day: Theme = {name: 'day', colors: dayPalette};
const night: Theme = {name: 'night', colors: nightPalette};

export const selectTheme = (state: RootState): Theme => {
  const {nightMode} = selectPreferences(state);
  const dark =
    nightMode === 'auto' ? selectDarkOutside(state) : nightMode === 'on';
  return dark ? night : day;
};

export const useTheme = (): Theme => useStoreState(selectTheme);

/** Makes a hook that gives these styles in the current theme. */
export const themedSheet = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
) => {
  const sheets: Partial<Record<Theme['name'], Sheet>> = {};
  return function useSheet(): Sheet {
    const theme = useTheme();
    return (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  };
};
