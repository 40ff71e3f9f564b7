import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { colors, sizes } from '@tenon/brand';
import { trainingEnd } from '@tenon/domain';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { useBooklet, useChooseBooklet } from '../hooks/useBooklet';
import { useDates } from '../hooks/useDates';
import { useMe, useNameOf } from '../hooks/usePeople';
import { selectBooklets, type Booklet } from '../redux/booklets';
import { layout } from '../theme/layout';
import { Avatar } from './Avatar';
import { Choice } from './Choice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Names the booklet on show and leads to the others. An apprentice with a single training has no need of it. */
export function BookletSwitch(): ReactNode {
  const { role } = useMe();
  const booklet = useBooklet();
  if (!booklet) return null;
  return role === 'apprentice' ? (
    <TrainingSwitch booklet={booklet} />
  ) : (
    <ApprenticeSwitch booklet={booklet} />
  );
}

function ApprenticeSwitch({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tab = useRoute().name;
  const name = useNameOf()(booklet.apprentice.id);
  return (
    <SwitchPill
      name={name}
      aria-label={t('shell.switchApprentice', { name })}
      onPress={() => navigation.dispatch(StackActions.popTo('Apprentices', { tab }))}
    >
      <Avatar name={name} size={32} />
    </SwitchPill>
  );
}

function TrainingSwitch({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const { withYear } = useDates();
  const booklets = useAppSelector(selectBooklets);
  const chooseBooklet = useChooseBooklet();
  const [open, setOpen] = useState(false);
  const { name } = booklet.cohort;
  if (booklets.length < 2) return null;
  return (
    <>
      <SwitchPill
        name={name}
        aria-label={t('shell.switchTraining', { name })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('shell.trainings')} onDismiss={() => setOpen(false)}>
        {booklets.map(({ enrollment, cohort }) => (
          <Choice
            key={enrollment.id}
            label={cohort.name}
            caption={`${withYear(cohort.startDate)} – ${withYear(trainingEnd(enrollment, cohort))}`}
            checked={enrollment.id === booklet.enrollment.id}
            onPress={() => {
              chooseBooklet(enrollment.id);
              setOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

function SwitchPill({ name, children, ...props }: TouchableProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable {...props} style={[layout.row, styles.pill, !!children && styles.withAvatar]}>
      {children}
      <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.4} style={layout.fill}>
        {name}
      </Text>
      <Text variant="caption" weight={600} tone="accent" maxFontSizeMultiplier={1.4}>
        {t('shell.switch')}
      </Text>
      <ArrowSwapHorizontal size={16} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 8,
    minHeight: sizes.touch,
    paddingHorizontal: 16,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.card,
  },
  withAvatar: { paddingLeft: 6 },
});
