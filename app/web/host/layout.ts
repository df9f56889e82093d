import {
  bindActionCreators,
  configureStore,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import mergeWith from 'lodash/mergeWith';
import type {IconName} from '../../ui/icons/Icon';

export interface HostButton {
  id: string;
  icon: IconName;
  /** In place of the icon. It is drawn as a badge on the next button. */
  text?: string;
  accessibilityLabel: string;
}

/** Those of the library's options that the host acts on. */
export interface HostOptions {
  link?: string;
  topBar?: {
    title?: {text?: string};
    leftButtons?: HostButton[];
    rightButtons?: HostButton[];
  };
  bottomTab?: {text: string; icon: IconName; dotIndicator?: {visible: boolean}};
  bottomTabs?: {currentTabIndex?: number};
  hardwareBackButton?: {popStackOnPress?: boolean};
}

/** A layout as the navigation library hands it to its native side. */
export interface LayoutNode {
  id: string;
  type: string;
  data: {name?: string; options?: HostOptions};
  children: LayoutNode[];
}

export interface HostLayout {
  /** One stack a tab, or a lone stack when there are no tabs. */
  stacks: LayoutNode[];
  modals: LayoutNode[];
  tabIndex: number;
  /** Like the phone, the host mounts a tab when it is first shown. */
  seenTabs: number[];
}

/** An action on the stack or screen of that id. */
type At<Change> = PayloadAction<{id: string} & Change>;

const initialState: HostLayout = {
  stacks: [],
  modals: [],
  tabIndex: 0,
  seenTabs: [0],
};

const holds = (stack: LayoutNode, id: string) =>
  stack.id === id || stack.children.some(screen => screen.id === id);

const stackOf = ({stacks, modals}: HostLayout, id: string) =>
  [...stacks, ...modals].find(stack => holds(stack, id));

const selectTab = (layout: HostLayout, index: number) => {
  layout.tabIndex = index;
  layout.seenTabs = [...new Set([...layout.seenTabs, index])];
};

const replaceArrays = (_: unknown, next: unknown) =>
  Array.isArray(next) ? next : undefined;

const slice = createSlice({
  name: 'layout',
  initialState,
  reducers: {
    rootSet: (_, {payload: root}: PayloadAction<LayoutNode>) => ({
      ...initialState,
      stacks: root.type === 'BottomTabs' ? root.children : [root],
    }),
    pushed: (layout, {payload}: At<{screen: LayoutNode}>) => {
      stackOf(layout, payload.id)?.children.push(payload.screen);
    },
    popped: (layout, {payload: id}: PayloadAction<string>) => {
      const stack = stackOf(layout, id);
      if (stack) {
        stack.children = stack.children.filter(
          (screen, index) => index === 0 || screen.id !== id,
        );
      }
    },
    modalShown: (layout, {payload: stack}: PayloadAction<LayoutNode>) => {
      layout.modals.push(stack);
    },
    modalDismissed: (layout, {payload: id}: PayloadAction<string>) => {
      layout.modals = layout.modals.filter(stack => !holds(stack, id));
    },
    tabPressed: (layout, {payload: index}: PayloadAction<number>) => {
      if (index === layout.tabIndex) {
        layout.stacks[index].children.splice(1);
      }
      selectTab(layout, index);
    },
    optionsMerged: (layout, {payload}: At<{options: HostOptions}>) => {
      const {id, options} = payload;
      const stack = stackOf(layout, id);
      const node = stack?.children.find(screen => screen.id === id) ?? stack;
      if (node) {
        node.data.options = mergeWith(
          node.data.options ?? {},
          options,
          replaceArrays,
        );
      }
      if (options.bottomTabs?.currentTabIndex !== undefined) {
        selectTab(layout, options.bottomTabs.currentTabIndex);
      }
    },
  },
});

export const layoutStore = configureStore({
  reducer: slice.reducer,
  middleware: defaults => defaults({serializableCheck: false}),
});

export const layoutActions = bindActionCreators(
  slice.actions,
  layoutStore.dispatch,
);

/** The screens that Back leads through, the visible one last. */
export const trailOf = ({stacks, modals, tabIndex}: HostLayout): LayoutNode[] =>
  [...stacks.slice(tabIndex, tabIndex + 1), ...modals].flatMap(
    stack => stack.children,
  );
