import {type FC, useEffect, useMemo} from 'react';
import {Column} from '../../ui/Layout';
import type {LayoutNode} from './layout';
import {emit, screenComponent} from './nativeSide';
import {TopBar} from './TopBar';

interface HostedScreenProps {
  screen: LayoutNode;
  visible: boolean;
  canGoBack: boolean;
}

export const HostedScreen: FC<HostedScreenProps> = ({
  screen,
  visible,
  canGoBack,
}) => {
  const {id, data} = screen;
  const title = data.options?.topBar?.title?.text;

  const content = useMemo(() => {
    const Screen = screenComponent(data.name!);
    return <Screen componentId={id} />;
  }, [id, data.name]);

  useEffect(
    () =>
      emit(visible ? 'ComponentDidAppear' : 'ComponentDidDisappear', {
        componentId: id,
      }),
    [id, visible],
  );

  useEffect(() => {
    if (visible && title) {
      document.title = title;
    }
  }, [visible, title]);

  // A covered screen keeps its size, and so its scroll position and its chart's camera.
  return (
    <div
      className={visible ? 'screen' : 'screen covered'}
      data-screen={data.name}
      inert={!visible}
      aria-hidden={!visible}>
      <TopBar screen={screen} canGoBack={canGoBack} />
      <Column grow role="main">
        {content}
      </Column>
    </div>
  );
};
