import type { StaticScreenProps } from '@react-navigation/native';
import { isReadOnly, sideOf } from '@tenon/domain';
import NoteRemove from 'iconsax-react-nativejs/dist/esm/NoteRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { AfterFirstSync } from '../../components/FirstSync';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActivityView, selectBooklet } from '../../redux/booklets';
import { selectAuthor } from '../../redux/lookups';
import type { AppState } from '../../redux/store';
import { ActivityForm } from './ActivityForm';
import { FormContext, type Form } from './useActivity';

function selectForm(state: AppState, activityId: string): Form | undefined {
  const view = selectActivityView(state, activityId);
  const booklet = view && selectBooklet(state, view.activity.enrollmentId);
  const role = selectAuthor(state)?.role;
  if (!booklet || !role) return undefined;
  const { template } = view;
  return { activityId, template, booklet, role, side: sideOf(role, template), readOnly: isReadOnly(booklet) };
}

export function ActivityScreen({ route }: StaticScreenProps<{ activityId: string }>): ReactNode {
  const { t } = useTranslation();
  const form = useAppSelector((state) => selectForm(state, route.params.activityId), shallowEqual);
  return form ? (
    <FormContext value={form}>
      <ActivityForm key={form.activityId} />
    </FormContext>
  ) : (
    <Screen header={<BackHeader title="" />}>
      <AfterFirstSync>
        <EmptyState icon={NoteRemove} tone="other" title={t('form.gone')} hint={t('form.goneHint')} />
      </AfterFirstSync>
    </Screen>
  );
}
