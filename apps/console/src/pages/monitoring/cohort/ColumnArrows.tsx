import { Group } from '@mantine/core';
import { useReducedMotion } from '@mantine/hooks';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

/** Shows that a table has more columns than fit, and reaches them without a sideways wheel. */
export function ColumnArrows({ scroller }: { scroller: HTMLElement }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const behavior = useReducedMotion() ? 'instant' : 'smooth';
  const [overflows, setOverflows] = useState(false);

  useEffect(() => {
    const observer = new ResizeObserver(() => setOverflows(scroller.scrollWidth > scroller.clientWidth));
    for (const box of [scroller, ...scroller.children]) observer.observe(box);
    return () => observer.disconnect();
  }, [scroller]);

  if (!overflows) return null;
  const scroll = (direction: number): void =>
    scroller.scrollBy({ left: (direction * scroller.clientWidth) / 2, behavior });
  return (
    <Group gap={6} ml="auto">
      <IconButton variant="light" icon={ArrowLeft2} label={t('earlier')} onClick={() => scroll(-1)} />
      <IconButton variant="light" icon={ArrowRight2} label={t('later')} onClick={() => scroll(1)} />
    </Group>
  );
}
