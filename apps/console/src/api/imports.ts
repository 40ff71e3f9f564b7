import type { Framework, FrameworkImport } from '@tenon/domain';
import { api } from './api';

export const { useImportFrameworkMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    importFramework: build.mutation<Framework, FrameworkImport>({
      query: (data) => ({ method: 'POST', url: '/admin/imports/framework', data }),
    }),
  }),
});
