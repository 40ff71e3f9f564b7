import { Button, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { limits, respondentRole } from '@tenon/domain';
import { Add } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SortableList } from '../../../components/sortable/SortableList';
import { newQuestion, type QuestionDraft, type TemplateDraft } from './draft';
import { QuestionFields } from './QuestionFields';
import { QuestionItem } from './QuestionItem';

interface QuestionListProps {
  form: UseFormReturnType<TemplateDraft>;
  /** One question at a time shows its fields. */
  openId: string | undefined;
  onOpen(id: string | undefined): void;
}

export function QuestionList({ form, openId, onOpen }: QuestionListProps): ReactNode {
  const { t } = useTranslation();
  const { questions } = form.values;
  const full = questions.length >= limits.questionsPerTemplate;
  const faulty = new Set(Object.keys(form.errors).map((path) => Number(path.split('.')[1])));

  function insert(question: QuestionDraft, index: number): void {
    flushSync(() => {
      form.insertListItem('questions', question, index);
      onOpen(question.id);
    });
    form.getInputNode(`questions.${index}.label`)?.focus();
  }

  return (
    <Card title={t('templates.question.all')}>
      <Stack gap="sm">
        <SortableList
          label={t('templates.question.all')}
          ids={questions.map(({ id }) => id)}
          onMove={(move) => form.reorderListItem('questions', move)}
        >
          {questions.map((question, index) => (
            <QuestionItem
              key={question.id}
              position={index + 1}
              id={question.id}
              label={question.label}
              type={question.type}
              required={question.required}
              role={respondentRole(question.respondent, form.values)}
              open={question.id === openId}
              faulty={faulty.has(index)}
              onOpen={onOpen}
            >
              {question.id === openId && (
                <QuestionFields
                  form={form}
                  index={index}
                  onDuplicate={full ? undefined : () => insert(newQuestion(question), index + 1)}
                />
              )}
            </QuestionItem>
          ))}
        </SortableList>
        <Button
          variant="default"
          leftSection={<Add size={20} aria-hidden />}
          disabled={full}
          onClick={() => insert(newQuestion(), questions.length)}
        >
          {full
            ? t('templates.question.full', { limit: limits.questionsPerTemplate })
            : t('templates.question.add')}
        </Button>
      </Stack>
    </Card>
  );
}
