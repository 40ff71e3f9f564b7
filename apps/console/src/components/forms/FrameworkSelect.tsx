import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFrameworksQuery } from '../../api/frameworks';

export function FrameworkSelect(props: SelectProps): ReactNode {
  const { t } = useTranslation();
  const { data } = useFrameworksQuery({ pageSize: 1_000 });
  return (
    <Select
      label={t('frameworks.one')}
      data={data?.items.map(({ id, title }) => ({ value: id, label: title }))}
      nothingFoundMessage={t(data ? 'frameworks.empty.title' : 'common.loading')}
      {...props}
    />
  );
}
