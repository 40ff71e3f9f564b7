import type { AdminOrganization } from '@tenon/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrganizationContext } from '../api/organization';
import { createFormat, FormatContext } from '../i18n/useFormat';

interface OrganizationProviderProps {
  organization: AdminOrganization;
  children: ReactNode;
}

export function OrganizationProvider({ organization, children }: OrganizationProviderProps): ReactNode {
  const { language } = useTranslation().i18n;
  const { timeZone } = organization;
  const format = useMemo(() => createFormat(language, timeZone), [language, timeZone]);
  return (
    <OrganizationContext value={organization}>
      <FormatContext value={format}>{children}</FormatContext>
    </OrganizationContext>
  );
}
