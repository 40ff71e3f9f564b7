import {
  bookletRoles,
  canRateIn,
  latestRatingsBySkill,
  skillLevels,
  type LatestRatings,
  type Skill,
  type SkillLevel,
} from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/labels';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLevelName } from '../../hooks/useLevelName';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { selectRatings } from '../../redux/booklets';
import { layout } from '../../theme/layout';
import { Steps } from './Steps';
import { useActivity, useForm } from './useActivity';

/** The activity's linked skills, with the ratings that were given in it. */
export function SkillRatings(): ReactNode {
  const { t } = useTranslation();
  const { activityId, template, booklet, role, readOnly } = useForm();
  const ratings = useAppSelector((state) => selectRatings(state, booklet.enrollment.id));
  const open = useActivity(({ activity }) => canRateIn(role, activity, template));

  const latest = latestRatingsBySkill(ratings.filter((rating) => rating.activityId === activityId));
  const skills = (booklet.framework?.blocks ?? [])
    .flatMap((block) => block.skills)
    .filter(({ id, archived }) => template.skillIds.includes(id) && (!archived || latest.has(id)));
  if (skills.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('form.skills')}</SectionLabel>
      {skills.map((skill) => (
        <SkillCard
          key={skill.id}
          skill={skill}
          latest={latest.get(skill.id) ?? {}}
          open={open && !readOnly && !skill.archived}
        />
      ))}
    </>
  );
}

function SkillCard({
  skill,
  latest,
  open,
}: {
  skill: Skill;
  latest: LatestRatings;
  open: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { activityId, booklet, role } = useForm();
  const write = useWrite();
  const given = bookletRoles.flatMap((rater) => latest[rater] ?? []);
  const levelName = useLevelName();

  function rate(level: SkillLevel): void {
    if (level === latest[role]?.level) return;
    void write(
      writes.rate({ enrollmentId: booklet.enrollment.id, skillId: skill.id, level, comment: '', activityId }),
    );
  }

  return (
    <Card>
      <Text variant="row">{skill.label}</Text>
      {open && (
        <Steps
          label={skill.label}
          steps={skillLevels}
          value={latest[role]?.level}
          nameOf={(level) => `${level} ${levelName(level, role)}`}
          ends={[levelName(0, role), levelName(4, role)]}
          onPress={rate}
        />
      )}
      {given.length > 0 && (
        <View style={layout.chips}>
          {given.map(({ raterRole, level }) => (
            <Chip
              key={raterRole}
              tone={raterRole === role ? 'accent' : 'other'}
              label={t('form.rating', {
                who: t(`common.roles.${raterRole}`),
                level,
                meaning: levelName(level, raterRole),
              })}
            />
          ))}
        </View>
      )}
      {!open && given.length === 0 && <Text muted>{t('form.notRated')}</Text>}
    </Card>
  );
}
