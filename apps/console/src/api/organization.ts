import { dayIn, type AdminOrganization, type Day, type OrganizationEdit, type Setup } from '@tenon/domain';
import { createContext, use } from 'react';
import { api } from './api';

export const organizationApi = api.injectEndpoints({
  endpoints: (build) => ({
    organization: build.query<AdminOrganization, void>({ query: () => '/admin/organization' }),
    setup: build.query<Setup, void>({ query: () => '/admin/organization/setup' }),
    editOrganization: build.mutation<AdminOrganization, OrganizationEdit>({
      query: (data) => ({ method: 'PATCH', url: '/admin/organization', data }),
    }),
  }),
});

export const { useOrganizationQuery, useSetupQuery, useEditOrganizationMutation } = organizationApi;

export const OrganizationContext = createContext<AdminOrganization | null>(null);

/** The admin's organization, which is loaded before any signed-in page shows. */
export function useOrganization(): AdminOrganization {
  return use(OrganizationContext)!;
}

export function useToday(): Day {
  return dayIn(useOrganization().timeZone, new Date());
}
