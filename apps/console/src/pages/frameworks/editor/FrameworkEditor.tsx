import { TextInput } from '@mantine/core';
import type { AdminFramework } from '@tenon/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EditorForm } from '../../../components/forms/EditorForm';
import { SaveButton } from '../../../components/forms/SaveButton';
import { Notice } from '../../../components/Notice';
import { PageHeader } from '../../../components/PageHeader';
import { TwoPanes } from '../../../components/TwoPanes';
import { ImportButton } from '../../imports/ImportButton';
import { FrameworkMenu } from '../FrameworkMenu';
import { BlockCard } from './BlockCard';
import { BlockList } from './BlockList';
import { countSkills, type FrameworkDraft, type Spot } from './draft';
import { SkillFinder } from './SkillFinder';
import { useFrameworkEditor } from './useFrameworkEditor';

export function FrameworkEditor({
  framework,
  draft,
}: {
  framework?: AdminFramework;
  draft: FrameworkDraft;
}): ReactNode {
  const { t } = useTranslation();
  // Each visit mounts the block's card afresh, on the skill that was asked for.
  const [shown, setShown] = useState<Spot & { visit: number }>({ block: 0, visit: 0 });
  const show = useCallback((spot: Spot) => setShown(({ visit }) => ({ ...spot, visit: visit + 1 })), []);
  const editor = useFrameworkEditor(framework, draft, show);
  const { form } = editor;
  const { blocks } = form.values;
  const block = Math.min(shown.block, blocks.length - 1);

  const header = (
    <PageHeader
      title={framework?.title ?? t('frameworks.new')}
      parents={[{ label: t('shell.nav.frameworks'), to: '/frameworks' }]}
      subtitle={t('frameworks.skillCount', { count: countSkills(blocks) })}
    >
      {framework && !editor.dirty && (
        <>
          <FrameworkMenu framework={framework} variant="default" size={42} radius={14} />
          <ImportButton kind="framework" into={framework.id} />
        </>
      )}
      <SaveButton editor={editor} />
    </PageHeader>
  );
  return (
    <EditorForm editor={editor} header={header}>
      {form.errors.blocks && <Notice tone="late">{form.errors.blocks}</Notice>}
      <TwoPanes
        widths={[16, 29]}
        first={
          <>
            <Card>
              <TextInput
                label={t('frameworks.editor.title')}
                placeholder={t('frameworks.editor.titleExample')}
                autoFocus={!framework}
                {...form.getInputProps('title')}
              />
            </Card>
            <BlockList form={form} current={block} onShow={show}>
              <SkillFinder blocks={blocks} onFound={show} />
            </BlockList>
          </>
        }
        second={
          block >= 0 && <BlockCard key={shown.visit} form={form} spot={{ ...shown, block }} onShow={show} />
        }
      />
    </EditorForm>
  );
}
