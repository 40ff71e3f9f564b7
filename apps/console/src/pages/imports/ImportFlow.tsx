import { limits } from '@tenon/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failures';
import { UnsavedGuard } from '../../components/forms/UnsavedGuard';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { ColumnsStep } from './ColumnsStep';
import { fileLimits, FileStep } from './FileStep';
import { Steps, type Step } from './Steps';
import type { ImportFile } from './useImportFile';

interface ImportFlowProps {
  source: ImportFile;
  parent: { label: string; to: string };
  /** Choices of this kind's own, shown with the columns. */
  choices?: ReactNode;
  review(goBack: () => void): ReactNode;
  /** Takes the place of everything else once there is one. */
  result: ReactNode;
  /** Asks before leaving, when the usual question about unsaved changes would not be true. */
  confirmLeaving?(): Promise<boolean>;
}

/** The steps that both kinds of import go through. */
export function ImportFlow(props: ImportFlowProps): ReactNode {
  const { source, parent, choices, review, result, confirmLeaving } = props;
  const { t } = useTranslation();
  const { kind, read, failure } = source;
  const [chosenStep, setStep] = useState<Step>('columns');
  const step = result ? 'done' : read ? chosenStep : 'file';
  useEffect(() => void window.scrollTo(0, 0), [step]);

  return (
    <>
      {read && !result && <UnsavedGuard ask={confirmLeaving} />}
      <PageHeader
        title={t(`${kind}Import.title`)}
        parents={[parent]}
        subtitle={read?.file.name ?? t(`${kind}Import.subtitle`)}
      >
        <Steps current={step} />
      </PageHeader>
      {failure && (
        <Notice tone="late">
          {describeFailure(failure, {
            too_large: t('imports.file.tooLarge', { ...fileLimits, columns: limits.importColumns }),
            unreadable_file: t('imports.file.unreadable'),
          })}
        </Notice>
      )}
      {step === 'file' && <FileStep source={source} />}
      {step === 'columns' && read && (
        <ColumnsStep
          source={source}
          preview={read.preview}
          choices={choices}
          onNext={() => setStep('preview')}
        />
      )}
      {step === 'preview' && review(() => setStep('columns'))}
      {result}
    </>
  );
}
