import { Button, Stack, UnstyledButton } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { Add } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SortableItem, SortableList } from '../../../components/sortable/SortableList';
import classes from './BlockList.module.css';
import { newBlock, type FrameworkDraft, type Spot } from './draft';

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
          {blocks.map(({ key, title, skills }, block) => {
            const name = title || t('frameworks.editor.block', { position: block + 1 });
            return (
              <SortableItem key={key} id={key} name={name} className={classes.block}>
                <UnstyledButton className={classes.name} aria-current={block === current} onClick={() => onShow({ block })}>
                  <strong>{name}</strong>
                  {t('frameworks.skillCount', { count: skills.filter(({ label }) => label).length })}
                </UnstyledButton>
              </SortableItem>
            );
          })}
        </SortableList>
        <Button variant="default" leftSection={<Add size={20} aria-hidden />} onClick={add}>
          {t('frameworks.editor.addBlock')}
        </Button>
      </Stack>
    </Card>
  );
}
