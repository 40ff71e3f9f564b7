import { colors, tones } from '@tenon/brand';
import { completionOf, skillProgressOf, trainingEnd, type Progress } from '@tenon/domain';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { SectionLabel } from '../../components/labels';
import { ProgressBar, ProgressRing } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useColumn } from '../../hooks/useColumn';
import { useDates } from '../../hooks/useDates';
import { selectActivityViews, type Booklet } from '../../redux/booklets';
import { blocksOf, selectLatestRatings } from '../../redux/skills';
import { layout } from '../../theme/layout';

export function RecordSummary({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const { withYear } = useDates();
  const { apprentice, cohort, enrollment, framework } = booklet;
  const latest = useAppSelector((state) => selectLatestRatings(state, enrollment.id));
  const views = useAppSelector((state) => selectActivityViews(state, enrollment.id));
  const completion = completionOf(views.map(({ activity }) => activity));
  const blocks = blocksOf(framework);
  return (
    <>
      <Card summary style={[layout.centered, styles.cover]}>
        <IconSquare icon={MedalStar} tone="done" size={56} />
        <Text variant="heading" centered style={styles.name}>
          {apprentice.displayName}
        </Text>
        <Text centered>{[cohort.name, enrollment.company].filter(Boolean).join(' · ')}</Text>
        <Text variant="caption" centered>
          {withYear(cohort.startDate)} – {withYear(trainingEnd(enrollment, cohort))}
        </Text>
      </Card>
      <View style={styles.totals}>
        <Total label={t('record.skills')} color={tones.done.ink} {...skillProgressOf(blocks, latest)} />
        <Total label={t('record.activities')} color={colors.accentBright} {...completion} />
      </View>
      {blocks.length > 0 && (
        <>
          <SectionLabel>{t('record.byBlock')}</SectionLabel>
          <Card style={styles.blocks}>
            {blocks.map((block) => (
              <BlockTotal key={block.id} label={block.title} {...skillProgressOf([block], latest)} />
            ))}
          </Card>
        </>
      )}
      <Text variant="caption" centered>
        {t('record.contents')}
      </Text>
    </>
  );
}

function Total({
  label,
  color,
  done,
  total,
  percent,
}: Progress & { label: string; color: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible style={[useColumn(120), styles.total]}>
      <ProgressRing percent={percent} size={64} color={color} />
      <View>
        <Text size={16} weight={700} centered>
          {t('record.share', { done, total })}
        </Text>
        <Text variant="caption" centered>
          {label}
        </Text>
      </View>
    </Card>
  );
}

function BlockTotal({ label, done, total }: Progress & { label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.block}>
      <View style={layout.row}>
        <Text variant="row" style={layout.fill}>
          {label}
        </Text>
        <Text variant="caption">{t('record.share', { done, total })}</Text>
      </View>
      <ProgressBar share={done / total} color={tones.done.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 2, padding: 20 },
  name: { marginTop: 10 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  total: { alignItems: 'center' },
  blocks: { gap: 16, paddingBottom: 18 },
  block: { gap: 6 },
});
