import { Button, Checkbox, SegmentedControl, Stack } from '@mantine/core';
import { languages, type Language } from '@tenon/domain';
import { Add } from 'iconsax-reactjs';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useOrganization } from '../../../api/organization';
import { useCreateTemplateMutation } from '../../../api/templates';
import { notifyDone, notifyFailure } from '../../../components/notify';
import { PageHeader } from '../../../components/PageHeader';
import { TwoPanes } from '../../../components/TwoPanes';
import { TemplatePreview } from '../TemplatePreview';
import { StarterCard, type StarterKind } from './StarterCard';
import { starterKinds, starterTemplate } from './starterTemplate';

export default function StartersPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [create] = useCreateTemplateMutation();
  const [language, setLanguage] = useState(useOrganization().language);
  const [chosen, setChosen] = useState<string[]>([...starterKinds]);
  const [shown, setShown] = useState<StarterKind>(starterKinds[0]);
  const previewed = starterTemplate(shown, language);
  const [adding, startAdding] = useTransition();

  async function add(): Promise<void> {
    for (const kind of starterKinds.filter((each) => chosen.includes(each))) {
      await create(starterTemplate(kind, language)).unwrap();
      // Trying again after a failure must not add this one twice.
      setChosen((kinds) => kinds.filter((other) => other !== kind));
    }
    notifyDone(t('templates.starters.done', { count: chosen.length }));
    await navigate('/templates');
  }

  return (
    <>
      <PageHeader
        title={t('templates.starters.title')}
        parents={[{ label: t('shell.nav.templates'), to: '/templates' }]}
        subtitle={t('templates.starters.subtitle')}
      >
        <SegmentedControl
          aria-label={t('templates.starters.language')}
          data={languages.map((value) => ({ value, label: t(`terms.language.${value}`) }))}
          value={language}
          onChange={(value) => setLanguage(value as Language)}
        />
        <Button
          leftSection={<Add size={20} aria-hidden />}
          disabled={chosen.length === 0}
          loading={adding}
          onClick={() => startAdding(() => add().catch(notifyFailure))}
        >
          {t('templates.starters.add', { count: chosen.length })}
        </Button>
      </PageHeader>
      <TwoPanes
        widths={[19, 26]}
        first={
          <Checkbox.Group value={chosen} onChange={setChosen}>
            <Stack gap="sm">
              {starterKinds.map((kind) => (
                <StarterCard
                  key={kind}
                  kind={kind}
                  language={language}
                  shown={kind === shown}
                  onShow={() => setShown(kind)}
                />
              ))}
            </Stack>
          </Checkbox.Group>
        }
        second={<TemplatePreview title={previewed.title} template={{ ...previewed, skills: [] }} />}
      />
    </>
  );
}
