import type {AnalysedSail, Start} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import type {FC, ReactNode} from 'react';
import {Scrubber} from '../../components/replay/Scrubber';
import {Readout} from '../../components/sails/Readout';
import {Totals} from '../../components/sails/Totals';
import {useStudy} from '../../components/sails/useStudy';
import {useText} from '../../locale/text';
import type {SailEntry} from '../../store/sails';
import {Plot} from '../../ui/charts/Plot';
import {Section} from '../../ui/forms/Section';
import {Breakdown} from './Breakdown';
import {Findings} from './Findings';
import {messages} from './messages';
import {SailChart} from './SailChart';
import {StretchChooser} from './StretchChooser';
import {StudyLayout} from './StudyLayout';
import {useFocus} from './useFocus';
import {useStretch} from './useStretch';
import {useWindQuestion} from './useWindQuestion';
import {WindAction} from './WindAction';
import {PickedWind, WindQuestion} from './WindQuestion';

interface SailStudyProps {
  analysed: AnalysedSail;
  starts: Start[];
  hidden: Track;
  /** Above the analysis, and below its findings. */
  heading: ReactNode;
  actions: ReactNode;
  /** Only of my own sail. */
  entry: SailEntry | null;
}

/** The chart, its scrubber and all that was found in a sail. */
export const SailStudy: FC<SailStudyProps> = ({
  analysed: loaded,
  starts,
  hidden,
  heading,
  actions,
  entry,
}) => {
  const text = useText();
  const {analysed, question, askAgain} = useWindQuestion(loaded, entry);
  const [stretch, setStretch] = useStretch(analysed);
  const study = useStudy(analysed, stretch);
  const {playhead, focus, goTo, showAll} = useFocus(study);

  const chart = (button?: ReactNode) => (
    <>
      <SailChart
        study={study}
        starts={starts}
        hidden={hidden}
        playhead={playhead}
        question={question}
        focus={focus}
        onShowAll={showAll}
        button={button}
      />
      <Scrubber playhead={playhead} range={study.range}>
        <Plot {...study.speeds} />
      </Scrubber>
      <Readout study={study} playhead={playhead} />
    </>
  );

  return (
    <StudyLayout chart={chart} focus={focus}>
      {question && <WindQuestion question={question} />}
      {askAgain && <PickedWind askAgain={askAgain} />}
      {heading}
      <Section
        title={text(messages.analysis)}
        aside={
          <StretchChooser
            whole={analysed}
            stretch={stretch}
            onChange={setStretch}
          />
        }>
        <Totals analysed={study.analysed} />
        <Findings
          study={study}
          windAction={
            entry && (
              <WindAction
                sailId={entry.id}
                whole={analysed}
                debrief={study.debrief}
              />
            )
          }
        />
      </Section>
      {actions}
      <Breakdown study={study} playhead={playhead} goTo={goTo} />
    </StudyLayout>
  );
};
