import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams, useSearchParams } from 'react-router';
import { useFrameworkQuery } from '../../api/frameworks';
import { Loaded } from '../../components/states';
import { copyOf, draftOf } from './editor/draft';
import { FrameworkEditor } from './editor/FrameworkEditor';

/** A framework, a blank one, or with `?from=`, a copy of one. */
export default function FrameworkPage(): ReactNode {
  const { t } = useTranslation();
  const { frameworkId } = useParams();
  const from = useSearchParams()[0].get('from');
  const id = frameworkId ?? from;
  const query = useFrameworkQuery(id ?? skipToken);
  const loaded = query.currentData;
  const draft = useMemo(
    () =>
      loaded && !frameworkId
        ? copyOf(loaded, t('templates.copyOf', { title: loaded.title }))
        : draftOf(loaded),
    [loaded, frameworkId, t],
  );
  if (!id) return <FrameworkEditor draft={draft} />;
  return (
    <Loaded query={{ ...query, data: loaded }}>
      {(framework) => (
        <FrameworkEditor key={frameworkId} framework={frameworkId ? framework : undefined} draft={draft} />
      )}
    </Loaded>
  );
}
