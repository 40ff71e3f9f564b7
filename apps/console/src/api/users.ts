import type { AdminUser, Page, UserEdit, UserInput } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const userFilters = ['role', 'status', 'invitation'] as const;
export type UserFilter = (typeof userFilters)[number];

export const {
  useUsersQuery,
  useUserQuery,
  useInviteUserMutation,
  useEditUserMutation,
  useResendInvitationsMutation,
  useRevokeInvitationsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    users: build.query<Page<AdminUser>, Partial<ListParams<UserFilter>>>({
      query: (params) => ({ url: '/admin/users', params }),
    }),
    user: build.query<AdminUser, string>({ query: (id) => `/admin/users/${encodeURIComponent(id)}` }),
    inviteUser: build.mutation<AdminUser, UserInput>({
      query: (data) => ({ method: 'POST', url: '/admin/users', data }),
    }),
    editUser: build.mutation<AdminUser, UserEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/users/${id}`, data }),
    }),
    resendInvitations: build.mutation<unknown, string[]>({
      query: (userIds) => ({ method: 'POST', url: '/admin/invitations/resend', data: { userIds } }),
    }),
    revokeInvitations: build.mutation<unknown, string[]>({
      query: (userIds) => ({ method: 'POST', url: '/admin/invitations/revoke', data: { userIds } }),
    }),
  }),
});
