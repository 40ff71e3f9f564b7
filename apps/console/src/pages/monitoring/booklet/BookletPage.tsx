import { Button, Group } from '@mantine/core';
import { hasLeft, latestRatingsBySkill, skillProgressOf, tallyOf, type BookletReport } from '@tenon/domain';
import { Profile } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, useParams } from 'react-router';
import { useBookletReportQuery } from '../../../api/monitoring';
import { Notice } from '../../../components/Notice';
import { shownName } from '../../../components/Person';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { Loaded } from '../../../components/states';
import { useFormat } from '../../../i18n/useFormat';
import { ExportButton } from '../parts/ExportButton';
import { Figures, ShareFigure } from '../parts/Figures';
import { MonitoringHeader } from '../parts/MonitoringHeader';
import { monitoringPaths } from '../paths';
import { RemindButton } from '../reminders/RemindButton';
import { Supervisors } from './Supervisors';

function Booklet({ booklet }: { booklet: BookletReport }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { enrollment, cohort, today } = booklet;
  const apprentice = booklet.people[enrollment.apprenticeId];
  const name = shownName(apprentice?.displayName);
  const tally = tallyOf(apprentice?.deleted ? [] : booklet.activities, today);
  const skills = skillProgressOf(booklet.blocks, latestRatingsBySkill(booklet.ratings));
  const left = hasLeft(enrollment, today);
  const path = monitoringPaths.booklet(enrollment.id);
  const tabs = [
    { to: path, label: t('booklet.tabs.activities') },
    { to: `${path}/skills`, label: t('booklet.tabs.skills') },
    { to: `${path}/history`, label: t('booklet.tabs.history') },
  ];

  return (
    <>
      <MonitoringHeader title={name} cohort={cohort} subtitle={enrollment.company}>
        {apprentice && !apprentice.deleted && (
          <Button
            component={Link}
            to={`/users/${apprentice.id}`}
            variant="default"
            leftSection={<Profile size={18} aria-hidden />}
          >
            {t('booklet.account')}
          </Button>
        )}
        <ExportButton
          sheets={[{ view: ['enrollments', enrollment.id], name: `${t('booklet.title')} ${name}` }]}
        />
        {!left && !cohort.closed && (
          <RemindButton late={tally.late} within={{ enrollmentId: enrollment.id }} />
        )}
      </MonitoringHeader>
      {left && <Notice>{t('booklet.left', { day: format.day(enrollment.endedOn!) })}</Notice>}
      <Figures tally={tally}>
        <ShareFigure label={t('monitoring.figures.skills')} progress={skills} />
      </Figures>
      <Group justify="space-between">
        <SegmentedTabs label={t('booklet.title')} tabs={tabs} />
        <Supervisors booklet={booklet} />
      </Group>
      <Outlet context={booklet} />
    </>
  );
}

export default function BookletPage(): ReactNode {
  const query = useBookletReportQuery(useParams().enrollmentId!);
  return (
    <Loaded query={query}>{(booklet) => <Booklet key={booklet.enrollment.id} booklet={booklet} />}</Loaded>
  );
}
