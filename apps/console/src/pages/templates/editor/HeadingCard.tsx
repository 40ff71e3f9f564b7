import { Group, Select, Stack, TextInput } from '@mantine/core';
import { places, templateKinds, type Place, type TemplateKind } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import type { TemplateDraft } from './draft';

type Heading = Pick<TemplateDraft, 'title' | 'kind' | 'place'>;

interface HeadingCardProps extends Heading {
  titleError: ReactNode;
  onChange(changes: Partial<Heading>): void;
}

export const HeadingCard = memo(function HeadingCard(props: HeadingCardProps): ReactNode {
  const { title, kind, place, titleError, onChange } = props;
  const { t } = useTranslation();

  function chooseKind(chosen: TemplateKind): void {
    // Held at the center, a satisfaction questionnaire is kept from tutors.
    onChange({ kind: chosen, place: chosen === 'satisfaction' ? 'center' : place });
  }

  return (
    <Card>
      <Stack>
        <TextInput
          label={t('templates.editor.title')}
          placeholder={t('templates.editor.titleExample')}
          autoFocus={title === ''}
          value={title}
          error={titleError}
          onChange={({ target }) => onChange({ title: target.value })}
        />
        <Group grow align="flex-start">
          <Select
            label={t('templates.editor.kind')}
            data={templateKinds.map((value) => ({ value, label: t(`terms.kind.${value}`) }))}
            value={kind}
            onChange={(chosen) => chooseKind(chosen as TemplateKind)}
          />
          <SegmentedField
            label={t('templates.place')}
            description={t(`templates.editor.validatedBy.${place}`)}
            data={places.map((value) => ({ value, label: t(`terms.place.${value}`) }))}
            value={place}
            onChange={(chosen) => onChange({ place: chosen as Place })}
          />
        </Group>
      </Stack>
    </Card>
  );
});
