import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('report', {
  'title.post': 'Report a post',
  'title.comment': 'Report a comment',
  'title.sailor': 'Report a sailor',
  explanation:
    'Your report goes to whoever runs this server. {name} is not told who sent it.',
  reason: 'What is wrong?',
  'reason.spam': 'Spam or advertising',
  'reason.abuse': 'Abuse or harassment',
  'reason.unsuitable': 'Explicit or violent content',
  'reason.privacy': 'It exposes someone’s private life',
  'reason.other': 'Something else',
  'reason.missing': 'Choose a reason.',
  note: 'Anything to add',
  submit: 'Send report',
  sent: 'Thank you. Your report has been sent.',
});
