import { Button, Grid, List, Stack, Text, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { limits } from '@tenon/domain';
import { DocumentDownload, DocumentText, DocumentUpload } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../api/download';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import classes from './imports.module.css';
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
          {/* Any type is taken: the server knows a file by its content, and says what to do with the wrong kind. */}
          <Dropzone
            className={classes.dropzone}
            radius="lg"
            onDrop={([file]) => file && open(file)}
            multiple={false}
            useFsAccessApi={false}
            loading={reading}
            loaderProps={{ role: 'status', 'aria-label': t('imports.file.reading') }}
            inputProps={{ 'aria-label': t('imports.file.label') }}
          >
            <Stack align="center" ta="center" gap={6}>
              <IconSquare icon={DocumentUpload} size={60} />
              <Title order={2} mt="sm">
                {t('imports.file.drop')}
              </Title>
              <Text size="sm" c="dimmed">
                {t('imports.file.formats', fileLimits)}
              </Text>
              <Button component="span" mt="md">
                {t('imports.file.choose')}
              </Button>
            </Stack>
          </Dropzone>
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
