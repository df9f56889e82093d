import {type FC, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SavedCopyNotice} from '../../components/sync/SavedCopyNotice';
import {useIsVisible} from '../../helpers/visibility';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {readUpTo, selectLatestNotices} from '../../services/inbox';
import {selectShownNotices} from '../../services/social';
import {useInboxInfiniteQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {GUTTER} from '../../theme';
import {List} from '../../ui/lists/List';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {NoticeRow} from './NoticeRow';

const sheet = StyleSheet.create({
  heading: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8},
});

/** Reads what is in view. Gives the time after which notices are new on this visit, though read by now. */
const useReading = () => {
  const visible = useIsVisible();
  const latest = useStoreState(selectLatestNotices)?.items;
  const [readUntil, setReadUntil] = useState<string>();
  useEffect(() => {
    if (visible && latest?.[0]?.unread) {
      setReadUntil(
        known => known ?? latest.find(({unread}) => !unread)?.createdAt ?? '',
      );
      // On a full disk they stay unread.
      readUpTo(latest[0]).catch(() => {});
    }
  }, [latest, visible]);
  return readUntil;
};

export const Inbox: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const {list, savedAt} = usePages(useInboxInfiniteQuery());
  const notices = useStoreState(state => selectShownNotices(state, list.items));
  const readUntil = useReading();
  useTopBar(text(messages.title), [
    {
      icon: 'cog-outline',
      label: text(messages.settings),
      onPress: () => open('NoticeSettings'),
    },
  ]);

  const newCount =
    notices?.filter(
      ({createdAt}) => readUntil !== undefined && createdAt > readUntil,
    ).length ?? 0;
  return (
    <>
      <SavedCopyNotice savedAt={savedAt} />
      <List
        {...list}
        items={notices}
        renderItem={({item, index}) => (
          <>
            {newCount > 0 && [0, newCount].includes(index) && (
              <Text variant="heading" style={sheet.heading}>
                {text(index === 0 ? messages.new : messages.earlier)}
              </Text>
            )}
            <NoticeRow notice={item} />
          </>
        )}
        empty={{icon: 'bell-outline', text: text(messages.empty)}}
      />
    </>
  );
};
