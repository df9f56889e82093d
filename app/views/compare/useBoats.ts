import truncate from 'lodash/truncate';
import {useMemo} from 'react';
import {fleetColor} from '../../components/race/usePlaceRows';
import {CROWD, type ReplayBoat} from '../../components/replay/MovingBoats';
import {useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import type {Scene} from './scene';

export type NamedBoat = ReplayBoat & {name: string};

const LABEL_LENGTH = 16;

/** The pair have the first two colours. The rest share the others, or in a crowd are all grey. */
export const useBoats = ({boats, pair}: Scene, followedId: string | null) => {
  const colors = useChartColors();
  const isNight = useTheme().name === 'night';
  return useMemo((): NamedBoat[] => {
    const [ownColor, rivalColor, ...rest] = colors.fleet;
    const pairColors = new Map([
      [pair?.boat.id, ownColor],
      [pair?.rival?.id, rivalColor],
    ]);
    const others = boats.filter(({id}) => !pairColors.has(id));
    const colorOf = (boat: (typeof boats)[number]) => {
      if (boats.length > CROWD) {
        return boat.id === followedId ? rest[0] : colors.trackHidden;
      }
      return fleetColor(pair ? rest : colors.fleet, others.indexOf(boat));
    };
    return boats.map(boat => ({
      ...boat,
      label: truncate(boat.name, {length: LABEL_LENGTH, omission: '…'}),
      color: pairColors.get(boat.id) ?? colorOf(boat),
      featured: pairColors.has(boat.id),
      dashed: isNight && boat.id === pair?.rival?.id,
    }));
  }, [boats, pair, followedId, colors, isNight]);
};
