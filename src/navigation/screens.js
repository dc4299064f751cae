import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import AnswersScreen from '../screens/briefs/AnswersScreen';
import BriefPreviewScreen from '../screens/briefs/BriefPreviewScreen';
import QuestionFormScreen from '../screens/briefs/QuestionFormScreen';
import QuestionsScreen from '../screens/briefs/QuestionsScreen';
import TotalsScreen from '../screens/briefs/TotalsScreen';
import RequestFormScreen from '../screens/documents/RequestFormScreen';
import ReviewScreen from '../screens/documents/ReviewScreen';
import UploadScreen from '../screens/documents/UploadScreen';
import VenueAnswersScreen from '../screens/documents/VenueAnswersScreen';
import VenueRuleFormScreen from '../screens/documents/VenueRuleFormScreen';
import VenueRulesScreen from '../screens/documents/VenueRulesScreen';
import DuplicateEventScreen from '../screens/events/DuplicateEventScreen';
import EventFormScreen from '../screens/events/EventFormScreen';
import EventsScreen from '../screens/events/EventsScreen';
import JoinEventScreen from '../screens/events/JoinEventScreen';
import ChangeEmailScreen from '../screens/members/ChangeEmailScreen';
import InviteScreen from '../screens/members/InviteScreen';
import MemberScreen from '../screens/members/MemberScreen';
import ThreadScreen from '../screens/messages/ThreadScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ConfirmationsScreen from '../screens/timeline/ConfirmationsScreen';
import HistoryScreen from '../screens/timeline/HistoryScreen';
import ImportPreviewScreen from '../screens/timeline/ImportPreviewScreen';
import ImportScreen from '../screens/timeline/ImportScreen';
import MomentFormScreen from '../screens/timeline/MomentFormScreen';
import ShiftScreen from '../screens/timeline/ShiftScreen';
import EventTabs from './EventTabs';

// The first screen of each group is its initial route.

export const SIGNED_OUT_SCREENS = {SignIn: SignInScreen, VerifyCode: VerifyCodeScreen};

export const ONBOARDING_SCREENS = {ProfileSetup: ProfileSetupScreen};

export const SIGNED_IN_SCREENS = {
  Events: EventsScreen,
  EventForm: EventFormScreen,
  JoinEvent: JoinEventScreen,
  DuplicateEvent: DuplicateEventScreen,
  EventHome: EventTabs,
  MomentForm: MomentFormScreen,
  Shift: ShiftScreen,
  Confirmations: ConfirmationsScreen,
  History: HistoryScreen,
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
  RequestForm: RequestFormScreen,
  Review: ReviewScreen,
  Upload: UploadScreen,
  VenueRules: VenueRulesScreen,
  VenueRuleForm: VenueRuleFormScreen,
  VenueAnswers: VenueAnswersScreen,
  Questions: QuestionsScreen,
  QuestionForm: QuestionFormScreen,
  Answers: AnswersScreen,
  Totals: TotalsScreen,
  BriefPreview: BriefPreviewScreen,
  Thread: ThreadScreen,
  Invite: InviteScreen,
  Member: MemberScreen,
  ChangeEmail: ChangeEmailScreen,
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
};
