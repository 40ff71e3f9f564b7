import { Button, NavLink } from '@mantine/core';
import { Copy } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { useTemplateQuery, useTemplateVersionsQuery } from '../../api/templates';
import { Card } from '../../components/Card';
import { PageHeader } from '../../components/PageHeader';
import { Loaded } from '../../components/states';
import { Titled } from '../../components/Titled';
import { TwoPanes } from '../../components/TwoPanes';
import { useFormat } from '../../i18n/useFormat';
import { TemplatePreview } from './TemplatePreview';

function VersionList({ id, shown }: { id: string; shown: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('templates.versions.title')} hint={t('templates.versions.hint')}>
      <Loaded query={useTemplateVersionsQuery(id)}>
        {({ items }) =>
          items.map(({ version, savedAt, distributionCount: count }) => (
            <NavLink
              key={version}
              component={Link}
              to={`/templates/${id}/versions/${version}`}
              aria-current={version === shown ? 'page' : undefined}
              bdrs="md"
              label={
                <Titled
                  title={t('templates.version', { version })}
                  detail={`${format.instant(savedAt)} · ${t('templates.versions.distributed', { count })}`}
                />
              }
            />
          ))
        }
      </Loaded>
    </Card>
  );
}

export default function VersionsPage(): ReactNode {
  const { t } = useTranslation();
  const { templateId, version } = useParams();
  const query = useTemplateQuery({ id: templateId!, version });
  return (
    <Loaded query={query}>
      {(template) => (
        <>
          <PageHeader
            title={t('templates.version', { version: template.version })}
            parents={[
              { label: t('shell.nav.templates'), to: '/templates' },
              { label: template.title, to: `/templates/${template.id}` },
            ]}
          >
            <Button
              component={Link}
              to={`/templates/new?from=${template.id}&version=${template.version}`}
              variant="default"
              leftSection={<Copy size={18} aria-hidden />}
            >
              {t('templates.versions.duplicate')}
            </Button>
          </PageHeader>
          <TwoPanes
            widths={[16, 29]}
            first={<VersionList id={template.id} shown={template.version} />}
            second={<TemplatePreview title={template.title} template={template} />}
          />
        </>
      )}
    </Loaded>
  );
}
