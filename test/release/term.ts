import { randomUUID } from 'node:crypto';
import { invite, newPassword } from '../support/accounts';
import { simpleTemplate } from '../support/center';
import { activityChange, messageChange, ratingChange } from '../support/changes';
import { httpClient, multipart } from '../support/http';
import { photoOf } from '../support/photo';

/** Puts one of everything into an empty organization, through the API alone. */
export async function liveATerm(site, admin) {
  async function join(role, displayName) {
    const { email, code } = await invite(site, admin, { role, displayName, email: `${role}@example.org` });
    const signedIn = await httpClient(site.url).post('/auth/redeem', { email, code, password: newPassword });
    return { ...httpClient(site.url, signedIn.accessToken), id: signedIn.user.id, signedIn };
  }
  const apprentice = await join('apprentice', 'Léa Martin');
  const tutor = await join('tutor', 'Marc Lefèvre');

  const framework = await admin.post('/admin/frameworks', {
    title: 'Baker',
    blocks: [{ title: 'Bread making', skills: [{ label: 'Mix a dough' }] }],
  });
  const [skill] = framework.blocks[0].skills;
  const { id: cohortId } = await admin.post('/admin/cohorts', {
    name: 'Bakery 2024',
    startDate: '2024-09-02',
    endDate: '2025-08-29',
    frameworkId: framework.id,
  });
  const enrollment = await admin.post('/admin/enrollments', {
    cohortId,
    apprenticeId: apprentice.id,
    tutorIds: [tutor.id],
    referentIds: [],
  });
  const template = await admin.post('/admin/templates', { ...simpleTemplate, skillIds: [skill.id] });
  await admin.post('/admin/distributions', { cohortId, templateId: template.id, dueDate: '2024-10-04' });
  await admin.post('/admin/highlights', {
    cohortId,
    title: 'Final exams',
    kind: 'exam',
    start: '2025-06-16',
    end: '2025-06-18',
  });

  const [activity] = (await apprentice.get('/sync')).activities;
  const photoId = randomUUID();
  const answer = 'Le pétrin à 4 h 🥖';
  await apprentice.post(
    '/files',
    multipart(await photoOf(16, 12).toBuffer(), { id: photoId, activityId: activity.id }),
  );
  await apprentice.post('/changes', {
    changes: [activityChange(activity, 'save', { answers: { hardest: answer, photo: photoId } })],
  });
  await tutor.post('/changes', {
    changes: [ratingChange(enrollment, skill, 3), messageChange(enrollment, 'Well done')],
  });
  return { apprentice, tutor, enrollment, activity, skill, photoId, answer };
}
