import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Account, Activity, AreaUnit, Entity, Member, Task, TaskGroup } from '@lotline/core';
import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** How one value of an enumeration is shown. */
export interface ValueLabel {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const ACCOUNT_TYPE_LABELS: Record<Account['type'], ValueLabel> = {
  lead: { label: 'Lead', tone: 'amber' },
  customer: { label: 'Customer', tone: 'accent' },
};

export const ACCOUNT_STATUS_LABELS: Record<Account['status'], ValueLabel> = {
  new: { label: 'New', tone: 'blue' },
  contacted: { label: 'Contacted', tone: 'amber' },
  quoted: { label: 'Quoted', tone: 'sky' },
  won: { label: 'Won', tone: 'green' },
  lost: { label: 'Lost', tone: 'red' },
  active: { label: 'Active', tone: 'green' },
  inactive: { label: 'Inactive', tone: 'neutral' },
};

export const ACTIVITY_KIND_LABELS: Record<Activity['kind'], Required<ValueLabel>> = {
  call: { label: 'Call', icon: 'call-outline', tone: 'green' },
  text: { label: 'Text', icon: 'chatbubble-outline', tone: 'sky' },
  email: { label: 'Email', icon: 'mail-outline', tone: 'blue' },
  meeting: { label: 'Meeting', icon: 'people-outline', tone: 'amber' },
  visit: { label: 'Site visit', icon: 'location-outline', tone: 'accent' },
  note: { label: 'Note', icon: 'document-text-outline', tone: 'neutral' },
};

export const TASK_PRIORITY_LABELS: Record<Task['priority'], ValueLabel> = {
  low: { label: 'Low', icon: 'arrow-down-circle-outline', tone: 'neutral' },
  normal: { label: 'Normal', icon: 'remove-circle-outline', tone: 'blue' },
  high: { label: 'High', icon: 'arrow-up-circle-outline', tone: 'amber' },
};

export const TASK_GROUP_LABELS: Record<TaskGroup, ValueLabel> = {
  overdue: { label: 'Overdue', tone: 'red' },
  today: { label: 'Today', tone: 'amber' },
  upcoming: { label: 'Upcoming', tone: 'blue' },
  done: { label: 'Done', tone: 'green' },
};

/** Marks a task whose assignee has been deactivated. */
export const UNASSIGNED_MEMBER_LABEL = 'unassigned member';

export const ROLE_LABELS: Record<Member['role'], ValueLabel> = {
  member: { label: 'Member', tone: 'neutral' },
  manager: { label: 'Manager', tone: 'accent' },
};

export const AREA_UNIT_LABELS: Record<AreaUnit, ValueLabel> = {
  squareFeet: { label: 'sq ft' },
  acres: { label: 'acres' },
  squareMeters: { label: 'm²' },
};

export const ENTITY_LABELS: Record<Entity, string> = {
  member: 'Team member',
  account: 'Account',
  contact: 'Contact',
  jobsite: 'Jobsite',
  task: 'Task',
  attachment: 'File',
  activity: 'Activity',
  taskComment: 'Comment',
};

/** The fields that the sync and history screens show, in the order that they show them. */
export const FIELD_LABELS: Record<string, string> = {
  name: 'Name',
  displayName: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  label: 'Label',
  title: 'Title',
  fileName: 'File name',
  accountId: 'Account',
  taskId: 'Task',
  type: 'Type',
  status: 'Status',
  kind: 'Kind',
  role: 'Role',
  mobile: 'Mobile',
  phone: 'Phone',
  email: 'Email',
  isPrimary: 'Primary contact',
  source: 'Source',
  address: 'Address',
  areaSqm: 'Lot size',
  occurredAt: 'When',
  dueAt: 'Due',
  priority: 'Priority',
  ownerId: 'Owner',
  assigneeId: 'Assignee',
  contactId: 'Contact',
  jobsiteId: 'Jobsite',
  notes: 'Notes',
  accessNotes: 'Access notes',
  description: 'Description',
  body: 'Details',
  active: 'Active',
  deletedAt: 'Deleted',
};
