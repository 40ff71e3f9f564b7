import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { TabHeader } from '../../components/TabHeader';
import { useBooklet } from '../../hooks/useBooklet';
import { useMe } from '../../hooks/usePeople';
import { useWhereThisWeek } from '../calendar/useWhereThisWeek';

export const ActivitiesHeader = memo(function ActivitiesHeader(): ReactNode {
  const { t } = useTranslation();
  const { role, displayName } = useMe();
  const booklet = useBooklet();
  const caption = useWhereThisWeek(booklet) ?? booklet?.cohort.name;
  if (role !== 'apprentice') return <TabHeader title={t('shell.tabs.Activities')} caption={caption} />;
  const [name = ''] = displayName.split(' ');
  return (
    <TabHeader
      title={t('activities.hello', { name })}
      caption={caption}
      leading={<Avatar name={displayName} size={52} />}
    />
  );
});
