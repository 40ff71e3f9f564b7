import type { Cohort } from '@tenon/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { monitoringPaths } from '../paths';

type MonitoringHeaderProps = ComponentProps<typeof PageHeader> & { cohort?: Cohort };

/** A page's header, with the way back up through its cohort to all cohorts. */
export function MonitoringHeader({ cohort, parents = [], ...header }: MonitoringHeaderProps): ReactNode {
  const { t } = useTranslation();
  const trail = [{ label: t('shell.nav.monitoring'), to: '/' }];
  if (cohort) trail.push({ label: cohort.name, to: monitoringPaths.cohort(cohort.id) });
  return <PageHeader {...header} parents={[...trail, ...parents]} />;
}
