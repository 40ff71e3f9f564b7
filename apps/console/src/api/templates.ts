import type {
  AdminTemplate,
  Page,
  TemplateEdit,
  TemplateInput,
  TemplateRow,
  TemplateVersionRow,
} from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const {
  useTemplatesQuery,
  useTemplateQuery,
  useTemplateVersionsQuery,
  useCreateTemplateMutation,
  useEditTemplateMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    templates: build.query<Page<TemplateRow>, Partial<ListParams<'archived'>>>({
      query: (params) => ({ url: '/admin/templates', params }),
    }),
    template: build.query<AdminTemplate, { id: string; version?: string }>({
      query: ({ id, ...params }) => ({ url: `/admin/templates/${encodeURIComponent(id)}`, params }),
    }),
    templateVersions: build.query<Page<TemplateVersionRow>, string>({
      query: (id) => ({ url: `/admin/templates/${id}/versions`, params: { order: 'desc', pageSize: 1_000 } }),
    }),
    createTemplate: build.mutation<AdminTemplate, TemplateInput>({
      query: (data) => ({ method: 'POST', url: '/admin/templates', data }),
    }),
    editTemplate: build.mutation<AdminTemplate, TemplateEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/templates/${id}`, data }),
    }),
  }),
});
