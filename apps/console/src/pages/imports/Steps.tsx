import { TickCircle } from 'iconsax-reactjs';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './imports.module.css';

const steps = ['file', 'columns', 'preview', 'done'] as const;
export type Step = (typeof steps)[number];

export function Steps({ current }: { current: Step }): ReactNode {
  const { t } = useTranslation();
  const currentItem = useRef<HTMLLIElement>(null);
  // The button that had the focus is gone with its step.
  useEffect(() => {
    if (current !== 'file') currentItem.current?.focus();
  }, [current]);

  return (
    <ol className={classes.steps} aria-label={t('imports.steps.label')}>
      {steps.map((step, index) => (
        <li key={step} {...(step === current && { ref: currentItem, tabIndex: -1, 'aria-current': 'step' })}>
          {index < steps.indexOf(current) ? (
            <TickCircle size={20} variant="Bold" color="var(--tenon-done-ink)" aria-hidden />
          ) : (
            <span aria-hidden>{index + 1}</span>
          )}
          {t(`imports.steps.${step}`)}
        </li>
      ))}
    </ol>
  );
}
