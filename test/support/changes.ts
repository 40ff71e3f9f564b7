import { randomUUID } from 'node:crypto';

export function activityChange(activity, action, payload = {}) {
  return {
    clientId: randomUUID(),
    entity: 'activity',
    recordId: activity.id,
    baseRev: activity.rev,
    payload: { action, ...payload },
  };
}

function newEntry(entity, payload) {
  return { clientId: randomUUID(), entity, recordId: randomUUID(), baseRev: 0, payload };
}

export function ratingChange(enrollment, skill, level, payload = {}) {
  const rating = { enrollmentId: enrollment.id, skillId: skill.id, level, comment: '', activityId: null };
  return newEntry('rating', { ...rating, ratedAt: new Date().toISOString(), ...payload });
}

export function messageChange(enrollment, body) {
  return newEntry('message', { enrollmentId: enrollment.id, body, sentAt: new Date().toISOString() });
}
