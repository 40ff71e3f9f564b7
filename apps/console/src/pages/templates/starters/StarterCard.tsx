import { Checkbox, Group, Paper, UnstyledButton } from '@mantine/core';
import type { Language } from '@tenon/domain';
import { ArrowRight2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../../components/IconSquare';
import { Titled } from '../../../components/Titled';
import { kindIcons } from '../icons';
import { starterTemplate, type starterKinds } from './starterTemplate';

export type StarterKind = (typeof starterKinds)[number];

interface StarterCardProps {
  kind: StarterKind;
  language: Language;
  /** Whether it is the one in the preview. */
  shown: boolean;
  onShow(): void;
}

export function StarterCard({ kind, language, shown, onShow }: StarterCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, place } = starterTemplate(kind, language);
  return (
    <Paper radius="lg" pl="md" bd={`1px solid ${shown ? 'var(--tenon-accent-bright)' : 'transparent'}`}>
      <Group gap={0} wrap="nowrap">
        <Checkbox value={kind} aria-label={t('templates.starters.include', { title })} />
        <UnstyledButton flex={1} p="sm" bdrs="lg" aria-current={shown} onClick={onShow}>
          <Group gap="sm" wrap="nowrap">
            <IconSquare icon={kindIcons[kind]} tone={place} />
            <Titled title={title} detail={t(`templates.starters.when.${kind}`)} />
            <ArrowRight2 size={16} aria-hidden />
          </Group>
        </UnstyledButton>
      </Group>
    </Paper>
  );
}
