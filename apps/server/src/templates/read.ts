import {
  templateSchema,
  type AdminTemplate,
  type LinkedSkill,
  type ListQuery,
  type Page,
  type TemplateListQuery,
  type TemplateRow,
  type TemplateVersionRow,
} from '@tenon/domain';
import { sql } from 'kysely';
import { fieldsOf } from '../db/columns';
import { inReadingOrder, matching, pageOf } from '../db/lists';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';

const questionCount = sql<number>`jsonb_array_length(questions)`.as('questionCount');

const linkedSkills = sql<LinkedSkill[]>`(
  select coalesce(json_agg(json_build_object('id', id, 'label', label, 'archived', archived) order by position), '[]')
  from unnest(skill_ids) with ordinality as linked (id, position) join skills using (id))`;

export async function readTemplate(scope: OrgScope, id: string, version?: number): Promise<AdminTemplate> {
  const current = await findOwned(scope, 'templates', id);
  const template = await scope.db
    .selectFrom('templateVersions')
    .select([...fieldsOf(templateSchema), linkedSkills.as('skills')])
    .where('id', '=', id)
    .where('version', '=', version ?? current.version)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This template has no such version.'));
  return { ...template, archived: current.archived, rev: current.stamp };
}

export function listTemplates({ db, orgId }: OrgScope, query: TemplateListQuery): Promise<Page<TemplateRow>> {
  const distributionCount = sql<number>`(select count(*) from distributions where template_id = templates.id and not withdrawn)`;
  const templates = db
    .selectFrom('templates')
    .innerJoin('templateVersions as latest', (join) =>
      join.onRef('latest.id', '=', 'templates.id').onRef('latest.version', '=', 'templates.version'),
    )
    .select(['templates.id', 'templates.orgId', 'templates.version', 'archived', 'stamp as rev'])
    .select(['title', 'kind', 'place', 'skillIds', 'savedAt'])
    .select([questionCount, distributionCount.as('distributionCount')])
    .where((row) => row.and({ 'templates.orgId': orgId, archived: query.archived }))
    .where(matching(query.search, 'title'))
    .orderBy(query.sort === 'title' ? inReadingOrder('title') : query.sort, query.order)
    .orderBy('templates.id');
  return pageOf(templates, query);
}

export async function listVersions(
  scope: OrgScope,
  id: string,
  query: ListQuery,
): Promise<Page<TemplateVersionRow>> {
  await findOwned(scope, 'templates', id);
  const distributionCount = sql<number>`(
    select count(*) from distributions where template_id = ${id} and template_version = version and not withdrawn)`;
  const versions = scope.db
    .selectFrom('templateVersions')
    .select(['version', 'title', 'savedAt', questionCount, distributionCount.as('distributionCount')])
    .where('id', '=', id)
    .where(matching(query.search, 'title'))
    .orderBy('version', query.order);
  return pageOf(versions, query);
}
