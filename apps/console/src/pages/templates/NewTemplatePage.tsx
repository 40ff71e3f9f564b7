import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useTemplateQuery } from '../../api/templates';
import { Loaded } from '../../components/states';
import { blankDraft, draftOf } from './editor/draft';
import { TemplateEditor } from './editor/TemplateEditor';

/** A blank template, or with `?from=`, a copy of one. */
export default function NewTemplatePage(): ReactNode {
  const { t } = useTranslation();
  const { from, version } = Object.fromEntries(useSearchParams()[0]);
  const query = useTemplateQuery(from ? { id: from, version } : skipToken);
  if (!from) return <TemplateEditor draft={blankDraft()} />;
  return (
    <Loaded query={query}>
      {(original) => (
        <TemplateEditor
          draft={{ ...draftOf(original), title: t('templates.copyOf', { title: original.title }) }}
        />
      )}
    </Loaded>
  );
}
