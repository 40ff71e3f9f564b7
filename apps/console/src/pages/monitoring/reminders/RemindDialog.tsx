import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import type { RemindRequest } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { describeFailure } from '../../../api/failures';
import { useRemindMutation, useRemindPreviewQuery } from '../../../api/reminders';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Loaded } from '../../../components/states';
import { monitoringPaths } from '../paths';
import { Recipients } from './Recipients';

export type RemindScope = Omit<RemindRequest, 'about'>;

/** Says who will be mailed, and once they are, who was. */
export function RemindDialog({ within, onClose }: { within: RemindScope; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [about, setAbout] = useState<RemindRequest['about']>('late');
  const [remind, { data: outcome, error, isLoading }] = useRemindMutation();
  // Not live: the list must hold still while the admin reads it.
  const preview = useRemindPreviewQuery({ ...within, about }, { refetchOnFocus: false });

  if (outcome) {
    return (
      <Dialog title={t('reminders.doneTitle')} size="36rem" onClose={onClose}>
        <Recipients outcome={outcome} sent />
        <Group justify="flex-end" gap="sm" mt="md">
          <Button variant="default" component={Link} to={monitoringPaths.reminders}>
            {t('reminders.log.title')}
          </Button>
          <Button autoFocus onClick={onClose}>
            {t('common.close')}
          </Button>
        </Group>
      </Dialog>
    );
  }
  return (
    <Dialog title={t('reminders.title')} size="36rem" onClose={onClose}>
      <Stack>
        <Text size="sm">{t('reminders.intro')}</Text>
        <Checkbox
          label={t('reminders.alsoValidation')}
          checked={about === 'lateOrToValidate'}
          onChange={({ target }) => setAbout(target.checked ? 'lateOrToValidate' : 'late')}
        />
        <Loaded query={preview}>{(expected) => <Recipients outcome={expected} sent={false} />}</Loaded>
        {error && <Notice tone="late">{describeFailure(error)}</Notice>}
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button
            disabled={!preview.currentData?.people.some(({ skipped }) => !skipped)}
            loading={isLoading}
            onClick={() => remind({ ...within, about })}
          >
            {t('reminders.send')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
