import { useCallbackRef, useDebouncedValue, useDisclosure } from '@mantine/hooks';
import type { AdminTemplate, LinkedSkill } from '@tenon/domain';
import { Archive } from 'iconsax-reactjs';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useCreateTemplateMutation, useEditTemplateMutation } from '../../../api/templates';
import { EditorForm } from '../../../components/forms/EditorForm';
import { SaveButton } from '../../../components/forms/SaveButton';
import { useEditor, type Editor } from '../../../components/forms/useEditor';
import { Notice } from '../../../components/Notice';
import { notifyDone } from '../../../components/notify';
import { PageHeader } from '../../../components/PageHeader';
import { TwoPanes } from '../../../components/TwoPanes';
import { DistributeDialog } from '../../cohorts/activities/DistributeDialog';
import { OutdatedNotice } from '../OutdatedNotice';
import { TemplateMenu } from '../TemplateMenu';
import { TemplatePreview } from '../TemplatePreview';
import { draftSchema, inputOf, type TemplateDraft } from './draft';
import classes from './editor.module.css';
import { HeadingCard } from './HeadingCard';
import { LinkedSkillsCard } from './LinkedSkillsCard';
import { QuestionList } from './QuestionList';

const DraftPreview = memo(function DraftPreview({ draft }: { draft: TemplateDraft }) {
  const title = useTranslation().t('templates.editor.preview');
  return (
    <div className={classes.preview} role="group" aria-label={title} tabIndex={0}>
      <TemplatePreview title={title} template={{ ...inputOf(draft), skills: draft.skills }} />
    </div>
  );
});

export function TemplateEditor({
  template,
  draft,
}: {
  template?: AdminTemplate;
  draft: TemplateDraft;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [create, { data: created }] = useCreateTemplateMutation();
  // Someone who types during the first save stays on the page for a new template.
  const stored = template ?? created;
  const [edit] = useEditTemplateMutation();
  const [distributing, dialog] = useDisclosure();
  const [openId, setOpenId] = useState(draft.questions.find(({ label }) => label === '')?.id);
  const editor: Editor<TemplateDraft> = useEditor({
    schema: draftSchema,
    values: draft,
    rev: template?.rev,
    rules: { options: t('templates.question.optionsRule') },
    reveal: (path) => setOpenId(editor.form.values.questions[Number(path.split('.')[1])]?.id ?? openId),
    save: (input, baseRev) => (stored ? edit({ ...input, id: stored.id, baseRev }) : create(input)).unwrap(),
    async onSaved({ id, version }) {
      notifyDone(
        t(
          template && version > template.version ? 'templates.editor.savedVersion' : 'templates.editor.saved',
          { version },
        ),
      );
      if (!template) await navigate(`/templates/${id}`, { replace: true });
    },
  });
  const { form } = editor;
  const { title, kind, place, skills } = form.values;
  const change = useCallbackRef(form.setValues);
  const link = useCallbackRef((linked: LinkedSkill[]) => change({ skills: linked }));
  // A long form takes a while to draw, so its preview waits for a pause and yields to typing.
  const previewed = useDeferredValue(useDebouncedValue(form.values, 300)[0]);

  const header = (
    <PageHeader
      title={template?.title ?? t('templates.new')}
      parents={[{ label: t('shell.nav.templates'), to: '/templates' }]}
      subtitle={
        template &&
        `${t('templates.version', { version: template.version })} · ${t('templates.editor.versionNote')}`
      }
    >
      {template && !editor.dirty && (
        <TemplateMenu
          template={template}
          variant="default"
          size={42}
          radius={14}
          onDistribute={dialog.open}
        />
      )}
      <SaveButton editor={editor} />
    </PageHeader>
  );
  return (
    <EditorForm editor={editor} header={header}>
      {template?.archived && (
        <Notice tone="other" icon={Archive}>
          {t('templates.archive.notice')}
        </Notice>
      )}
      {template && !template.archived && <OutdatedNotice template={template} />}
      <TwoPanes
        widths={[32, 23]}
        first={
          <>
            <HeadingCard
              title={title}
              kind={kind}
              place={place}
              titleError={form.errors.title}
              onChange={change}
            />
            <QuestionList form={form} openId={openId} onOpen={setOpenId} />
            <LinkedSkillsCard skills={skills} onChange={link} />
          </>
        }
        second={<DraftPreview draft={previewed} />}
      />
      {template && distributing && (
        <DistributeDialog from={{ templateId: template.id }} onClose={dialog.close} />
      )}
    </EditorForm>
  );
}
