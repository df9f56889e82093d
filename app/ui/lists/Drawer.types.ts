import type {ReactElement, ReactNode} from 'react';

export interface DrawerProps {
  items: {
    text: string;
    background: string;
    customElement: ReactElement;
    onPress: () => void;
  }[];
  itemWidth: number;
  children: ReactNode;
}
