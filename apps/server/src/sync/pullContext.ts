import {
  cohortSchema,
  deletionRequestSchema,
  enrollmentSchema,
  highlightSchema,
  organizationSchema,
  templateSchema,
  userSchema,
} from '@tenon/domain';
import { selectList } from '../db/columns';
import { frameworkSelectList } from '../frameworks/read';

/**
 * What booklets refer to, as a query for each list of a pull. It is small, and all comes with the first page.
 * The queries read `asked`, `booklets` and `followed` from the outline's statement.
 */
export const contextQueries = {
  organization: `
    select ${selectList('organizations', organizationSchema)} from organizations
    where id = asked.org_id and stamp > asked.since`,
  enrollments: `
    select ${selectList('enrollments', enrollmentSchema)}
    from booklets join enrollments using (id) where booklets.stamp > floor`,
  cohorts: `
    select ${selectList('cohorts', cohortSchema)} from followed join cohorts using (id) where stamp > floor`,
  highlights: `
    select ${selectList('highlights', highlightSchema)}
    from followed join highlights on cohort_id = followed.id and stamp > floor where not removed`,
  templates: `
    select ${selectList('template_versions', templateSchema)} from template_versions where (id, version) in (
      select template_id, template_version
      from followed join distributions on cohort_id = followed.id and stamp > floor
    )`,
  frameworks: `
    select ${frameworkSelectList} from frameworks join (
      select id, min(floor) as floor from (
        select framework_id as id, case when stamp > floor then 0 else floor end as floor
        from followed join cohorts using (id)
        union all
        select unnest(framework_ids), case when stamp > floor then 0 else floor end
        from followed join distributions on cohort_id = followed.id
      ) as uses group by id
    ) as used using (id) where stamp > floor`,
  // Former tutors and referents come too, for their names on what they wrote, but without their address.
  users: `
    select ${selectList('users', userSchema.omit({ email: true }))},
      case when paired then email else '' end as email
    from users join (
      select id, bool_or(active) as paired, min(floor) as floor from (
        select asked.user_id as id, true as active, asked.since as floor
        union all
        select user_id, active, case when booklets.stamp > floor then 0 else floor end
        from booklets join memberships on enrollment_id = booklets.id
      ) as ties group by id
    ) as known using (id) where stamp > floor`,
  deletionRequests: `
    select ${selectList('deletion_requests', deletionRequestSchema)} from deletion_requests
    where user_id = asked.user_id and stamp > asked.since`,
  removed: `
    select 'enrollment' as entity, enrollment_id as id from memberships
    where user_id = asked.user_id and not active and stamp > asked.since and asked.since > 0
    union all
    select 'highlight', highlights.id from followed join highlights on cohort_id = followed.id
    where removed and stamp > floor and asked.since > 0
    union all
    select 'activity', activities.id from booklets join activities on enrollment_id = booklets.id
    where withdrawn and activities.stamp > floor and asked.since > 0`,
};
