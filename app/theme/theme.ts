import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {selectDarkOutside} from '../store/daylight';
import {selectPreferences} from '../store/settings';
import {type RootState, useStoreState} from '../store/store';
import {bezelPalette, dayPalette, nightPalette, type Palette} from './palettes';

export interface Theme {
  name: 'day' | 'night';
  colors: Palette;
}

const day: Theme = {name: 'day', colors: dayPalette};
const bezel: Theme = {name: 'day', colors: bezelPalette};
const night: Theme = {name: 'night', colors: nightPalette};

export const selectTheme = (state: RootState): Theme => {
  const {nightMode} = selectPreferences(state);
  const dark =
    nightMode === 'auto' ? selectDarkOutside(state) : nightMode === 'on';
  return dark ? night : day;
};

/** Set by `Bezel`. */
export const InBezel = createContext(false);

export const useTheme = (): Theme => {
  const theme = useStoreState(selectTheme);
  return useContext(InBezel) && theme === day ? bezel : theme;
};

/** Makes a hook that gives these styles in the current theme. */
export const themedSheet = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
) => {
  const sheets = new Map<Theme, Sheet>();
  return function useSheet(): Sheet {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(build(theme)));
    }
    return sheets.get(theme)!;
  };
};
