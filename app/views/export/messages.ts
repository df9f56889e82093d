import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('export', {
  section: 'Your data',
  title: 'Export data',
  about:
    'One zip file with a GPX of each sail, your photos, and everything else that your account holds, as JSON. Sails that are not yet uploaded are in it too.',
  aboutGuest:
    'One zip file with a GPX of each sail on this phone, and its analysis and your settings as JSON.',
  whole:
    'The tracks are whole, with no privacy zone cut out. Take care who gets the file.',
  start: 'Export',
  preparing: 'Preparing…',
  progress: '{done, number} of {count, number} done',
  packing: 'Packing the zip…',
  ready: 'Your export is ready.',
  missing:
    '{count, plural, one {# sail or photo} other {# sails or photos}} could not be found. The zip lists what is missing in missing.txt.',
  share: 'Save or share',
});
