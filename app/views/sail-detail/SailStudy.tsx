import type {SailReport, Start} from '@sailtrack/core/analysis';
import type {Stretch, Track} from '@sailtrack/core/track';
import {type FC, type ReactNode, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Plot} from '../../components/charts/Plot';
import {Section} from '../../components/forms/Section';
import {IconButton} from '../../components/IconButton';
import {Page} from '../../components/Page';
import {Scrubber} from '../../components/replay/Scrubber';
import {useText} from '../../helpers/locale';
import {themedSheet} from '../../helpers/theme';
import {Breakdown} from './Breakdown';
import {Findings} from './Findings';
import {messages} from './messages';
import {Readout} from './Readout';
import {SailChart} from './SailChart';
import {StretchChooser} from './StretchChooser';
import {Totals} from './Totals';
import {useFocus} from './useFocus';
import {useStudy} from './useStudy';

interface SailStudyProps {
  track: Track;
  report: SailReport;
  starts: Start[];
  hidden: Track;
  /** Above the analysis, and below its findings. */
  heading: ReactNode;
  actions: ReactNode;
  onEnterWind?: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  stacked: {flex: 1},
  beside: {flex: 1, flexDirection: 'row'},
  chartAbove: {
    height: '50%',
    gap: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    paddingBottom: 4,
  },
  enlarged: {height: '100%'},
  chartBeside: {
    flex: 1,
    gap: 4,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    paddingBottom: 8,
  },
  figuresBeside: {width: '45%', maxWidth: 460},
}));

/** The chart and its scrubber stay in view while the figures scroll, so that a tap on one shows at once. */
export const SailStudy: FC<SailStudyProps> = ({
  track,
  report,
  starts,
  hidden,
  heading,
  actions,
  onEnterWind,
}) => {
  const sheet = useSheet();
  const text = useText();
  const {width, height} = useWindowDimensions();
  const beside = width > height;
  const [enlarged, setEnlarged] = useState(false);
  const [stretch, setStretch] = useState<Stretch | null>(null);
  const study = useStudy(track, report, stretch);
  const {playhead, focus, goTo, showAll} = useFocus(study);

  return (
    <View style={beside ? sheet.beside : sheet.stacked}>
      <View
        style={
          beside
            ? sheet.chartBeside
            : [sheet.chartAbove, enlarged && sheet.enlarged]
        }>
        <SailChart
          study={study}
          starts={starts}
          hidden={hidden}
          playhead={playhead}
          focus={focus}
          onShowAll={showAll}
          button={
            !beside && (
              <IconButton
                floating
                icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
                label={text(enlarged ? messages.shrink : messages.enlarge)}
                onPress={() => setEnlarged(!enlarged)}
              />
            )
          }
        />
        <Scrubber playhead={playhead} range={study.range}>
          <Plot {...study.speeds} />
        </Scrubber>
        <Readout study={study} playhead={playhead} />
      </View>
      <View style={beside ? sheet.figuresBeside : sheet.stacked}>
        <Page>
          {heading}
          <Section
            title={text(messages.analysis)}
            aside={
              <StretchChooser
                track={track}
                whole={report}
                stretch={stretch}
                onChange={setStretch}
              />
            }>
            <Totals report={study.report} />
            <Findings report={study.report} onEnterWind={onEnterWind} />
          </Section>
          {actions}
          <Breakdown study={study} playhead={playhead} goTo={goTo} />
        </Page>
      </View>
    </View>
  );
};
