import { obstacleToReminding, reminderReasons, type ReminderReason } from '@tenon/domain';
import { wordsIn } from '../auth/mail/words';
import type { Block, Letter } from '../mail/delivery';
import type { MailOrder } from '../mail/writers';
import { dayScope, type DayScope } from '../monitoring/scope';
import type { Services } from '../services';
import { findWaiting, keyOf, noticesAbout, type WaitingActivity } from './waiting';
import { reminderWords } from './words';

const linesPerReason = 15;

type Entry = WaitingActivity & { reason: ReminderReason };

/** What is still true of a reminder. Past its day nothing is, or an outage would end in two on one day. */
async function findEntries(scope: DayScope, reminderId: string): Promise<Entry[]> {
  const logged = await scope.db
    .selectFrom('reminders')
    .innerJoin('reminderNotices', 'reminderId', 'id')
    .select(['userId', 'activityId', 'reason', 'occasion'])
    .where((row) => row.and({ id: reminderId, day: scope.today }))
    .execute();
  const keys = new Set(logged.map(keyOf));
  const waiting = await findWaiting(scope, { activityIds: logged.map(({ activityId }) => activityId) });
  return waiting.flatMap((activity) => {
    const notice = noticesAbout(scope, activity).find((current) => keys.has(keyOf(current)));
    return notice ? [{ ...activity, reason: notice.reason }] : [];
  });
}

/** It names activities, apprentices and due dates, and never an answer or a comment. */
export async function writeReminder(
  services: Services,
  { recipient, organization, aboutId }: MailOrder,
): Promise<Letter | null> {
  if (obstacleToReminding(recipient)) return null;
  const entries = await findEntries(await dayScope(services, organization.id), aboutId);
  if (entries.length === 0) return null;

  const { language, role, displayName } = recipient;
  const { locale, hello } = wordsIn(language);
  const say = reminderWords[language];
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });

  function lineOf({ template, apprenticeName, dueDate }: Entry): string {
    const line = `${template.title}, ${say.due(days.format(new Date(dueDate)))}`;
    return role === 'apprentice' ? line : `${apprenticeName} · ${line}`;
  }
  function sectionOf(reason: ReminderReason): Block[] {
    const listed = entries.filter((entry) => entry.reason === reason);
    if (listed.length === 0) return [];
    const items = listed.slice(0, linesPerReason).map(lineOf);
    if (listed.length > linesPerReason) items.push(say.more(listed.length - linesPerReason));
    return [
      { type: 'heading', text: say.reasons[reason] },
      { type: 'list', items },
    ];
  }

  return {
    subject: say.subject(entries.length),
    title: hello(displayName),
    blocks: [
      { type: 'paragraph', text: say.opening(organization.name) },
      ...reminderReasons.flatMap(sectionOf),
      {
        type: 'button',
        text: say.button,
        url: `${services.settings.PUBLIC_URL}/open/app?language=${language}`,
      },
    ],
    footer: say.footer,
  };
}
