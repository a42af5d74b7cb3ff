import type { Payload, WritableEntity } from '@lotline/core';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export interface RecordFormParams<E extends WritableEntity> {
  /** The row to edit. Without it the form creates a row. */
  id?: string;
  /** The initial values of a new row. */
  defaults?: Payload<E>;
  /** The rejected change that the form corrects and retries. */
  noticeId?: string;
}

export interface TaskFilter {
  accountId?: string;
  jobsiteId?: string;
  assigneeId?: string;
}

export type CodePurpose = 'signup' | 'reset';

export type RootStackParams = {
  SignIn: undefined;
  RequestCode: { purpose: CodePurpose; email: string };
  Activate: { purpose: 'signup' | 'invite'; email: string };
  ResetPassword: { email: string };
  CreateCompany: undefined;

  Home: undefined;
  AccountDetail: { id: string };
  AccountForm: RecordFormParams<'account'>;
  AccountActivity: { accountId: string };
  ContactDetail: { id: string };
  ContactForm: RecordFormParams<'contact'>;
  JobsiteDetail: { id: string };
  JobsiteForm: RecordFormParams<'jobsite'>;
  ActivityForm: RecordFormParams<'activity'>;
  TaskDetail: { id: string };
  TaskForm: RecordFormParams<'task'>;
  TaskList: TaskFilter;
  AttachmentViewer: { id: string; fileName: string; mimeType: string };
  EditHistory: { entity: WritableEntity; id: string };
  PendingChanges: undefined;
  NeedsAttention: undefined;
  Profile: undefined;
  Team: undefined;
  Invite: undefined;
  MemberDetail: { id: string };
};

export type TabParams = Record<'Accounts' | 'MyTasks' | 'RecentActivity' | 'More', undefined>;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<RootStackParams>;
