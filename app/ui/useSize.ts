import type {Size} from '@sailtrack/core/chart';
import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's size, and the `onLayout` that gives it. A hidden screen measures 0, which is ignored. */
export const useSize = () => {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    const changed = width !== size?.width || height !== size.height;
    if (changed && width > 0 && height > 0) {
      setSize({width, height});
    }
  };
  return [size, onLayout] as const;
};
