import { Anchor, Button, Group, Stack, Text, Title } from '@mantine/core';
import { colors, sizes } from '@tenon/brand';
import { exitsOf, wordsOf } from '@tenon/sign-in';
import { ArrowRight2 } from 'iconsax-reactjs';
import type { FormEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { logoUrl } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Entrance } from './Entrance';
import { ProblemNotice } from './ProblemNotice';
import { StepFields } from './StepFields';
import { useConsoleSignIn } from './useConsoleSignIn';

export default function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const flow = useConsoleSignIn();
  const words = wordsOf(flow);
  const title = t(`${words}.title`);

  function submit(event: FormEvent): void {
    event.preventDefault();
    flow.submit();
  }

  return (
    <Entrance>
      <title>{`${title} · Tenon`}</title>
      <Group mb="lg" wrap="nowrap">
        <img src={logoUrl} alt="" width={64} height={64} />
        <div>
          <Text fz={32} fw={700} lh={1.2} lts={-0.6}>
            Tenon
          </Text>
          <Text fz={12} fw={700} c="accent" tt="uppercase" lts={1.2}>
            {t('signIn.consoleTagline')}
          </Text>
        </div>
      </Group>
      <Title>{title}</Title>
      <Text c="dimmed" fw={500}>
        {t(`${words}.lead`, { ...flow.holder })}
      </Text>
      <Card p="lg" my="xs">
        <form noValidate onSubmit={submit}>
          <Stack>
            {flow.codeSent && <Notice tone="done">{t('signIn.codeSent')}</Notice>}
            <StepFields flow={flow} />
            {flow.problem && <ProblemNotice problem={flow.problem} onRemedy={flow.applyRemedy} />}
            <Button
              type="submit"
              h={sizes.field}
              fz="md"
              mt={4}
              color={colors.timber}
              justify="space-between"
              rightSection={<ArrowRight2 size={18} aria-hidden />}
              loading={flow.busy}
            >
              {t(`${words}.submit`)}
            </Button>
          </Stack>
        </form>
      </Card>
      {exitsOf(flow).map(({ label, follow }) => (
        <Anchor
          key={label}
          component="button"
          mx="auto"
          p={4}
          size="sm"
          fw={600}
          disabled={flow.busy}
          onClick={follow}
        >
          {t(label)}
        </Anchor>
      ))}
    </Entrance>
  );
}
