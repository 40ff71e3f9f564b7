import { Button, Stack, Text, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { DocumentUpload } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './FileDrop.module.css';
import { IconSquare } from './IconSquare';

interface FileDropProps {
  /** Which files are welcome. */
  hint: string;
  reading: boolean;
  onFile(file: File): void;
}

/** It takes any type: the server knows a file by its content, and says what to do with the wrong kind. */
export function FileDrop({ hint, reading, onFile }: FileDropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dropzone
      className={classes.dropzone}
      radius="lg"
      onDrop={([file]) => file && onFile(file)}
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
        <Text size="sm" c="dimmed" maw="26rem">
          {hint}
        </Text>
        <Button component="span" mt="md">
          {t('imports.file.choose')}
        </Button>
      </Stack>
    </Dropzone>
  );
}
