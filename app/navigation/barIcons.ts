// The native bars take images, not glyphs. scripts/icons.ts draws one for each name here.
const BAR_ICONS = {
  'sail-boat': require('./icons/sail-boat.png'),
  'compass-outline': require('./icons/compass-outline.png'),
  waves: require('./icons/waves.png'),
  'flag-variant-outline': require('./icons/flag-variant-outline.png'),
  'account-outline': require('./icons/account-outline.png'),
  'account-search-outline': require('./icons/account-search-outline.png'),
  'bell-outline': require('./icons/bell-outline.png'),
  close: require('./icons/close.png'),
  'cog-outline': require('./icons/cog-outline.png'),
  'compare-horizontal': require('./icons/compare-horizontal.png'),
  'dots-vertical': require('./icons/dots-vertical.png'),
  'file-import-outline': require('./icons/file-import-outline.png'),
  'pencil-outline': require('./icons/pencil-outline.png'),
  plus: require('./icons/plus.png'),
  'share-variant-outline': require('./icons/share-variant-outline.png'),
} satisfies Record<string, number>;

export type BarIconName = keyof typeof BAR_ICONS;

export const barIcon = (name: BarIconName): number => BAR_ICONS[name];
