import type { Activity } from '../records/activities';
import { bookletRoles, type BookletRole, type Role } from '../records/people';
import type { Respondent, Template } from '../records/templates';

type Setting = Pick<Template, 'kind' | 'place'>;

export function supervisorRole({ place }: Pick<Template, 'place'>): 'tutor' | 'referent' {
  return place === 'company' ? 'tutor' : 'referent';
}

/** Whose questions this role answers on a form, if anyone's. */
export function sideOf(role: Role, template: Pick<Template, 'place'>): Respondent | null {
  if (role === 'apprentice') return 'apprentice';
  return role === supervisorRole(template) ? 'supervisor' : null;
}

/** The role that answers one side's questions. */
export function respondentRole(side: Respondent, template: Pick<Template, 'place'>): BookletRole {
  return side === 'apprentice' ? side : supervisorRole(template);
}

export function canValidate(role: Role, template: Pick<Template, 'place'>): boolean {
  return role === 'referent' || role === supervisorRole(template);
}

export function readsEveryForm(role: Role): boolean {
  return role !== 'tutor';
}

/** An apprentice must be able to speak freely about their company, so tutors never read these surveys. */
export function canReadAnswers(role: Role, { kind, place }: Setting): boolean {
  return readsEveryForm(role) || !(kind === 'satisfaction' && place === 'center');
}

/** Admins read every form as well. */
export function readersOf(template: Setting): BookletRole[] {
  return bookletRoles.filter((role) => canReadAnswers(role, template));
}

export function activityAsSeenBy(role: Role, template: Setting, activity: Activity): Activity {
  return canReadAnswers(role, template) ? activity : { ...activity, answers: {}, timeline: [] };
}
