export const TABS = [
  {id: 'sail', screen: 'Record', icon: 'sail-boat'},
  {id: 'chart', screen: 'Chart', icon: 'compass-outline'},
  {id: 'feed', screen: 'Feed', icon: 'waves'},
  {id: 'clubs', screen: 'Clubs', icon: 'flag-variant-outline'},
  {id: 'profile', screen: 'Profile', icon: 'account-outline'},
] as const;

/** Also the id of the tab's stack. */
export type TabId = (typeof TABS)[number]['id'];

export const TAB_BAR_ID = 'tabs';
