import { Button } from '@mantine/core';
import type { Framework, FrameworkChoices, FrameworkPreview } from '@tenon/domain';
import { TickCircle } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ImportFlow } from '../ImportFlow';
import { isError, Problems } from '../Problems';
import { useImportFile } from '../useImportFile';
import { FrameworkReview } from './FrameworkReview';

export default function FrameworkImportPage(): ReactNode {
  const { t } = useTranslation();
  const [address] = useSearchParams();
  const source = useImportFile<FrameworkPreview, FrameworkChoices>('framework', {
    frameworkId: address.get('into') ?? undefined,
  });
  const [typedTitle, setTitle] = useState<string>();
  const [saved, setSaved] = useState<Framework>();
  const { read } = source;

  const review = (goBack: () => void): ReactNode =>
    read && (
      <FrameworkReview
        source={source}
        preview={read.preview}
        title={typedTitle ?? (read.preview.title || read.file.name.replace(/\.\w+$/, ''))}
        onTitle={setTitle}
        onBack={goBack}
        onSaved={setSaved}
      />
    );

  const result = saved && read && (
    <>
      <Card>
        <EmptyState
          icon={TickCircle}
          tone="done"
          title={t('frameworkImport.done.title', { title: saved.title })}
          hint={t('frameworkImport.done.hint')}
        >
          <Button component={Link} to={`/frameworks/${saved.id}`}>
            {t('frameworkImport.done.open')}
          </Button>
        </EmptyState>
      </Card>
      <Problems problems={read.preview.problems.filter(isError)} hint={t('imports.problems.afterHint')} />
    </>
  );

  return (
    <ImportFlow
      source={source}
      parent={{ label: t('shell.nav.frameworks'), to: '/frameworks' }}
      review={review}
      result={result}
    />
  );
}
