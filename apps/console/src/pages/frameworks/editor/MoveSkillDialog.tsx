import { Button, Group, NumberInput, Select, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { Titled } from '../../../components/Titled';
import type { BlockDraft, Spot } from './draft';

interface MoveSkillDialogProps {
  blocks: BlockDraft[];
  from: Required<Spot>;
  onMove(to: Required<Spot>): void;
  onClose(): void;
}

export function MoveSkillDialog({ blocks, from, onMove, onClose }: MoveSkillDialogProps): ReactNode {
  const { t } = useTranslation();
  const [to, setTo] = useState(from);
  const endOf = (block: number) => blocks[block]!.skills.length - (block === from.block ? 1 : 0);

  return (
    <Dialog title={t('frameworks.editor.move.title')} onClose={onClose}>
      <Stack>
        <Titled
          title={blocks[from.block]?.skills[from.skill]?.label}
          detail={t('frameworks.editor.move.effect')}
        />
        <Select
          label={t('frameworks.editor.move.block')}
          data={blocks.map(({ title }, block) => ({ value: String(block), label: `${block + 1}. ${title}` }))}
          value={String(to.block)}
          onChange={(block) => setTo({ block: Number(block), skill: endOf(Number(block)) })}
        />
        <NumberInput
          label={t('frameworks.editor.move.position')}
          min={1}
          max={endOf(to.block) + 1}
          allowDecimal={false}
          allowNegative={false}
          hideControls
          value={to.skill + 1 || ''}
          onChange={(position) => setTo({ ...to, skill: Number(position) - 1 })}
        />
        <Group gap="sm" justify="flex-end" mt="xs">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button disabled={to.skill < 0} onClick={() => onMove(to)}>
            {t('frameworks.editor.move.action')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
