import { Group, Stack, Text } from '@mantine/core';
import { colors, fills } from '@tenon/brand';
import { languages, type Language } from '@tenon/domain';
import { Building, Teacher } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { chooseLanguage } from '../../i18n/setup';
import classes from './Entrance.module.css';

/** How far the company's timber reaches into the center's, in tenths, from top to bottom. */
const joint = [3, 3, 7, 7, 7, 3, 3];

/** A calendar's bands, laid out as the joint that Tenon is named after. */
function Joint(): ReactNode {
  return (
    <div className={classes.joint} aria-hidden>
      {joint.map((reach, index) => (
        <div key={index} className={classes.band}>
          <div style={{ flex: reach, background: fills.company }}>
            {index === 0 && <Building size={22} />}
          </div>
          <div style={{ flex: 10 - reach, background: fills.center }}>
            {index === 0 && <Teacher size={22} />}
          </div>
        </div>
      ))}
    </div>
  );
}

/** What surrounds every step of signing in. */
export function Entrance({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <div className={classes.entrance}>
      <aside className={classes.welcome}>
        <Joint />
        <Text fz={30} fw={700} lh={1.2} lts={-0.6}>
          {t('shell.welcome.title')}
        </Text>
        <Text c={colors.onTimberInactive} fw={500}>
          {t('shell.welcome.lead')}
        </Text>
      </aside>
      <main className={classes.form}>
        <Stack w="100%" maw="26rem" mx="auto" pt="max(2rem, 45dvh - 19rem)" pb="xl" gap="xs">
          {children}
        </Stack>
        <Group justify="center" mt="auto" mb="xs">
          <FilterChips
            label={t('shell.language')}
            options={languages.map((value) => ({ value, label: t(`terms.language.${value}`) }))}
            value={i18n.language as Language}
            onChange={chooseLanguage}
          />
        </Group>
      </main>
    </div>
  );
}
