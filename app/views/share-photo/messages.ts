import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sharePhoto', {
  title: 'Share photo',
  averageSpeed: 'Average speed',
  backgrounds: 'With a background',
  transparent: 'Transparent, to lay over a photo',
  preview: 'Preview: {style}',
  'cut.mine': 'Your privacy zone is cut from the track and the figures.',
  'cut.owner':
    'The boat owner’s privacy zone is cut from the track and the figures.',
  'cut.both':
    'Your privacy zone and the boat owner’s are cut from the track and the figures.',
  tooShort:
    'This sail stays so close to where it began or ended that hiding the place leaves nothing. The whole track would show it.',
  showWhole: 'Use the whole track',
  allHidden:
    'This sail lies wholly inside a privacy zone, so there is nothing to show.',
  cutPending:
    'The boat owner’s privacy zone must be cut first. Try again once you are online and the sail is uploaded.',
  covered: 'These images are in full colour.',
  uncover: 'Show them',
  save: 'Save image',
  saved: 'The image is saved.',
  share: 'Share',

  'style.chart': 'Chart',
  'style.night': 'Night',
  'style.compass': 'Compass',
  'style.logbook': 'Logbook',
  'style.photo': 'Own photo',
  'style.sunset': 'Sunset',
  'style.blueprint': 'Blueprint',
  'style.signals': 'Signal flags',
  'style.instrument': 'Instrument',
  'style.postcard': 'Postcard',
  'style.classic': 'Classic',
  'style.ink': 'Ink',
  'style.headline': 'Headline',
  'style.corner': 'Corner',
  'style.badge': 'Badge',
  'style.speed': 'Speed',
  'style.sides': 'Port and starboard',
  'style.trace': 'Speed trace',
  'style.neon': 'Neon',
  'style.label': 'Label',
});
