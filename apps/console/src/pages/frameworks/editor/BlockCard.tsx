import { Group, Input, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { Award, Trash } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { confirm } from '../../../components/confirm';
import { IconButton } from '../../../components/IconButton';
import { LineList } from '../../../components/lines/LineList';
import type { Line } from '../../../components/lines/lines';
import { countSkills, moveSkill, type FrameworkDraft, type Spot } from './draft';
import { MoveSkillDialog } from './MoveSkillDialog';

interface BlockCardProps {
  form: UseFormReturnType<FrameworkDraft>;
  spot: Spot;
  onShow(spot: Spot): void;
}

export function BlockCard({ form, spot, onShow }: BlockCardProps): ReactNode {
  const { t } = useTranslation();
  const [moving, setMoving] = useState<Required<Spot> | null>(null);
  const { blocks } = form.values;
  const block = blocks[spot.block]!;
  const { title, skills } = block;
  const path = `blocks.${spot.block}`;
  const name = t('frameworks.editor.block', { position: spot.block + 1 });

  async function remove(): Promise<void> {
    const count = countSkills([block]);
    const question = {
      title: t('frameworks.editor.removeBlock.question', { title: title || name }),
      body: t('frameworks.editor.removeBlock.effect', { count }),
      confirmLabel: t('frameworks.editor.removeBlock.action'),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) form.removeListItem('blocks', spot.block);
  }

  // `setFieldValue` would copy the whole framework at each keystroke.
  function setSkills(changed: Line[]): void {
    form.setValues({ blocks: blocks.with(spot.block, { ...block, skills: changed }) });
  }

  function move(to: Required<Spot>): void {
    form.setValues({ blocks: moveSkill(blocks, moving!, to) });
    onShow(to);
  }

  return (
    <Card
      title={name}
      icon={Award}
      actions={<IconButton icon={Trash} label={t('frameworks.editor.removeBlock.action')} onClick={remove} />}
    >
      <Stack>
        <TextInput
          label={t('frameworks.editor.blockTitle')}
          placeholder={t('frameworks.editor.blockExample')}
          autoFocus={title === '' && spot.block > 0}
          {...form.getInputProps(`${path}.title`)}
        />
        <div>
          <Group justify="space-between" align="baseline" gap={0} mb={4}>
            <Input.Label labelElement="div" mr="md">
              {t('frameworks.skills')}
            </Input.Label>
            <Text size="xs" c="dimmed">
              {t('frameworks.editor.typingHint')}
            </Text>
          </Group>
          <LineList
            label={t('frameworks.skills')}
            addLabel={t('frameworks.editor.addSkill')}
            nameOf={(position) => t('frameworks.editor.skill', { position })}
            lines={skills}
            startAt={spot.skill}
            errorOf={(skill) => form.errors[`${path}.skills.${skill}.label`]}
            onChange={setSkills}
            onSendAway={(skill) => setMoving({ block: spot.block, skill })}
          />
        </div>
      </Stack>
      {moving && (
        <MoveSkillDialog blocks={blocks} from={moving} onMove={move} onClose={() => setMoving(null)} />
      )}
    </Card>
  );
}
