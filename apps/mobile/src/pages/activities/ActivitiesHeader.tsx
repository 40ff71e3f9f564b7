import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { TabHeader } from '../../components/TabHeader';
import { useBooklet } from '../../hooks/useBooklet';
import { useMe } from '../../hooks/usePeople';
import { useWhereThisWeek } from '../calendar/useWhereThisWeek';
import { WaitingLine } from '../sync/WaitingLine';

export const ActivitiesHeader = memo(function ActivitiesHeader(): ReactNode {
  const { t } = useTranslation();
  const { role, displayName } = useMe();
  const booklet = useBooklet();
  const caption = useWhereThisWeek(booklet) ?? booklet?.cohort.name;
  const own = role === 'apprentice';
  const [name = ''] = displayName.split(' ');
  return (
    <TabHeader
      title={own ? t('activities.hello', { name }) : t('shell.tabs.Activities')}
      caption={caption}
      leading={own && <Avatar name={displayName} size={52} />}
    >
      <WaitingLine />
    </TabHeader>
  );
});
