import type {ComponentProps, FC} from 'react';
import type {TabId} from './tabs';

export interface ScreenEntry {
  view: FC<never>;
  /** Its address under /app/ and sailtrack://. Each `:name`, and any query, becomes a prop. */
  path?: string;
  /** The tab that a link to it opens in, if not Sail. */
  tab?: TabId;
  /** Covers the tabs, as forms do. */
  modal?: true;
  /** Fills a wide window, as charts do, where others keep to a column. */
  wide?: true;
  /** Shows a sign-in prompt in its place when there is no account. */
  needsAccount?: true;
  /** Shows the recording's figures itself, so needs no strip. */
  ownInstruments?: true;
  /** A link to it opens over the Sign-in screen, where other links wait for the tabs. */
  beforeSignIn?: true;
}

/** Filled in by shell/screens.ts, which stands above the views that open one another. */
export interface Screens {}

export type ScreenName = keyof Screens;

type PropsOf<Name extends ScreenName> = ComponentProps<Screens[Name]['view']>;

/** A screen's name and, unless it needs none, its props. */
export type Destination = {
  [Name in ScreenName]: object extends PropsOf<Name>
    ? [name: Name, props?: PropsOf<Name>]
    : [name: Name, props: PropsOf<Name>];
}[ScreenName];
