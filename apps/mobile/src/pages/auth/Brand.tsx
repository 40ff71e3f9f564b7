import { logoSvg } from '@tenon/brand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height > 700;
  const size = roomy ? 72 : 56;
  return (
    <View style={[layout.row, roomy ? styles.roomy : styles.tight]}>
      <SvgXml xml={logoSvg} width={size} height={size} />
      <View style={layout.fill}>
        <Text variant="title" size={roomy ? 34 : 28} maxFontSizeMultiplier={1}>
          Tenon
        </Text>
        <Text variant="chip" weight={700} tone="accent" maxFontSizeMultiplier={1.3} style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { gap: 14, marginTop: 40, marginBottom: 22 },
  tight: { marginTop: 14, marginBottom: 8 },
  tagline: { textTransform: 'uppercase', letterSpacing: 1.2 },
});
