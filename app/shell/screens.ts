import type {ScreenEntry} from '../navigation/destinations';
import {AddCrew} from '../views/boat/AddCrew';
import {Boat} from '../views/boat/Boat';
import {NewBoat} from '../views/boat/NewBoat';
import {Chart} from '../views/chart/Chart';
import {ChartAreas} from '../views/chart-areas/ChartAreas';
import {Checklist} from '../views/checklist/Checklist';
import {Cheerers} from '../views/cheerers/Cheerers';
import {AddAdmin} from '../views/club/AddAdmin';
import {Club} from '../views/club/Club';
import {ClubAdmins} from '../views/club/ClubAdmins';
import {Clubs} from '../views/clubs/Clubs';
import {NewClub} from '../views/clubs/NewClub';
import {Comments} from '../views/comments/Comments';
import {Compare} from '../views/compare/Compare';
import {CompareEvent} from '../views/compare/CompareEvent';
import {Compose} from '../views/compose/Compose';
import {CourseEditor} from '../views/course-editor/CourseEditor';
import {DeleteAccount} from '../views/delete-account/DeleteAccount';
import {Disclaimer} from '../views/disclaimer/Disclaimer';
import {EditEvent} from '../views/edit-event/EditEvent';
import {EditRaces} from '../views/edit-races/EditRaces';
import {EditResults} from '../views/edit-results/EditResults';
import {EditSail} from '../views/edit-sail/EditSail';
import {EditStart} from '../views/edit-start/EditStart';
import {Event} from '../views/event/Event';
import {Export} from '../views/export/Export';
import {Feed} from '../views/feed/Feed';
import {Inbox} from '../views/inbox/Inbox';
import {NoticeSettings} from '../views/inbox/NoticeSettings';
import {LiveRace} from '../views/live-race/LiveRace';
import {NameBoats} from '../views/other-boats/NameBoats';
import {OtherBoats} from '../views/other-boats/OtherBoats';
import {PhotoViewer} from '../views/photo-viewer/PhotoViewer';
import {PickStretch} from '../views/pick-stretch/PickStretch';
import {PrivacyStatus} from '../views/privacy-status/PrivacyStatus';
import {PrivacyZone} from '../views/privacy-zone/PrivacyZone';
import {PrivacyZones} from '../views/privacy-zone/PrivacyZones';
import {EditProfile} from '../views/profile/EditProfile';
import {Profile} from '../views/profile/Profile';
import {NewGun} from '../views/race-control/NewGun';
import {RaceControl} from '../views/race-control/RaceControl';
import {Record as RecordView} from '../views/record/Record';
import {Registrations} from '../views/registrations/Registrations';
import {Report} from '../views/report/Report';
import {Results} from '../views/results/Results';
import {SailDetail} from '../views/sail-detail/SailDetail';
import {SailReplay} from '../views/sail-replay/SailReplay';
import {Sailor} from '../views/sailor/Sailor';
import {SailorList} from '../views/sailor-list/SailorList';
import {SailorSearch} from '../views/sailor-search/SailorSearch';
import {SaveSail} from '../views/save-sail/SaveSail';
import {SetClock} from '../views/set-clock/SetClock';
import {Settings} from '../views/settings/Settings';
import {SharePhoto} from '../views/share-photo/SharePhoto';
import {ForgotPassword} from '../views/sign-in/ForgotPassword';
import {ResetPassword} from '../views/sign-in/ResetPassword';
import {ServerAddress} from '../views/sign-in/ServerAddress';
import {SignIn} from '../views/sign-in/SignIn';
import {StartAssistant} from '../views/start-assistant/StartAssistant';
import {UpdateNeeded} from '../views/update-needed/UpdateNeeded';

// These two tabs have nothing for a guest.
const inFeed = {tab: 'feed', needsAccount: true} as const;
const inClubs = {tab: 'clubs', needsAccount: true} as const;

