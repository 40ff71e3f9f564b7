import { List, Stack, Text, Title } from '@mantine/core';
import { canReadAnswers, type AdminTemplate } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAnswers } from '../../components/answers/FormAnswers';
import { Card } from '../../components/Card';
import { PlaceChip } from '../../components/PlaceChip';
import { kindIcons } from './icons';

interface TemplatePreviewProps {
  title: string;
  template: Pick<AdminTemplate, 'kind' | 'place' | 'questions' | 'skills'>;
}

export function TemplatePreview({ title, template }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { kind, place, questions, skills } = template;
  return (
    <Card
      title={title}
      hint={t('templates.questionCount', { count: questions.length })}
      icon={kindIcons[kind]}
      actions={<PlaceChip place={place} />}
    >
      <Stack>
        <Text size="xs" c="dimmed">
          {t(canReadAnswers('tutor', template) ? 'templates.readers.all' : 'templates.readers.notTutors')}
        </Text>
        <FormAnswers template={template} />
        {skills.length > 0 && (
          <div>
            <Title order={3} size="h4" mb={4}>
              {t('templates.skills.title')}
            </Title>
            <List size="sm">
              {skills.map(({ id, label }) => (
                <li key={id}>{label}</li>
              ))}
            </List>
          </div>
        )}
      </Stack>
    </Card>
  );
}
