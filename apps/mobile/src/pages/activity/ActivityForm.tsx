import { canReadAnswers, respondents, type Respondent } from '@tenon/domain';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useServices';
import { SyncNotices } from '../sync/formNotices';
import { FormFooter } from './FormFooter';
import { FormHeader } from './FormHeader';
import { FormPart } from './FormPart';
import { Readers } from './Readers';
import { SkillRatings } from './SkillRatings';
import { StatusNotices } from './StatusNotices';
import { Timeline } from './Timeline';
import { useForm, useReadActivity } from './useActivity';
import { useSubmit } from './useSubmit';

export function ActivityForm(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { role, template } = useForm();
  const { submit, blocked, scrollRef, contentRef, cards } = useSubmit();
  const sides = useSidesInOrder();

  // Leaving sends the draft at once. A failure to store it has been shown already.
  useEffect(() => () => void account.saveDrafts().catch(() => undefined), [account]);

  return (
    <Screen header={<FormHeader />} footer={<FormFooter onSubmit={submit} />} scrollRef={scrollRef}>
      {canReadAnswers(role, template) ? (
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <SyncNotices />
          <StatusNotices />
          <Readers />
          {sides.map((part) => (
            <FormPart key={part} side={part} blocked={blocked} cards={cards} />
          ))}
          <SkillRatings />
          <Timeline />
        </View>
      ) : (
        <EmptyState icon={Lock} tone="center" title={t('form.private')} hint={t('form.privateHint')} />
      )}
    </Screen>
  );
}

/** Supervisors first read what the apprentice wrote, if anything. The order then holds, so nothing moves as they type. */
function useSidesInOrder(): readonly Respondent[] {
  const { side, template } = useForm();
  const readActivity = useReadActivity();
  const [sides] = useState(() => {
    const answers = readActivity()?.answers ?? {};
    const begun = template.questions.some(
      ({ id, respondent }) => respondent === 'apprentice' && id in answers,
    );
    return side === 'supervisor' && !begun ? [...respondents].reverse() : respondents;
  });
  return sides;
}

const styles = StyleSheet.create({ content: { gap: 10 } });
