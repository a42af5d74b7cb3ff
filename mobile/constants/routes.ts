/** The screen that creates and edits each entity that has a form. */
export const FORM_ROUTES = {
  account: 'AccountForm',
  contact: 'ContactForm',
  jobsite: 'JobsiteForm',
  activity: 'ActivityForm',
  task: 'TaskForm',
} as const;

export type FormEntity = keyof typeof FORM_ROUTES;

export function hasForm(entity: string): entity is FormEntity {
  return entity in FORM_ROUTES;
}
