import { Button, Group, Select, Stack, Text } from '@mantine/core';
import { Eye, Repeat, TickCircle } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DayInput } from '../../../components/forms/DayInput';
import { UnsavedGuard } from '../../../components/forms/UnsavedGuard';
import { notifyOutcome } from '../../../components/notify';
import type { PlannerEdits } from '../usePlannerEdits';
import { usePlannerWords } from '../usePlannerWords';
import { ClosuresInput } from './ClosuresInput';
import { PatternFields } from './PatternFields';
import type { RhythmState } from './useRhythm';

export function RhythmCard({ rhythm, edits }: { rhythm: RhythmState; edits: PlannerEdits }): ReactNode {
  const { form, holidays, previewing, setPreviewing, edit } = rhythm;
  const { t } = useTranslation();
  const { failures } = usePlannerWords();
  const [saving, setSaving] = useState(false);

  async function proceed(): Promise<void> {
    if (!edit) return setPreviewing(true);
    setSaving(true);
    const applied = await notifyOutcome(
      { unwrap: () => edits.apply(edit) },
      t('calendar.rhythm.applied'),
      failures,
    );
    setPreviewing(!applied);
    setSaving(false);
  }

  const Glyph = previewing ? TickCircle : Eye;
  return (
    <Card
      title={t('calendar.rhythm.title')}
      icon={Repeat}
      flex="1 1 17rem"
      display="flex"
      style={{ flexDirection: 'column' }}
    >
      {previewing && <UnsavedGuard />}
      <Stack gap="sm" flex={1}>
        <PatternFields form={form} />
        <DayInput label={t('calendar.rhythm.firstCenterDay')} {...form.getInputProps('firstCenterDay')} />
        <DayInput label={t('calendar.rhythm.until')} {...form.getInputProps('until')} />
        <Select
          searchable
          label={t('calendar.rhythm.holidays')}
          description={t('calendar.rhythm.credit')}
          descriptionProps={{ fz: 11 }}
          nothingFoundMessage={t('calendar.rhythm.noRegion')}
          error={holidays.retry && t('calendar.rhythm.holidaysFailed')}
          data={[
            { value: 'none', label: t('calendar.rhythm.noHolidays') },
            ...holidays.regions.map(({ code, name }) => ({ value: code, label: name })),
          ]}
          value={holidays.region ?? 'none'}
          onFocus={({ target }) => target.select()}
          onChange={(value) => form.setFieldValue('holidayRegion', value === 'none' ? null : value)}
        />
        {holidays.retry && (
          <Button variant="default" size="xs" onClick={holidays.retry}>
            {t('common.retry')}
          </Button>
        )}
        <ClosuresInput {...form.getInputProps('closures')} />
        <Text size="xs" fw={500} c="dimmed" mb="auto">
          {t('calendar.rhythm.handSet')}
        </Text>
        <Group gap="xs" grow preventGrowOverflow={false} pos="sticky" bottom={0} py="xs" my="-xs" bg="white">
          {previewing && (
            <Button variant="default" px="xs" onClick={() => setPreviewing(false)}>
              {t('common.cancel')}
            </Button>
          )}
          <Button
            px="xs"
            leftSection={<Glyph size={18} aria-hidden />}
            disabled={previewing && !edit}
            loading={saving}
            onClick={proceed}
          >
            {t(previewing ? 'calendar.rhythm.apply' : 'calendar.rhythm.preview')}
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}
