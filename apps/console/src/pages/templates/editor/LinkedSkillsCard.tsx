import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LinkedSkill } from '@tenon/domain';
import { Award, Trash } from 'iconsax-reactjs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ToneChip } from '../../../components/ToneChip';
import { SkillPicker, type SkillChoice } from './SkillPicker';

export const LinkedSkillsCard = memo(function LinkedSkillsCard({ skills, onChange }: SkillChoice): ReactNode {
  const { t } = useTranslation();
  const [picking, picker] = useDisclosure();
  const unlink = (skill: LinkedSkill) => onChange(skills.filter((other) => other !== skill));

  const linkButton = (
    <Button variant="default" size="sm" leftSection={<Award size={18} aria-hidden />} onClick={picker.open}>
      {t('templates.skills.link')}
    </Button>
  );
  return (
    <>
      <Card title={t('templates.skills.title')} hint={t('templates.skills.hint')} actions={linkButton}>
        {skills.length > 0 &&
          skills.map((skill) => (
            <Group key={skill.id} gap="xs" wrap="nowrap" py={2}>
              <Text size="sm" flex={1} lineClamp={2}>
                {skill.label}
              </Text>
              {skill.archived && <ToneChip tone="other">{t('templates.skills.archived')}</ToneChip>}
              <IconButton
                icon={Trash}
                label={t('common.remove', { name: skill.label })}
                onClick={() => unlink(skill)}
              />
            </Group>
          ))}
      </Card>
      {picking && <SkillPicker skills={skills} onChange={onChange} onClose={picker.close} />}
    </>
  );
});
