import {type FC, type ReactNode, useEffect, useRef, useState} from 'react';
import {
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type {CameraGoal} from '../../components/map';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {IconButton} from '../../ui/IconButton';
import {Page} from '../../ui/Page';
import {messages} from './messages';

interface StudyLayoutProps {
  /** Is given the button that enlarges it, where there is one. */
  chart: (button?: ReactNode) => ReactNode;
  /** Each new one brings the chart into view. */
  focus: CameraGoal | null;
  children: ReactNode;
}

/** In a lower window, half is too little for the chart and for the figures alike. */
const SPLIT_FROM_HEIGHT = 720;
const SCROLLING_CHART_SHARE = 0.6;

const useSheet = themedSheet(({colors}) => ({
  stacked: {flex: 1},
  beside: {flex: 1, flexDirection: 'row'},
  chart: {gap: 4, paddingBottom: 4, borderColor: colors.outline},
  chartAbove: {height: '52%', borderBottomWidth: StyleSheet.hairlineWidth},
  enlarged: {height: '100%'},
  chartBeside: {flex: 1, borderRightWidth: StyleSheet.hairlineWidth},
  figuresBeside: {width: '45%', maxWidth: 460},
}));

/** Where there is room, the chart stays in view while the figures scroll, so that a tap on one shows at once. */
export const StudyLayout: FC<StudyLayoutProps> = ({chart, focus, children}) => {
  const sheet = useSheet();
  const text = useText();
  const {width, height, fontScale} = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const pageWithChart = useRef<ScrollView>(null);
  const beside = width > height;

  useEffect(() => {
    if (focus) {
      pageWithChart.current?.scrollTo({y: 0});
    }
  }, [focus]);

  if (!beside && height / fontScale < SPLIT_FROM_HEIGHT) {
    return (
      <Page ref={pageWithChart}>
        <View
          style={[
            sheet.chart,
            sheet.chartAbove,
            {height: height * SCROLLING_CHART_SHARE},
          ]}>
          {chart()}
        </View>
        {children}
      </Page>
    );
  }
  return (
    <View style={beside ? sheet.beside : sheet.stacked}>
      <View
        style={[
          sheet.chart,
          beside
            ? sheet.chartBeside
            : [sheet.chartAbove, enlarged && sheet.enlarged],
        ]}>
        {chart(
          !beside && (
            <IconButton
              floating
              icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
              label={text(enlarged ? messages.shrink : messages.enlarge)}
              onPress={() => setEnlarged(!enlarged)}
            />
          ),
        )}
      </View>
      <View style={beside ? sheet.figuresBeside : sheet.stacked}>
        <Page>{children}</Page>
      </View>
    </View>
  );
};
