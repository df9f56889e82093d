import type {Size} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {TOUCH_TARGET} from '../../theme';
import {MarkerGlyphs} from './MarkerGlyph';
import {type Projection, useProjection} from './projection';
import type {MapMarker} from './types';

/** A marker this far off the screen may still have its label on it. */
const OVERHANG = 120;

/** The nearest marker that takes a press, within a thumb's reach. */
export const markerAt = (
  position: LatLon,
  markers: MapMarker[],
  project: Projection,
) => {
  const touch = project(position);
  let nearest: MapMarker | undefined;
  let nearestPx = TOUCH_TARGET / 2;
  for (const marker of markers) {
    const {x, y} = project(marker.position);
    const awayPx = Math.hypot(x - touch.x, y - touch.y);
    if (marker.onPress && awayPx <= nearestPx) {
      [nearest, nearestPx] = [marker, awayPx];
    }
  }
  return nearest;
};

interface MarkerLayerProps {
  size: Size;
  markers: MapMarker[];
  children?: ReactNode;
}

const sheet = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

/** Lets every touch through to the chart, so a drag may begin on a marker. */
export const MarkerLayer: FC<MarkerLayerProps> = ({
  size,
  markers,
  children,
}) => {
  const project = useProjection();
  const inSight = markers.filter(({position}) => {
    const {x, y} = project(position);
    return Math.max(-x, -y, x - size.width, y - size.height) < OVERHANG;
  });
  return (
    <View style={sheet.layer}>
      <Svg {...size}>
        <MarkerGlyphs markers={inSight} chartWidth={size.width} />
      </Svg>
      {/* A drawing is redone whole, so what moves in every frame has one of its own. */}
      {children && (
        <Svg {...size} style={sheet.layer}>
          {children}
        </Svg>
      )}
    </View>
  );
};
