import {type FC, type ReactNode, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {SafeAreaView} from 'react-native-safe-area-context';
import {VisibleContext} from '../helpers/visibility';
import {common} from '../locale/messages';
import {useText} from '../locale/text';
import type {ScreenEntry, ScreenName} from '../navigation/destinations';
import {messages} from '../navigation/messages';
import {useScreenInfo} from '../navigation/screenContext';
import {refreshAccount} from '../services/sync';
import {selectSignedIn} from '../store/session';
import {useStoreState} from '../store/store';
import {useRecheck} from '../store/useRecheck';
import {COLUMN_WIDTH, themedSheet, useTheme} from '../theme';
import {DialogHost} from '../ui/dialogs/useDialogs';
import {Empty} from '../ui/states/Empty';
import {Toast} from '../ui/Toast';
import {AccountNeeded} from './AccountNeeded';
import {useAppearance} from './appearance';
import {Banners} from './Banners';
import {themedOptions} from './barOptions';
import {KeyboardRoom} from './KeyboardRoom';
import {useCloseButton} from './useCloseButton';

interface ScreenFrameProps {
  name: ScreenName;
  entry: ScreenEntry;
  children: ReactNode;
}

const useSheet = themedSheet(({name, colors}) => ({
  // At night the bars are as black as what lies between them.
  edges: {
    borderTopWidth: name === 'night' ? 1 : 0,
    borderBottomWidth: name === 'night' ? 1 : 0,
    borderColor: colors.divider,
  },
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.background,
  },
  margins: {flex: 1, backgroundColor: colors.surface},
}));

/** Any screen may show my account or my sails, which the phone holds rather than asks for. */
const AccountRecheck: FC = () => {
  useRecheck(refreshAccount);
  return null;
};

/** What every screen stands in. */
export const ScreenFrame: FC<ScreenFrameProps> = ({name, entry, children}) => {
  const sheet = useSheet();
  const text = useText();
  const theme = useTheme();
  const screen = useScreenInfo();
  const {componentId} = screen;
  const visible = useAppearance(screen);
  useCloseButton();
  const signedIn = useStoreState(selectSignedIn);

  // Default options reach only screens that are opened later.
  useEffect(
    () => Navigation.mergeOptions(componentId, themedOptions(theme)),
    [componentId, theme],
  );

  const crashed = ({resetErrorBoundary}: {resetErrorBoundary: () => void}) => (
    <Empty
      icon="lifebuoy"
      text={text(messages.crashed)}
      action={{label: text(common.retry), onPress: resetErrorBoundary}}
    />
  );

  return (
    <VisibleContext value={visible}>
      <AccountRecheck />
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        style={[sheet.screen, sheet.edges]}>
        <DialogHost>
          <KeyboardRoom>
            <Banners screen={name} />
            <View style={sheet.margins}>
              <View style={entry.wide ? sheet.screen : sheet.column}>
                <ErrorBoundary fallbackRender={crashed}>
                  {entry.needsAccount && !signedIn ? (
                    <AccountNeeded tab={entry.tab} />
                  ) : (
                    children
                  )}
                </ErrorBoundary>
              </View>
            </View>
            {visible && <Toast />}
          </KeyboardRoom>
        </DialogHost>
      </SafeAreaView>
    </VisibleContext>
  );
};
