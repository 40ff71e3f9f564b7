import { colors } from '@tenon/brand';
import { memberIdsOf, type User } from '@tenon/domain';
import { openURL } from 'expo-linking';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMe } from '../../hooks/usePeople';
import type { Booklet } from '../../redux/booklets';
import { selectUsersById } from '../../redux/lookups';
import { layout } from '../../theme/layout';

/** The other people of a booklet, and how to reach them. */
export function TeamRow({ booklet: { enrollment } }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const users = useAppSelector(selectUsersById);
  const [open, setOpen] = useState(false);
  const title = t(me.role === 'apprentice' ? 'profile.myTeam' : 'profile.team');
  const members = memberIdsOf(enrollment).flatMap((id) => users.get(id) ?? []);
  const vacancies = (['tutor', 'referent'] as const).filter((role) => enrollment[`${role}Ids`].length === 0);
  return (
    <>
      <MenuRow icon={People} label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onDismiss={() => setOpen(false)}>
        {members
          .filter(({ id, deleted }) => id !== me.id && !deleted)
          .map((member) => (
            <Member key={member.id} member={member} company={enrollment.company} />
          ))}
        {vacancies.map((role) => (
          <Notice
            key={role}
            tone="other"
            title={t(`profile.nobody.${role}`)}
            message={t('profile.nobodyHint')}
          />
        ))}
      </Sheet>
    </>
  );
}

function Member({ member, company }: { member: User; company: string }): ReactNode {
  const { t } = useTranslation();
  const [noMailApp, setNoMailApp] = useState(false);
  const { displayName: name, role, email } = member;
  return (
    <View style={[layout.row, { alignItems: 'flex-start', paddingVertical: 6 }]}>
      <Avatar name={name} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="row">{name}</Text>
            <Text variant="caption">
              {[t(`common.roles.${role}`), role === 'tutor' && company].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <IconButton
            icon={Sms}
            color={colors.accent}
            label={t('profile.writeTo', { name })}
            onPress={() => openURL(`mailto:${email}`).catch(() => setNoMailApp(true))}
            style={{ backgroundColor: colors.field }}
          />
        </View>
        <Text variant="caption" selectable>
          {email}
        </Text>
        {noMailApp && <FieldError message={t('profile.noMailApp')} />}
      </View>
    </View>
  );
}
