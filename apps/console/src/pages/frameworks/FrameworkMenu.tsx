import { Menu } from '@mantine/core';
import type { FrameworkSummary } from '@tenon/domain';
import { ExportCurve, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteFrameworkMutation } from '../../api/frameworks';
import { confirmAndRun } from '../../components/confirm';
import { RowMenu } from '../../components/RowMenu';
import { useFrameworkExport } from './useFrameworkExport';

export function FrameworkMenu({ framework }: { framework: FrameworkSummary }): ReactNode {
  const { t } = useTranslation();
  const exportFramework = useFrameworkExport();
  const [deleteFramework] = useDeleteFrameworkMutation();

  const words = t('frameworks.delete', { returnObjects: true, title: framework.title });
  const remove = () =>
    confirmAndRun({ ...words, action: t('common.delete') }, () => deleteFramework(framework.id), {
      destructive: true,
      failures: { in_use: words.inUse },
    });

  return (
    <RowMenu name={framework.title}>
      <Menu.Item
        leftSection={<ExportCurve size={18} aria-hidden />}
        onClick={() => exportFramework(framework)}
      >
        {t('frameworks.export')}
      </Menu.Item>
      <Menu.Item color="late" leftSection={<Trash size={18} aria-hidden />} onClick={remove}>
        {t('common.delete')}
      </Menu.Item>
    </RowMenu>
  );
}
