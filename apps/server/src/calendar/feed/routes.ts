import { calendarFeedSchema } from '@tenon/domain';
import { z } from 'zod';
import { anyone, bookletMembers } from '../../auth/access';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { readDueEvents, readHighlightEvents } from './events';
import { findSubscriber, makeFeedLink, readFeedLink, revokeFeedLink } from './links';
import { writeFeed } from './write';

export function feedRoutes(api: Api, services: Services): void {
  const { db, now } = services;
  const response = { 200: calendarFeedSchema };

  api.get(
    '/calendar-feed',
    { config: bookletMembers, schema: { summary: 'Tell whether I have a calendar link', response } },
    ({ caller }) => readFeedLink(db, caller.userId),
  );

  api.post(
    '/calendar-feed',
    {
      config: bookletMembers,
      schema: { summary: 'Make my private calendar link, ending any other', response },
    },
    ({ caller }) => makeFeedLink(services, caller.userId),
  );

  api.delete(
    '/calendar-feed',
    { config: bookletMembers, schema: { summary: 'Turn my calendar link off', response } },
    ({ caller }) => revokeFeedLink(db, caller.userId),
  );

  api.get(
    '/calendar-feed/:token/tenon.ics',
    {
      config: anyone,
      schema: {
        summary: 'The iCalendar feed of whatever its owner may read today',
        params: z.object({ token: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const subscriber = await findSubscriber(db, params.token);
      const events = await Promise.all([readHighlightEvents(db, subscriber), readDueEvents(db, subscriber)]);
      return reply
        .type('text/calendar; charset=utf-8')
        .send(writeFeed(subscriber.organizationName, events.flat(), now()));
    },
  );
}
