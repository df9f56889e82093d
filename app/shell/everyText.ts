/* eslint-disable @typescript-eslint/consistent-type-imports -- One line a file, with no name to invent. */
import type {translations} from '../i18n';
import type {Message} from '../i18n/scopedMessages';

/** Every file of English messages. A new one is added here. */
type MessageFile =
  | typeof import('../components/boats/messages')
  | typeof import('../components/gps/Hud.messages')
  | typeof import('../components/gps/LocationNotice.messages')
  | typeof import('../components/map/messages')
  | typeof import('../components/map/useDisclaimer.messages')
  | typeof import('../components/photos/PhotoField.messages')
  | typeof import('../components/photos/messages')
  | typeof import('../components/posts/messages')
  | typeof import('../components/race/messages')
  | typeof import('../services/recorder/messages')
  | typeof import('../components/replay/messages')
  | typeof import('../components/sailors/SignInPrompt.messages')
  | typeof import('../components/sailors/messages')
  | typeof import('../components/sails/SailTile.messages')
  | typeof import('../components/sails/messages')
  | typeof import('../components/sharing/VisibilityField.messages')
  | typeof import('../components/sharing/messages')
  | typeof import('../components/sync/messages')
  | typeof import('../locale/errorText.messages')
  | typeof import('../locale/format.messages')
  | typeof import('../locale/messages')
  | typeof import('../services/gps/messages')
  | typeof import('../services/import/messages')
  | typeof import('../services/live/messages')
  | typeof import('../services/push/messages')
  | typeof import('../ui/forms/Calendar.messages')
  | typeof import('../ui/forms/messages')
  | typeof import('../views/boat/messages')
  | typeof import('../views/chart-areas/messages')
  | typeof import('../views/chart/messages')
  | typeof import('../views/checklist/messages')
  | typeof import('../views/club/messages')
  | typeof import('../views/clubs/messages')
  | typeof import('../views/compose/messages')
  | typeof import('../views/course-editor/messages')
  | typeof import('../views/delete-account/messages')
  | typeof import('../views/disclaimer/messages')
  | typeof import('../views/edit-event/messages')
  | typeof import('../views/edit-results/messages')
  | typeof import('../views/edit-sail/messages')
  | typeof import('../views/edit-start/messages')
  | typeof import('../views/event/messages')
  | typeof import('../views/export/messages')
  | typeof import('../views/feed/messages')
  | typeof import('../views/fleet-replay/messages')
  | typeof import('../views/live-race/messages')
  | typeof import('../views/photo-viewer/messages')
  | typeof import('../views/pick-stretch/messages')
  | typeof import('../views/privacy-zone/messages')
  | typeof import('../views/privacy-status/messages')
  | typeof import('../views/profile/messages')
  | typeof import('../views/race-control/messages')
  | typeof import('../views/record/messages')
  | typeof import('../views/registrations/messages')
  | typeof import('../views/report/messages')
  | typeof import('../views/results/messages')
  | typeof import('../views/sail-detail/messages')
  | typeof import('../views/sailor-list/messages')
  | typeof import('../views/sailor-search/messages')
  | typeof import('../views/sailor/messages')
  | typeof import('../views/save-sail/messages')
  | typeof import('../views/set-clock/messages')
  | typeof import('../views/settings/messages')
  | typeof import('../views/share-photo/messages')
  | typeof import('../views/sign-in/messages')
  | typeof import('../views/start-assistant/messages')
  | typeof import('../navigation/messages');

type ValuesOf<Holder> = Holder extends unknown ? Holder[keyof Holder] : never;

type MessageId = Extract<ValuesOf<ValuesOf<MessageFile>>, Message>['id'];

type Translation = ValuesOf<Omit<typeof translations, 'en'>>;
type MissingIn<Texts> = Texts extends unknown
  ? Exclude<MessageId, keyof Texts>
  : never;
type UnknownIn<Texts> = Texts extends unknown
  ? Exclude<keyof Texts, MessageId>
  : never;
type None<Ids extends never> = Ids;

/** An id that a language lacks, or that no message has, does not compile. */
export type Faults = [
  None<MissingIn<Translation>>,
  None<UnknownIn<Translation>>,
];
