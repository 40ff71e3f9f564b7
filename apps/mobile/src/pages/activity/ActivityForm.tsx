import { canReadAnswers } from '@tenon/domain';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FormScrollView } from '../../components/FormScrollView';
import { SectionLabel } from '../../components/labels';
import { NextFrame } from '../../components/NextFrame';
import { Screen, useScrollProps } from '../../components/Screen';
import { useScrollToIndex } from '../../hooks/useScrollToIndex';
import { useAccount } from '../../hooks/useServices';
import { SyncNotices } from '../sync/formNotices';
import { FormFooter } from './FormFooter';
import { FormHeader } from './FormHeader';
import { QuestionCard } from './questions/QuestionCard';
import { Readers } from './Readers';
import { SkillRatings } from './SkillRatings';
import { StatusNotices } from './StatusNotices';
import { Timeline } from './Timeline';
import { useForm } from './useActivity';
import { useFormLines, type FormLine } from './useFormLines';
import { useSubmit } from './useSubmit';

export function ActivityForm(): ReactNode {
  const { t } = useTranslation();
  const { role, template } = useForm();
  if (canReadAnswers(role, template)) return <ReadableForm />;
  return (
    <Screen header={<FormHeader />}>
      <EmptyState icon={Lock} tone="center" title={t('form.private')} hint={t('form.privateHint')} />
    </Screen>
  );
}

/** Only the questions near the window are drawn, so a long form opens and types like a short one. */
function ReadableForm(): ReactNode {
  const account = useAccount();
  const lines = useFormLines();
  const scrollProps = useScrollProps({ refreshable: false, gap: 0 });
  const [scrollTo, listProps] = useScrollToIndex<FormLine>();
  const { submit, blocked } = useSubmit((question) => scrollTo(lines.indexOf(question)));

  // Leaving sends the draft at once. A failure to store it has been shown already.
  useEffect(() => () => void account.saveDrafts().catch(() => undefined), [account]);

  return (
    <Screen scroll={false} header={<FormHeader />} footer={<FormFooter onSubmit={submit} />}>
      <NextFrame>
        <FlatList
          {...scrollProps}
          {...listProps}
          data={lines}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item: line }) => (
            <View style={styles.line}>
              {'heading' in line ? (
                <SectionLabel>{line.heading}</SectionLabel>
              ) : (
                <QuestionCard question={line} mustAnswer={blocked && line.required} />
              )}
            </View>
          )}
          renderScrollComponent={(props) => <FormScrollView {...props} />}
          ListHeaderComponent={AboveQuestions}
          ListFooterComponent={BelowQuestions}
          initialNumToRender={5}
          maxToRenderPerBatch={6}
          windowSize={5}
          // Android takes the focus from a field that it clips.
          removeClippedSubviews={false}
        />
      </NextFrame>
    </Screen>
  );
}

function AboveQuestions(): ReactNode {
  return (
    <View style={styles.group}>
      <SyncNotices />
      <StatusNotices />
      <Readers />
    </View>
  );
}

function BelowQuestions(): ReactNode {
  return (
    <View style={[styles.line, styles.group]}>
      <SkillRatings />
      <Timeline />
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: 10 }, group: { gap: 10 } });
