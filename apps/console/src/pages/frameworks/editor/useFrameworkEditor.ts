import { limits, type AdminFramework } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useCreateFrameworkMutation, useEditFrameworkMutation } from '../../../api/frameworks';
import { confirm } from '../../../components/confirm';
import { useEditor, type Editor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { countRemovedSkills, draftSchema, spotOfPath, type FrameworkDraft, type Spot } from './draft';

export function useFrameworkEditor(
  framework: AdminFramework | undefined,
  draft: FrameworkDraft,
  show: (spot: Spot) => void,
): Editor<FrameworkDraft> {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [create, { data: created }] = useCreateFrameworkMutation();
  // Someone who types during the first save stays on the page for a new framework.
  const stored = framework ?? created;
  const [edit] = useEditFrameworkMutation();

  return useEditor({
    schema: draftSchema,
    values: draft,
    rev: framework?.rev,
    rules: { blocks: t('frameworks.editor.tooMany', { limit: limits.skillsPerFramework }) },
    reveal(path) {
      const spot = spotOfPath(path);
      if (spot) show(spot);
    },
    async confirmSave(input, loaded) {
      const count = countRemovedSkills(loaded, input);
      if (count === 0) return true;
      return confirm({
        title: t('frameworks.editor.removal.question', { count }),
        body: t('frameworks.editor.removal.effect'),
        confirmLabel: t('frameworks.editor.removal.action'),
        destructive: true,
      });
    },
    save: (input, baseRev) => (stored ? edit({ ...input, id: stored.id, baseRev }) : create(input)).unwrap(),
    async onSaved({ id }) {
      notifyDone(t('frameworks.editor.saved'));
      if (!framework) await navigate(`/frameworks/${id}`, { replace: true });
    },
  });
}
