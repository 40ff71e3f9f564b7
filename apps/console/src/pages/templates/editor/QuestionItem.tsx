import { UnstyledButton } from '@mantine/core';
import type { BookletRole, Question } from '@tenon/domain';
import { ArrowDown2, Danger } from 'iconsax-reactjs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../../components/IconSquare';
import { SortableItem } from '../../../components/sortable/SortableList';
import { Titled } from '../../../components/Titled';
import { ToneChip } from '../../../components/ToneChip';
import { questionIcons } from '../icons';
import classes from './editor.module.css';

interface QuestionItemProps extends Pick<Question, 'id' | 'label' | 'type' | 'required'> {
  position: number;
  role: BookletRole;
  open: boolean;
  faulty: boolean;
  onOpen(id: string | undefined): void;
  /** Its fields, when it is open. */
  children: ReactNode;
}

export const QuestionItem = memo(function QuestionItem(props: QuestionItemProps): ReactNode {
  const { id, label, type, required, position, role, open, faulty, onOpen, children } = props;
  const { t } = useTranslation();
  const facts = [
    t(`templates.question.types.${type}`),
    t(`terms.role.${role}`),
    required && t('answers.required'),
  ];
  return (
    <SortableItem id={id} name={t('templates.question.nth', { position })} className={classes.question}>
      <div className={classes.body}>
        <UnstyledButton
          className={classes.summary}
          aria-expanded={open}
          onClick={() => onOpen(open ? undefined : id)}
        >
          <IconSquare icon={questionIcons[type]} tone={open ? 'accent' : 'other'} size={34} />
          <Titled title={label || t('templates.question.new')} detail={facts.filter(Boolean).join(' · ')} />
          {faulty && !open && (
            <ToneChip tone="late" icon={Danger}>
              {t('templates.question.faulty')}
            </ToneChip>
          )}
          <ArrowDown2 size={16} aria-hidden />
        </UnstyledButton>
        {children}
      </div>
    </SortableItem>
  );
});
