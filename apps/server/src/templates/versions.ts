import { templateKey, type Activity, type Template } from '@tenon/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';

type Usage = Pick<Activity, 'templateId' | 'templateVersion'>;

/** Joins `templateVersions` to an activity or a distribution. */
export const isItsVersion: RawBuilder<SqlBool> = sql`(template_versions.id, version) = (template_id, template_version)`;

// Versions never change, so a copy cannot go stale. It expires only so that a restored backup is noticed.
const recent = new LRUCache<string, Template>({
  maxSize: 50_000,
  sizeCalculation: ({ questions }) => questions.length + 1,
  ttl: 10_000,
});

const readVersions = prepared<Template>(
  'readTemplateVersions',
  `select * from unnest($ids::uuid[], $versions::integer[]) as wanted (id, version) join template_versions using (id, version)`,
);

/** Loads the template versions of these activities, and returns the way to look one up. */
export async function loadTemplates(db: Db, usages: Usage[]): Promise<(usage: Usage) => Template> {
  const keyOf = ({ templateId, templateVersion }: Usage): string => templateKey(templateId, templateVersion);
  const distinct = new Map(usages.map((usage) => [keyOf(usage), usage]));
  const loaded = new Map([...distinct.keys()].map((key) => [key, recent.get(key)]));
  const missing = [...distinct.values()].filter((usage) => !loaded.get(keyOf(usage)));
  if (missing.length > 0) {
    const ids = missing.map(({ templateId }) => templateId);
    const versions = missing.map(({ templateVersion }) => templateVersion);
    for (const template of await readVersions(db, { ids, versions })) {
      const key = templateKey(template.id, template.version);
      loaded.set(key, template);
      recent.set(key, template);
    }
  }
  return (usage) => loaded.get(keyOf(usage))!;
}
