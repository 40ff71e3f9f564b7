import { Anchor, Image, Skeleton, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { GallerySlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../Dialog';
import classes from './answers.module.css';
import { usePhoto } from './usePhoto';

export function Photo({ fileId, label }: { fileId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { url, failed, retry } = usePhoto(fileId);
  const [enlarged, { open, close }] = useDisclosure();

  if (failed) {
    return (
      <div className={classes.blank}>
        <GallerySlash size={18} aria-hidden />
        {t('answers.photo.failed')}
        <Anchor component="button" type="button" inherit fw={600} onClick={retry}>
          {t('common.retry')}
        </Anchor>
      </div>
    );
  }
  if (!url) return <Skeleton w="13rem" maw="100%" h="10rem" radius="md" />;
  return (
    <>
      <UnstyledButton display="block" aria-label={t('answers.photo.enlarge', { label })} onClick={open}>
        <img src={url} alt={label} className={classes.thumbnail} />
      </UnstyledButton>
      {enlarged && (
        <Dialog title={label} size="60rem" onClose={close}>
          <Image src={url} alt={label} fit="contain" mah="75vh" radius="md" />
        </Dialog>
      )}
    </>
  );
}
