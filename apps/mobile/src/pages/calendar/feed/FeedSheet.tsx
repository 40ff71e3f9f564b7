import { calendarFeedSchema, type CalendarFeed } from '@tenon/domain';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDates } from '../../../hooks/useDates';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import { useEngine } from '../../../hooks/useServices';
import { useCalendarWords } from '../useCalendarWords';
import { FreshLink } from './FreshLink';

export function FeedSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { api } = useEngine();
  const [feed, setFeed] = useState<CalendarFeed & { revoked: boolean }>();
  const {
    run: ask,
    busy,
    failure: code,
  } = useOnlineAction(async (method: 'GET' | 'POST' | 'DELETE') => {
    const answer = await api.call(
      { method, url: '/calendar-feed', data: method === 'POST' ? {} : undefined },
      calendarFeedSchema,
    );
    setFeed({ ...answer, revoked: method === 'DELETE' });
  });
  const failure = useCalendarWords().failure(code);
  const load = useEffectEvent(() => ask('GET'));
  useEffect(() => void load(), []);

  return (
    <Sheet title={t('calendar.feed.title')} onDismiss={onDismiss}>
      <Text>{t('calendar.feed.about')}</Text>
      <Text variant="caption">{t('calendar.feed.privacy')}</Text>
      {!!failure && <Notice tone="late" message={failure} />}
      {feed?.revoked && <Notice tone="other" message={t('calendar.feed.revoked')} />}
      {!!feed?.url && <FreshLink url={feed.url} />}
      {!!feed?.createdAt && !feed.url && (
        <Notice
          tone="done"
          icon={TickCircle}
          title={t('calendar.feed.active', { day: dates.short(dates.dayOf(feed.createdAt)) })}
          message={t('calendar.feed.shownOnce')}
        />
      )}
      {!feed && (
        <Button
          variant="soft"
          label={t(failure ? 'common.retry' : 'common.loading')}
          busy={!failure}
          onPress={() => ask('GET')}
        />
      )}
      {feed && !feed.url && (
        <Button
          label={t(feed.createdAt ? 'calendar.feed.renew' : 'calendar.feed.create')}
          busy={busy}
          onPress={() => ask('POST')}
        />
      )}
      {!!feed?.createdAt && (
        <Button
          variant="link"
          label={t('calendar.feed.revoke')}
          disabled={busy}
          onPress={() => ask('DELETE')}
        />
      )}
    </Sheet>
  );
}
