import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('signIn', {
  create: 'Create account',
  name: 'Your name',
  nameHint: 'Other sailors see your name, never your email address.',
  email: 'Email',
  password: 'Password',
  passwordHint:
    'At least {min, plural, one {# character} other {# characters}}.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  toCreate: 'Create an account',
  toSignIn: 'I already have an account',
  offerAccount: 'No account with this address?',
  offerAccountAction: 'Create one',
  expired:
    'Your session has ended. Sign in again: what was not yet uploaded is safe on this phone.',
  provider: 'Continue with {provider}',
  providerNotSetUp: '{provider}: not set up on this server',
  providerElsewhere: '{provider}: not available here',
  asGuest: 'Continue without an account',
  asGuestHint:
    'Recording, analysis and the chart work without one. Your sails move into your account when you sign in.',

  'server.title': 'Server',
  'server.address': 'Server address',
  'server.hint':
    'Your club may run its own. Your account and sails are kept there.',
  'server.invalid': 'Enter an address such as sail.example.org.',
  'server.unencrypted':
    'This address is not encrypted. Use it only on a network that you trust.',
  'server.useOwn': 'Use the standard server',

  'forgot.link': 'Forgot password?',
  'forgot.title': 'Forgot password',
  'forgot.hint': 'We will email you a link for choosing a new password.',
  'forgot.send': 'Send link',
  'forgot.sent': 'If there is an account for {email}, a link is on its way.',

  'reset.title': 'Choose a new password',
  'reset.password': 'New password',
  'reset.done': 'Your password is changed. Sign in with the new one.',
});
