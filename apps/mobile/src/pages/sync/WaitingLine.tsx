import { useNavigation } from '@react-navigation/native';
import { colors, radii, sizes } from '@tenon/brand';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingChip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnsent } from '../../redux/attention';
import { layout } from '../../theme/layout';

/** On a good connection, work is sent sooner than this, and the list does not jump for it. */
const patienceMs = 2_000;

/** Says that work is saved and unsent, wherever in a list its own row has gone. */
export function WaitingLine(): ReactNode {
  const waiting = useAppSelector(
    (state) => selectUnsent(state).waiting.length > 0 && !state.outbox.storageFailing,
  );
  return waiting && <Line />;
}

function Line(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cutOff = useAppSelector(({ syncStatus }) => syncStatus.offline || syncStatus.lastFailure !== null);
  const [lingering, setLingering] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setLingering(true), patienceMs);
    return () => clearTimeout(timer);
  }, []);

  if (!cutOff && !lingering) return null;
  return (
    <Touchable style={[layout.row, styles.line]} onPress={() => navigation.navigate('Sync')}>
      <View style={[layout.fill, layout.chips]}>
        <PendingChip />
        <Text variant="caption">{t('sync.savedHere')}</Text>
      </View>
      <ArrowRight2 size={16} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: 4,
    minHeight: sizes.touch,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
