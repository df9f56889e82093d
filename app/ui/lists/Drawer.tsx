import type {FC} from 'react';
import LibraryDrawer from 'react-native-ui-lib/drawer';
import {acceptUnplacedTap} from '../../navigation/doubleTap';
import type {DrawerProps} from './Drawer.types';

export const Drawer: FC<DrawerProps> = ({items, itemWidth, children}) => (
  // Left accessible, the row would be one element to a screen reader, hiding the buttons in it.
  <LibraryDrawer
    {...{accessible: false}}
    rightItems={items.map(item => ({
      ...item,
      onPress: () => acceptUnplacedTap(item.text) && item.onPress(),
    }))}
    itemsMinWidth={itemWidth}
    disableHaptic>
    {children}
  </LibraryDrawer>
);
