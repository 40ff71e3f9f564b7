import 'dayjs/locale/fr';
import { MantineProvider, mergeThemeOverrides } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { logoUrl } from '../components/Logo';
import { cssVariables, theme } from '../theme/theme';

export function Providers(): ReactNode {
  const { t, i18n } = useTranslation();
  const translatedTheme = useMemo(() => {
    const CloseButton = { defaultProps: { 'aria-label': t('common.close') } };
    return mergeThemeOverrides(theme, { components: { CloseButton } });
  }, [t]);

  return (
    <MantineProvider theme={translatedTheme} cssVariablesResolver={cssVariables} forceColorScheme="light">
      <link rel="icon" href={logoUrl} />
      <DatesProvider settings={{ locale: i18n.language }}>
        {/* A question can be asked from within a dialog, so it lies above one. */}
        <ModalsProvider modalProps={{ zIndex: 250 }}>
          <Outlet />
        </ModalsProvider>
      </DatesProvider>
      <Notifications position="bottom-center" limit={3} />
      <ScrollRestoration />
    </MantineProvider>
  );
}
