import { Button, Grid, List } from '@mantine/core';
import { limits } from '@tenon/domain';
import { DocumentDownload, DocumentText } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../api/download';
import { Card } from '../../components/Card';
import { FileDrop } from '../../components/FileDrop';
import type { ImportFile } from './useImportFile';

export const fileLimits = { megabytes: limits.importBytes / 2 ** 20, rows: limits.importRows };

export function FileStep({ source: { kind, open, reading } }: { source: ImportFile }): ReactNode {
  const { t, i18n } = useTranslation();
  const { download, downloading } = useDownload();
  const model = { url: `/admin/imports/${kind}/model`, params: { language: i18n.language } };

  return (
    <Grid>
      <Grid.Col span={{ md: 7, lg: 8 }}>
        <Card h="100%">
          <FileDrop hint={t('imports.file.formats', fileLimits)} reading={reading} onFile={open} />
        </Card>
      </Grid.Col>
      <Grid.Col span={{ md: 5, lg: 4 }}>
        <Card
          h="100%"
          icon={DocumentText}
          title={t('imports.file.advice')}
          hint={t('imports.file.adviceHint')}
        >
          <List size="sm" spacing="sm" my="lg" pr="md">
            {(['first', 'second', 'third'] as const).map((point) => (
              <List.Item key={point}>{t(`${kind}Import.advice.${point}`)}</List.Item>
            ))}
          </List>
          <Button
            variant="default"
            leftSection={<DocumentDownload size={18} aria-hidden />}
            loading={downloading}
            onClick={() => download(model, t(`${kind}Import.modelName`))}
          >
            {t('imports.file.model')}
          </Button>
        </Card>
      </Grid.Col>
    </Grid>
  );
}
