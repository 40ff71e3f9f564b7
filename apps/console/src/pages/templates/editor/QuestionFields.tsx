import { Checkbox, Group, Input, Select, Stack, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { questionTypes, respondentRole, respondents, takesOptions } from '@tenon/domain';
import { Copy, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { IconButton } from '../../../components/IconButton';
import { LineList } from '../../../components/lines/LineList';
import type { QuestionDraft, TemplateDraft } from './draft';

interface QuestionFieldsProps {
  form: UseFormReturnType<TemplateDraft>;
  index: number;
  onDuplicate?(): void;
}

export function QuestionFields({ form, index, onDuplicate }: QuestionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const question = form.values.questions[index]!;
  const path = `questions.${index}`;

  // `setFieldValue` would copy the whole template at each keystroke, and so redraw all of it.
  function change(changes: Partial<QuestionDraft>): void {
    form.setValues({ questions: form.values.questions.with(index, { ...question, ...changes }) });
  }

  return (
    <Stack gap="sm" py="xs">
      <Textarea
        autosize
        label={t('templates.question.label')}
        {...form.getInputProps(`${path}.label`)}
        onChange={({ target }) => change({ label: target.value })}
      />
      <Group grow align="flex-start">
        <Select
          label={t('templates.question.type')}
          data={questionTypes.map((value) => ({ value, label: t(`templates.question.types.${value}`) }))}
          {...form.getInputProps(`${path}.type`)}
        />
        <SegmentedField
          label={t('templates.question.respondent')}
          data={respondents.map((value) => ({
            value,
            label: t(`terms.role.${respondentRole(value, form.values)}`),
          }))}
          {...form.getInputProps(`${path}.respondent`)}
        />
      </Group>
      {takesOptions(question.type) && (
        <div>
          <Input.Label labelElement="div">{t('templates.question.options')}</Input.Label>
          <LineList
            label={t('templates.question.options')}
            addLabel={t('templates.question.addOption')}
            nameOf={(position) => t('templates.question.option', { position })}
            lines={question.options}
            errorOf={(option) => form.errors[`${path}.options.${option}`]}
            onChange={(options) => change({ options })}
          />
          <Input.Error role="alert" fz="xs" mt={6}>
            {form.errors[`${path}.options`]}
          </Input.Error>
        </div>
      )}
      <Group gap={4}>
        <Checkbox
          label={t('answers.required')}
          mr="auto"
          {...form.getInputProps(`${path}.required`, { type: 'checkbox' })}
        />
        {onDuplicate && (
          <IconButton icon={Copy} label={t('templates.question.duplicate')} onClick={onDuplicate} />
        )}
        <IconButton
          icon={Trash}
          label={t('templates.question.remove')}
          onClick={() => form.removeListItem('questions', index)}
        />
      </Group>
    </Stack>
  );
}
