import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useTemplateQuery } from '../../api/templates';
import { Loaded } from '../../components/states';
import { draftOf } from './editor/draft';
import { TemplateEditor } from './editor/TemplateEditor';

export default function TemplatePage(): ReactNode {
  const query = useTemplateQuery({ id: useParams().templateId! });
  return (
    <Loaded query={query}>
      {(template) => <TemplateEditor key={template.id} template={template} draft={draftOf(template)} />}
    </Loaded>
  );
}
