import { Menu, type ActionIconProps } from '@mantine/core';
import type { AdminTemplate } from '@tenon/domain';
import { Archive, Clock, Copy, Send2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEditTemplateMutation } from '../../api/templates';
import { confirmAndRun } from '../../components/confirm';
import { notifyOutcome } from '../../components/notify';
import { RowMenu } from '../../components/RowMenu';

interface TemplateMenuProps extends ActionIconProps {
  template: Pick<AdminTemplate, 'id' | 'title' | 'archived'>;
  onDistribute(): void;
}

export function TemplateMenu({ template, onDistribute, ...button }: TemplateMenuProps): ReactNode {
  const { t } = useTranslation();
  const [edit] = useEditTemplateMutation();
  const { id, title, archived } = template;
  const words = t('templates.archive', { returnObjects: true, title });

  const archive = () => confirmAndRun(words, () => edit({ id, archived: true }));
  const restore = () => notifyOutcome(edit({ id, archived: false }), words.undone);

  return (
    <RowMenu name={title} {...button}>
      {!archived && (
        <Menu.Item leftSection={<Send2 size={18} aria-hidden />} onClick={onDistribute}>
          {t('templates.distribute')}
        </Menu.Item>
      )}
      <Menu.Item
        component={Link}
        to={`/templates/new?from=${id}`}
        leftSection={<Copy size={18} aria-hidden />}
      >
        {t('templates.duplicate')}
      </Menu.Item>
      <Menu.Item
        component={Link}
        to={`/templates/${id}/versions`}
        leftSection={<Clock size={18} aria-hidden />}
      >
        {t('templates.versions.title')}
      </Menu.Item>
      <Menu.Item leftSection={<Archive size={18} aria-hidden />} onClick={archived ? restore : archive}>
        {archived ? words.undo : words.action}
      </Menu.Item>
    </RowMenu>
  );
}
