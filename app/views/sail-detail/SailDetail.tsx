import type {Track} from '@sailtrack/core/track';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {messages as fleetMessages} from '../../components/fleet/messages';
import {SailedWith} from '../../components/fleet/SailedWith';
import {useCompany} from '../../components/fleet/useCompany';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {useDeleteSail} from '../../components/sails/useDeleteSail';
import {AsOthersNotice, SailOwner, SharingRows} from '../../components/sharing';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {useSailCut} from '../../services/privacy';
import {Button} from '../../ui/Button';
import {messages as sharePhotoMessages} from '../share-photo/messages';
import {messages} from './messages';
import {PinnedComments, PinnedRow} from './PinnedComments';
import {SailFacts} from './SailFacts';
import {SailStudy} from './SailStudy';
import {usePinnedComments} from './usePinnedComments';

interface SailDetailProps {
  sailId: string;
  /** My own sail, as the server gives it to others. */
  asOthers?: boolean;
  /** Opens with the boat at this time. */
  at?: string;
}

const NOTHING_HIDDEN: Track = [];

const sheet = StyleSheet.create({delete: {alignSelf: 'center', marginTop: 16}});

export const SailDetail: FC<SailDetailProps> = ({sailId, asOthers, at}) => {
  const text = useText();
  const {open, close} = useNavigation();
  const deleteSail = useDeleteSail();
  const state = useSail(sailId, {asOthers});
  const {entry} = state;
  const hidden = useSailCut(entry, state.track)?.hidden ?? NOTHING_HIDDEN;
  const comments = usePinnedComments(sailId, !asOthers && !entry?.sample);
  const {company, ...known} = useCompany(entry, state.analysed);
  const openedFor = comments.pinned.find(comment => comment.at === at);
  useTopBar(
    state.sail?.title ?? text(messages.title),
    entry
      ? [
          {
            icon: 'pencil-outline',
            label: text(common.edit),
            onPress: () => open('EditSail', {sailId}),
          },
          {
            icon: 'share-variant-outline',
            label: text(sharePhotoMessages.title),
            onPress: () => open('SharePhoto', {sailId}),
          },
          ...(company
            ? [
                {
                  icon: 'compare-horizontal' as const,
                  label: text(fleetMessages.compare),
                  onPress: () => open('Compare', {sailIds: company.sailIds}),
                },
              ]
            : []),
        ]
      : [],
  );

  return (
    <>
      {asOthers && <AsOthersNotice sailId={sailId} />}
      <LoadedSail state={state}>
        {({sail, analysed}) => (
          <SailStudy
            analysed={known.analysed ?? analysed}
            news={known.news}
            entry={entry}
            starts={sail.starts}
            hidden={hidden}
            at={at}
            pins={comments.marks}
            onReplay={
              asOthers
                ? undefined
                : from => open('SailReplay', {sailId, ...from})
            }
            heading={
              <>
                {openedFor && (
                  <PinnedRow comment={openedFor} analysed={analysed} />
                )}
                {'userId' in sail && <SailOwner userId={sail.userId} />}
              </>
            }
            renderAbout={moment => (
              <>
                {/* Under the verdict, since it comes late and would push that away. */}
                {company && <SailedWith {...company} />}
                <SailFacts sail={sail} startedAt={analysed.startedAt} />
                {entry && (
                  <SharingRows entry={entry} partlyHidden={hidden.length > 0} />
                )}
                <PinnedComments {...moment} {...{comments, analysed}} />
              </>
            )}
            foot={
              entry && (
                <Button
                  compact
                  variant="quiet"
                  icon="delete-outline"
                  label={text(common.delete)}
                  onPress={() => deleteSail(entry, close)}
                  style={sheet.delete}
                />
              )
            }
          />
        )}
      </LoadedSail>
    </>
  );
};
