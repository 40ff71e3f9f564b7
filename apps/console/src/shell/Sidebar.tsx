import { Box, Stack } from '@mantine/core';
import { Award, Calendar, ChartSquare, DocumentText, People, Setting2, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { Logo } from '../components/Logo';
import { PendingDeletions } from '../pages/deletion/PendingDeletions';
import { NextStep } from '../pages/setup/NextStep';
import classes from './Shell.module.css';

const sections = [
  { name: 'monitoring', path: '', icon: ChartSquare },
  { name: 'cohorts', path: 'cohorts', icon: Calendar },
  { name: 'templates', path: 'templates', icon: DocumentText },
  { name: 'frameworks', path: 'frameworks', icon: Award },
  { name: 'users', path: 'users', icon: People },
  { name: 'deletionRequests', path: 'deletion-requests', icon: Trash },
  { name: 'settings', path: 'settings', icon: Setting2 },
] as const;

export function Sidebar({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [, folder] = useLocation().pathname.split('/');

  return (
    <aside className={classes.sidebar}>
      <Box px={4}>
        <Logo />
      </Box>
      <Stack component="nav" aria-label={t('shell.sections')} gap={4} flex={1}>
        {sections.map(({ name, path, icon: Icon }) => {
          // Monitoring is the home page, and its other views are under its name.
          const current = folder === path || folder === name;
          return (
            <Link
              key={name}
              to={`/${path}`}
              className={classes.item}
              aria-current={current ? 'page' : undefined}
            >
              <Icon size={20} variant={current ? 'Bold' : 'Linear'} aria-hidden />
              {t(`shell.nav.${name}`)}
              {name === 'deletionRequests' && <PendingDeletions />}
            </Link>
          );
        })}
      </Stack>
      {folder !== '' && <NextStep />}
      {children}
    </aside>
  );
}
