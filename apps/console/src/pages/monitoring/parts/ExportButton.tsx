import { Button, Menu } from '@mantine/core';
import { ExportCurve } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api/download';
import { monitoringUrl } from '../../../api/monitoring';
import { useToday } from '../../../api/organization';

interface Sheet {
  /** The path of the view that it is the CSV of. */
  view: string[];
  /** The view's search, filter and order. */
  params?: object;
  name: string;
  /** Its line in the menu, when there are several. */
  label?: string;
}

export function ExportButton({ sheets }: { sheets: [Sheet, ...Sheet[]] }): ReactNode {
  const { t, i18n } = useTranslation();
  const { download, downloading } = useDownload();
  const today = useToday();

  function save({ view, params, name }: Sheet): void {
    const request = { url: monitoringUrl(...view, 'csv'), params: { ...params, language: i18n.language } };
    download(request, `${today} ${name}.csv`);
  }
  const button = {
    variant: 'default',
    leftSection: <ExportCurve size={18} aria-hidden />,
    loading: downloading,
    children: t('common.export'),
  };

  if (sheets.length === 1) return <Button {...button} onClick={() => save(sheets[0])} />;
  return (
    <Menu>
      <Menu.Target>
        <Button {...button} />
      </Menu.Target>
      <Menu.Dropdown>
        {sheets.map((sheet) => (
          <Menu.Item key={sheet.label} onClick={() => save(sheet)}>
            {sheet.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
