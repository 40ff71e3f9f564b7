import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useChooseBooklet } from '../../hooks/useBooklet';
import { selectBooklets } from '../../redux/booklets';
import type { TabName } from '../../routes/TabBar';

export function ApprenticesScreen({ route }: StaticScreenProps<{ tab: TabName } | undefined>): ReactNode {
  const navigation = useNavigation();
  const chooseBooklet = useChooseBooklet();
  return (
    <Screen>
      {useAppSelector(selectBooklets).map(({ enrollment, apprentice }) => (
        <Row
          key={enrollment.id}
          title={apprentice.displayName}
          onPress={() => {
            chooseBooklet(enrollment.id);
            navigation.navigate('Home', { screen: route.params?.tab ?? 'Activities' });
          }}
        />
      ))}
    </Screen>
  );
}
