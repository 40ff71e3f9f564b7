import { Button, Stack, UnstyledButton } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { Add } from 'iconsax-reactjs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SortableItem, SortableList } from '../../../components/sortable/SortableList';
import classes from './BlockList.module.css';
import { countSkills, newBlock, type BlockDraft, type FrameworkDraft, type Spot } from './draft';

interface BlockItemProps {
  block: BlockDraft;
  index: number;
  current: boolean;
  onShow(spot: Spot): void;
}

const BlockItem = memo(function BlockItem({ block, index, current, onShow }: BlockItemProps) {
  const { t } = useTranslation();
  const name = block.title || t('frameworks.editor.block', { position: index + 1 });
  return (
    <SortableItem id={block.key} name={name} className={classes.block}>
      <UnstyledButton
        className={classes.name}
        aria-current={current}
        onClick={() => onShow({ block: index })}
      >
        <strong>{name}</strong>
        {t('frameworks.skillCount', { count: countSkills([block]) })}
      </UnstyledButton>
    </SortableItem>
  );
});

interface BlockListProps {
  form: UseFormReturnType<FrameworkDraft>;
  current: number;
  onShow(spot: Spot): void;
  children: ReactNode;
}

export function BlockList({ form, current, onShow, children }: BlockListProps): ReactNode {
  const { t } = useTranslation();
  const { blocks } = form.values;

  function add(): void {
    form.insertListItem('blocks', newBlock());
    onShow({ block: blocks.length });
  }

  function reorder(move: { from: number; to: number }): void {
    form.reorderListItem('blocks', move);
    onShow({ block: move.to });
  }

  return (
    <Card title={t('frameworks.blocks')}>
      <Stack gap="sm">
        {children}
        <SortableList label={t('frameworks.blocks')} ids={blocks.map(({ key }) => key)} onMove={reorder}>
          {blocks.map((block, index) => (
            <BlockItem
              key={block.key}
              block={block}
              index={index}
              current={index === current}
              onShow={onShow}
            />
          ))}
        </SortableList>
        <Button variant="default" leftSection={<Add size={20} aria-hidden />} onClick={add}>
          {t('frameworks.editor.addBlock')}
        </Button>
      </Stack>
    </Card>
  );
}
