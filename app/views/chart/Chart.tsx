import {boundsOfBox, type Viewport, visibleBox} from '@sailtrack/core/chart';
import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Hud} from '../../components/gps/Hud';
import {LocationNotice} from '../../components/gps/LocationNotice';
import {ChartMap} from '../../components/map';
import {useDisclaimer} from '../../components/map/useDisclaimer';
import {useIsVisible} from '../../helpers/visibility';
import {useText} from '../../locale/text';
import {messages as navigationMessages} from '../../navigation/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {askForLocation, useGps} from '../../services/gps';
import {selectLastPosition} from '../../store/lastPosition';
import {selectPreferences} from '../../store/settings';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {IconButton} from '../../ui/IconButton';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {messages as chartAreasMessages} from '../chart-areas/messages';
import {messages as recordMessages} from '../record/messages';
import {messages} from './messages';
import {useChartCamera} from './useChartCamera';
import {useOwnDrawings} from './useOwnDrawings';

const sheet = StyleSheet.create({
  signal: {position: 'absolute', top: 10, right: 10},
  controls: {position: 'absolute', right: 10, bottom: 30},
  start: {position: 'absolute', left: 10, bottom: 40, minWidth: 132},
});

export const Chart: FC = () => {
  const text = useText();
  const navigation = useNavigation();
  const disclaimer = useDisclaimer();
  const visible = useIsVisible();
  const gps = useGps(visible);
  const lastPosition = useStoreState(selectLastPosition);
  const {startAssistEnabled} = useStoreState(selectPreferences);
  const [view, setView] = useState<{viewport: Viewport; surveyed: boolean}>();
  const camera = useChartCamera(gps.fix, lastPosition, view?.viewport ?? null);
  const drawings = useOwnDrawings(gps.fix, visible);
  const signal = gps.quality === 'poor' ? 'poor' : 'searching';
  useTopBar(text(navigationMessages.chart));

  const follow = () => {
    camera.follow();
    void askForLocation();
  };
  const openAreas = () =>
    navigation.open('ChartAreas', {
      bounds: view && boundsOfBox(visibleBox(view.viewport)),
    });

  return (
    <>
      <Hud fix={gps.fix} tripNm={gps.tripNm} size={34} />
      <LocationNotice />
      <Column grow>
        <ChartMap
          camera={visible ? camera.goal : null}
          onPan={camera.release}
          onSettle={setView}
          {...drawings}
        />
        {gps.access === 'granted' && !gps.fix && (
          <View style={sheet.signal}>
            <Chip
              tone="warning"
              icon="satellite-variant"
              label={text(recordMessages[`gps.${signal}`])}
            />
          </View>
        )}
        <Column gap={8} style={sheet.controls}>
          <IconButton
            floating
            icon="download-outline"
            label={text(chartAreasMessages.title)}
            onPress={openAreas}
          />
          <IconButton
            floating
            repeats
            icon="plus"
            label={text(messages.zoomIn)}
            onPress={() => camera.zoomBy(1)}
          />
          <IconButton
            floating
            repeats
            icon="minus"
            label={text(messages.zoomOut)}
            onPress={() => camera.zoomBy(-1)}
          />
          <IconButton
            floating
            icon={
              camera.following
                ? 'navigation-variant'
                : 'navigation-variant-outline'
            }
            label={text(messages.follow)}
            onPress={follow}
          />
        </Column>
        {startAssistEnabled && (
          <Button
            large
            icon="timer-outline"
            label={text(messages.start)}
            onPress={() => navigation.open('StartAssistant')}
            style={sheet.start}
          />
        )}
      </Column>
      <Notice
        text={text(view?.surveyed ? messages.depths : messages.noDepths)}
        action={disclaimer}
      />
    </>
  );
};
