import { Button, CloseButton, Group, Input, Menu, SimpleGrid } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import {
  isWithin,
  limits,
  repeatDueDate,
  trainingOf,
  type Cohort,
  type DistributionSeries,
} from '@tenon/domain';
import { Add, Repeat } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/organization';
import { DayInput } from '../../../components/forms/DayInput';
import { Notice } from '../../../components/Notice';

const intervals = [
  { count: 1, unit: 'weeks' },
  { count: 2, unit: 'weeks' },
  { count: 1, unit: 'months' },
  { count: 2, unit: 'months' },
  { count: 3, unit: 'months' },
  { count: 6, unit: 'months' },
] as const;

interface DueDatesFieldProps {
  form: UseFormReturnType<DistributionSeries>;
  cohort?: Cohort;
}

export function DueDatesField({ form, cohort }: DueDatesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { dueDates } = form.values;
  const [first = ''] = dueDates;
  const several = dueDates.length > 1;
  const today = useToday();
  const typed = dueDates.filter(Boolean);
  const caution =
    (typed.some((day) => day < today) && 'past') ||
    (cohort && typed.some((day) => !isWithin(trainingOf(cohort), day)) && 'outside');

  return (
    <>
      <SimpleGrid cols={several ? 2 : 1} verticalSpacing="sm">
        {dueDates.map((_day, index) => (
          <DayInput
            key={index}
            label={
              several ? t('distributions.form.nthDate', { position: index + 1 }) : t('distributions.dueDate')
            }
            rightSection={
              several && (
                <CloseButton
                  aria-label={t('distributions.form.removeDate', { position: index + 1 })}
                  onClick={() => form.removeListItem('dueDates', index)}
                />
              )
            }
            {...form.getInputProps(`dueDates.${index}`)}
          />
        ))}
      </SimpleGrid>
      {form.errors.dueDates && <Input.Error role="alert">{form.errors.dueDates}</Input.Error>}
      <Group gap="xs" justify="flex-end">
        <Button
          variant="light"
          size="xs"
          leftSection={<Add size={18} aria-hidden />}
          disabled={dueDates.length >= limits.datesPerSeries}
          onClick={() => form.insertListItem('dueDates', '')}
        >
          {t('distributions.form.addDate')}
        </Button>
        <Menu>
          <Menu.Target>
            <Button
              variant="light"
              size="xs"
              leftSection={<Repeat size={16} aria-hidden />}
              disabled={!first || !cohort}
            >
              {t('distributions.form.repeat')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            <Menu.Label>{t('distributions.form.repeatHint')}</Menu.Label>
            {intervals.map(({ count, unit }) => (
              <Menu.Item
                key={count + unit}
                onClick={() =>
                  form.setValues({ dueDates: repeatDueDate(first, count, unit, cohort!.endDate) })
                }
              >
                {t(`distributions.form.every.${unit}`, { count })}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      </Group>
      {caution && <Notice tone="pending">{t(`distributions.form.${caution}`)}</Notice>}
    </>
  );
}
