import { exitsOf, wordsOf } from '@tenon/sign-in';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Brand } from './Brand';
import { roomForGuidance } from './NewPasswordField';
import { ProblemNotice } from './ProblemNotice';
import { StepFields } from './StepFields';
import { usePhoneSignIn } from './usePhoneSignIn';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = usePhoneSignIn();
  const { holder, problem } = flow;
  const words = wordsOf(flow);
  // Whoever finds this screen in place of their booklet reads why before anything else.
  const ending = problem && !problem.request && (`signIn.problems.${problem.name}` as const);

  return (
    <Screen roomUnderCaret={roomForGuidance}>
      <View style={styles.column}>
        <Brand />
        <Text role="heading" variant="title" size={28} maxFontSizeMultiplier={1.4}>
          {t(`${ending || words}.title`)}
        </Text>
        <Text muted weight={500}>
          {t(ending ? `${ending}.message` : `${words}.lead`, { ...holder })}
        </Text>
        <Card style={styles.card}>
          {flow.codeSent && <Notice tone="done" icon={Sms} message={t('signIn.codeSent')} />}
          <StepFields flow={flow} />
          {problem && !ending && <ProblemNotice problem={problem} onRemedy={flow.applyRemedy} />}
          <Button arrow variant="dark" label={t(`${words}.submit`)} busy={flow.busy} onPress={flow.submit} />
        </Card>
        <View>
          {exitsOf(flow).map(({ label, follow }) => (
            <Button key={label} variant="link" label={t(label)} disabled={flow.busy} onPress={follow} />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 8 },
  card: { gap: 18, marginTop: 12, padding: 18 },
});
