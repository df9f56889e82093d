import {type FC, useEffect, useSyncExternalStore} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {selectLanguage} from '../../locale/text';
import {useStoreState} from '../../store/store';
import {useTheme} from '../../theme';
import {HostedScreen} from './HostedScreen';
import {layoutStore, trailOf} from './layout';
import {TabBar} from './TabBar';

const RAIL_FROM_WIDTH = 900;

const sheet = StyleSheet.create({
  fill: {flex: 1},
  beside: {flex: 1, flexDirection: 'row-reverse'},
});

/** Hands the language and the theme to the parts of the page that React Native does not draw. */
const usePageLook = () => {
  const {colors} = useTheme();
  const language = useStoreState(selectLanguage);
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    Object.entries(colors).forEach(([role, color]) =>
      page.style.setProperty(`--${role}`, color),
    );
  }, [colors, language]);
};

export const Host: FC = () => {
  const layout = useSyncExternalStore(
    layoutStore.subscribe,
    layoutStore.getState,
  );
  const rail = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  const top = trailOf(layout).at(-1);
  const mounted = [
    ...layout.stacks.filter((_, index) => layout.seenTabs.includes(index)),
    ...layout.modals,
  ];
  usePageLook();

  return (
    <View style={rail ? sheet.beside : sheet.fill}>
      <View style={sheet.fill}>
        {mounted.flatMap(stack =>
          stack.children.map((screen, index) => (
            <HostedScreen
              key={screen.id}
              screen={screen}
              visible={screen === top}
              canGoBack={index > 0}
            />
          )),
        )}
      </View>
      {layout.stacks.length > 1 && layout.modals.length === 0 && (
        <TabBar layout={layout} rail={rail} />
      )}
    </View>
  );
};
