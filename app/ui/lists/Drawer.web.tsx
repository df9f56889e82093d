import type {FC} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Touchable} from '../Touchable';
import type {DrawerProps} from './Drawer.types';

const centered = {justifyContent: 'center'} as const;

/** In a browser, react-native-ui-lib's drawer never opens, and forbids scrolling by touch over its row. */
export const Drawer: FC<DrawerProps> = ({items, itemWidth, children}) => (
  <Swipeable
    overshootRight={false}
    renderRightActions={(_progress, _offset, row) =>
      // They are laid out from the right.
      [...items].reverse().map(({text, background, customElement, onPress}) => (
        <Touchable
          key={text}
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            row.close();
            onPress();
          }}
          style={[
            centered,
            {minWidth: itemWidth, backgroundColor: background},
          ]}>
          {customElement}
        </Touchable>
      ))
    }>
    {children}
  </Swipeable>
);
