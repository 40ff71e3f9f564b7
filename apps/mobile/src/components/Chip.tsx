import { tones, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

/** A state in a word or two. It cannot be tapped. */
export function Chip({ label, tone = 'accent', icon: Glyph }: Props): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].ground }]}>
      {Glyph && <Glyph size={14} color={tones[tone].ink} />}
      <Text variant="chip" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PendingChip({ refused }: { refused?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (refused) return <Chip label={t('unsent.refused')} tone="late" icon={CloudCross} />;
  return <Chip label={t('common.pendingSync')} tone="pending" icon={CloudChange} />;
}

/** Shows only while the phone has no connection. */
export function OfflineChip(): ReactNode {
  const { t } = useTranslation();
  const offline = useAppSelector(({ syncStatus }) => syncStatus.offline);
  return offline && <Chip label={t('common.offline')} tone="other" icon={CloudCross} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 9,
    paddingVertical: 2.5,
  },
  label: { flexShrink: 1 },
});
