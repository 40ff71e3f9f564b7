import { Menu, type ActionIconProps } from '@mantine/core';
import type { Framework } from '@tenon/domain';
import { Copy, ExportCurve, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { useDownload } from '../../api/download';
import { useDeleteFrameworkMutation } from '../../api/frameworks';
import { confirmAndRun } from '../../components/confirm';
import { RowMenu } from '../../components/RowMenu';

interface FrameworkMenuProps extends ActionIconProps {
  framework: Pick<Framework, 'id' | 'title'>;
}

export function FrameworkMenu({ framework: { id, title }, ...button }: FrameworkMenuProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const { download } = useDownload();
  const [deleteFramework] = useDeleteFrameworkMutation();

  const words = t('frameworks.delete', { returnObjects: true, title });
  async function remove(): Promise<void> {
    const deleted = await confirmAndRun({ ...words, action: t('common.delete') }, () => deleteFramework(id), {
      destructive: true,
      failures: { in_use: words.inUse },
    });
    if (deleted) await navigate('/frameworks', { replace: true });
  }

  return (
    <RowMenu name={title} {...button}>
      <Menu.Item
        component={Link}
        to={`/frameworks/new?from=${id}`}
        leftSection={<Copy size={18} aria-hidden />}
      >
        {t('templates.duplicate')}
      </Menu.Item>
      <Menu.Item
        leftSection={<ExportCurve size={18} aria-hidden />}
        onClick={() =>
          download(
            { url: `/admin/frameworks/${id}/export`, params: { language: i18n.language } },
            `${title}.csv`,
          )
        }
      >
        {t('frameworks.export')}
      </Menu.Item>
      <Menu.Item color="late" leftSection={<Trash size={18} aria-hidden />} onClick={remove}>
        {t('common.delete')}
      </Menu.Item>
    </RowMenu>
  );
}
