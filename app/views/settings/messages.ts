import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('settings', {
  title: 'Settings',
  display: 'Display',
  language: 'Language',
  'language.phone': 'Same as the phone',
  units: 'Units',
  'units.nautical': 'kn, nm',
  'units.metric': 'km/h, km',
  'units.imperial': 'mph, mi',
  night: 'Night mode',
  'night.hint':
    'Red on black, to spare your night vision. Auto follows sunset and sunrise where you are.',
  'night.auto': 'Auto',
  'night.on': 'On',
  'night.off': 'Off',
  racing: 'Racing',
  startAssistant: 'Start assistant',
  'startAssistant.hint': 'Distance and time to the line, from the Chart.',
  'startAssistant.warningTitle': 'Check your class rules',
  'startAssistant.warning':
    'Many classes ban electronic aids while racing. Check the notice of race and your class rules before you use the start assistant.',
  'startAssistant.confirm': 'Turn on',
  bowOffset: 'Bow offset (m)',
  'bowOffset.hint': 'From the phone to the bow, 0 to {max} m.',
  about: 'About',
  'account.title': 'Account',
  'account.signOut': 'Sign out',
  'account.signOutQuestion': 'Sign out?',
  'account.unsent':
    '{count, plural, one {# sail or change has not been uploaded. It stays} other {# sails or changes have not been uploaded. They stay}} on this phone until you sign in to this account again.',
});
