import { Button } from '@mantine/core';
import type { ImportKind } from '@tenon/domain';
import { DocumentUpload } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

const paths: Record<ImportKind, string> = { roster: '/users/import', framework: '/frameworks/import' };

/** Opens an import. `into` is the cohort or the framework that it should go to. */
export function ImportButton({ kind, into }: { kind: ImportKind; into?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      component={Link}
      to={{ pathname: paths[kind], search: into && `into=${into}` }}
      variant="default"
      leftSection={<DocumentUpload size={18} aria-hidden />}
    >
      {t(`${kind}Import.button`)}
    </Button>
  );
}
