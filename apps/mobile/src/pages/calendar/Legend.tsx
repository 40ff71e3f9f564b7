import { fills, tones } from '@tenon/brand';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import { DueGlyph, KindGlyph } from './marks';

const kinds = ['company', 'center', 'exam', 'other'] as const;
const marks = ['open', 'done', 'late'] as const;

/** Screen readers skip it, since each day's label says all of this in words. */
export const Legend = memo(function Legend({ strong }: { strong?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[layout.chips, styles.line, styles.legend]}>
      {kinds.map((kind) => (
        <Key key={kind} label={t(`calendar.kinds.${kind}`)}>
          <View
            style={[
              layout.centered,
              styles.swatch,
              { backgroundColor: strong ? fills[kind] : tones[kind].ground },
            ]}
          >
            <KindGlyph kind={kind} size={11} strong={strong} />
          </View>
        </Key>
      ))}
      <View style={[layout.chips, styles.line]}>
        {marks.map((mark) => (
          <Key key={mark} label={t(`calendar.marks.${mark}`)}>
            <DueGlyph mark={mark} />
          </Key>
        ))}
      </View>
    </View>
  );
});

function Key({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={[layout.row, styles.key]}>
      {children}
      <Text variant="caption" size={12} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: 6, marginHorizontal: -8 },
  line: { justifyContent: 'center', columnGap: 10, rowGap: 4 },
  key: { gap: 4 },
  swatch: { width: 17, height: 17, borderRadius: 5 },
});
