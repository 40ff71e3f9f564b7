import { Pagination, type PaginationProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PageButtons(props: PaginationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pagination
      hideWithOnePage
      styles={{ control: { border: 0 } }}
      getItemProps={(page) => ({ 'aria-label': t('common.table.page', { page }) })}
      getControlProps={(control) => ({
        'aria-label': t(control === 'next' ? 'common.table.next' : 'common.table.previous'),
      })}
      {...props}
    />
  );
}