export const screens = {
  Disclaimer: {view: Disclaimer},
  UpdateNeeded: {view: UpdateNeeded},
  SignIn: {view: SignIn},
  ServerAddress: {view: ServerAddress, modal: true},
  ForgotPassword: {view: ForgotPassword, modal: true},
  ResetPassword: {
    view: ResetPassword,
    path: 'reset-password',
    modal: true,
    beforeSignIn: true,
  },

  Record: {view: RecordView, path: 'sail', ownInstruments: true},
  SaveSail: {view: SaveSail, modal: true, ownInstruments: true},
  SailDetail: {view: SailDetail, path: 'sails/:sailId', wide: true},
  SailReplay: {view: SailReplay, path: 'sails/:sailId/replay', wide: true},
  Compare: {view: Compare, path: 'compare/:sailIds', wide: true},
  OtherBoats: {view: OtherBoats, path: 'compare'},
  NameBoats: {view: NameBoats, modal: true},
  SharePhoto: {view: SharePhoto, modal: true},
  EditSail: {view: EditSail, modal: true},
  EditRaces: {view: EditRaces, modal: true, wide: true},
  EditStart: {view: EditStart, modal: true, wide: true},
  SetClock: {view: SetClock, modal: true},
  PickStretch: {view: PickStretch, modal: true, wide: true},

  Chart: {
    view: Chart,
    path: 'chart',
    tab: 'chart',
    wide: true,
    ownInstruments: true,
  },
  ChartAreas: {view: ChartAreas},
  StartAssistant: {view: StartAssistant, ownInstruments: true},

  Feed: {view: Feed, path: 'feed', ...inFeed},
  Comments: {view: Comments, path: 'posts/:postId', ...inFeed},
  Cheerers: {view: Cheerers, needsAccount: true},
  Inbox: {view: Inbox, path: 'inbox', ...inFeed},
  NoticeSettings: {view: NoticeSettings, needsAccount: true},
  Compose: {view: Compose, modal: true, needsAccount: true},
  PhotoViewer: {view: PhotoViewer, modal: true, wide: true},
  SailorSearch: {view: SailorSearch, path: 'sailors', ...inFeed},
  Sailor: {view: Sailor, path: 'sailors/:userId', ...inFeed},
  SailorList: {view: SailorList, needsAccount: true},
  Report: {view: Report, modal: true, needsAccount: true},

  Clubs: {view: Clubs, path: 'clubs', ...inClubs},

  Profile: {view: Profile, path: 'profile', tab: 'profile'},
  EditProfile: {view: EditProfile, modal: true, needsAccount: true},
  NewBoat: {view: NewBoat, modal: true, needsAccount: true},
  Boat: {
    view: Boat,
    path: 'boats/:boatId',
    tab: 'profile',
    modal: true,
    needsAccount: true,
  },
  AddCrew: {view: AddCrew, needsAccount: true},
  Checklist: {
    view: Checklist,
    path: 'boats/:boatId/checklist',
    tab: 'profile',
    needsAccount: true,
  },
  Export: {view: Export},
  DeleteAccount: {
    view: DeleteAccount,
    path: 'delete-account',
    tab: 'profile',
    modal: true,
    needsAccount: true,
  },
  PrivacyStatus: {view: PrivacyStatus, needsAccount: true},
  Settings: {view: Settings, path: 'settings', tab: 'profile'},
  PrivacyZones: {view: PrivacyZones, tab: 'profile', needsAccount: true},
  PrivacyZone: {view: PrivacyZone, modal: true, needsAccount: true},

  Club: {view: Club, path: 'clubs/:clubId', ...inClubs},
  NewClub: {view: NewClub, modal: true},
  ClubAdmins: {view: ClubAdmins, needsAccount: true},
  AddAdmin: {view: AddAdmin, needsAccount: true},
  Event: {view: Event, path: 'events/:eventId', ...inClubs},
  EditEvent: {view: EditEvent, modal: true},
  CourseEditor: {view: CourseEditor, modal: true},
  Registrations: {view: Registrations, needsAccount: true},
  RaceControl: {view: RaceControl, needsAccount: true},
  NewGun: {view: NewGun, modal: true},
  Results: {view: Results, path: 'events/:eventId/results', ...inClubs},
  EditResults: {view: EditResults, modal: true},
  LiveRace: {
    view: LiveRace,
    path: 'events/:eventId/live',
    wide: true,
    ...inClubs,
  },
  CompareEvent: {
    view: CompareEvent,
    path: 'events/:eventId/replay',
    wide: true,
    ...inClubs,
  },
} satisfies Record<string, ScreenEntry>;

type ListedScreens = typeof screens;

declare module '../navigation/destinations' {
  interface Screens extends ListedScreens {}
}
