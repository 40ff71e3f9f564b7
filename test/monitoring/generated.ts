import { en, Faker, fr } from '@faker-js/faker';
import { addDays, sideOf } from '@tenon/domain';
import { createCenter } from '../support/center';
import { activityChange, ratingChange } from '../support/changes';

const questions = [
  { id: 'mood', type: 'scale', label: 'How satisfied are you?', required: true },
  { id: 'pace', type: 'single', label: 'The pace is', options: ['Too slow', 'Right', 'Too fast'] },
  {
    id: 'tasks',
    type: 'multi',
    label: 'What did you do?',
    options: ['Mixing', 'Shaping, scoring', 'Baking'],
  },
  { id: 'story', type: 'text', label: 'Tell us more' },
  { id: 'visit', type: 'date', label: 'Day of the visit', respondent: 'supervisor' },
];
const verdict = { id: 'verdict', type: 'scale', label: 'Progress', respondent: 'supervisor', required: true };

/** Two cohorts worked on at random through the API, with activities in every state on both sides of today. */
export async function generateCenter(server, seed, settings) {
  const faker = new Faker({ locale: [fr, en], seed });
  const { arrayElement, arrayElements } = faker.helpers;
  const center = await createCenter(server, settings);
  const { admin, tutor, referent, today } = center;
  const { startDate, endDate } = center.cohort;
  const cohorts = [
    center.cohort,
    await admin.post('/admin/cohorts', { name: 'Ébénisterie', startDate, endDate }),
  ];

  const apprentices = [center.apprentice];
  const enrollments = [center.enrollment];
  for (let index = 1; index < 10; index++) {
    apprentices.push(await center.addPerson('apprentice', faker.person.fullName()));
    enrollments.push(await center.enroll(apprentices[index], { cohortId: cohorts[index < 7 ? 0 : 1].id }));
  }

  const distributions = [];
  for (const [index, dueIn] of [-40, -2, -1, 0, 1, 35].entries()) {
    const template = await admin.post('/admin/templates', {
      title: `Follow-up ${index + 1}`,
      kind: 'followUp',
      place: arrayElement(['company', 'center']),
      questions: index % 2 ? [...questions, verdict] : questions,
    });
    for (const { id: cohortId } of cohorts) {
      const input = { cohortId, templateId: template.id, dueDate: addDays(today, dueIn) };
      distributions.push(await admin.post('/admin/distributions', input));
    }
  }

  const answerTo = ({ type, options }) =>
    ({
      scale: () => faker.number.int({ min: 1, max: 5 }),
      single: () => arrayElement(options),
      multi: () => arrayElements(options),
      text: () => faker.lorem.sentence(),
      date: () => addDays(today, -faker.number.int(30)),
    })[type]();
  const answersOf = (person, template) =>
    Object.fromEntries(
      template.questions
        .filter(({ respondent }) => respondent === sideOf(person.role, template))
        .filter(({ required }) => required || faker.datatype.boolean(0.8))
        .map((question) => [question.id, answerTo(question)]),
    );

  for (const [index, apprentice] of apprentices.entries()) {
    const { activities, templates } = await apprentice.get('/sync');
    for (let activity of activities.toSorted((one, other) => one.dueDate.localeCompare(other.dueDate))) {
      const template = templates.find(({ id }) => id === activity.templateId);
      const steps = [
        [apprentice, 'save'],
        [apprentice, 'submit'],
        [template.place === 'company' ? tutor : referent, 'submit'],
        [referent, arrayElement(['validate', 'validate', 'reopen'])],
      ];
      for (const [person, action] of steps.slice(0, faker.number.int(6))) {
        const isReview = action === 'validate' || action === 'reopen';
        const payload = isReview ? { comment: 'Seen.' } : { answers: answersOf(person, template) };
        [{ record: activity }] = await person.push(activityChange(activity, action, payload));
      }
      if (activity.state !== 'validated' && faker.datatype.boolean(0.1)) {
        await admin.patch(`/admin/activities/${activity.id}`, { withdrawn: true });
      }
    }
    for (const rater of index < 7 ? [apprentice, tutor, referent] : []) {
      // Few distinct times, so that ties are settled by the order of arrival.
      const rate = () =>
        ratingChange(enrollments[index], arrayElement(center.skills), faker.number.int(4), {
          ratedAt: `${addDays(today, -arrayElement([3, 4]))}T10:00:00.000Z`,
        });
      await rater.push(...faker.helpers.multiple(rate, { count: 6 }));
    }
  }

  await admin.patch(`/admin/distributions/${distributions[2].id}`, { withdrawn: true });
  for (const [index, endsIn] of [-1, 0, 1].entries()) {
    await admin.patch(`/admin/enrollments/${enrollments[index + 1].id}`, { endedOn: addDays(today, endsIn) });
  }
  return { ...center, cohorts, distributions };
}
