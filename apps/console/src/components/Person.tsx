import { Avatar } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import { initialsOf } from '@tenon/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './Person.module.css';
import { Titled } from './Titled';

const avatarTones: Tone[] = ['accent', 'center', 'exam', 'done'];

/** An erased name reads "Deleted user". */
export function shownName(name: string | undefined): string {
  return name || t('terms.deletedUser');
}

export function PersonAvatar({ name }: { name: string }): ReactNode {
  return (
    <Avatar name={name} color="initials" allowedInitialsColors={avatarTones} size={34} aria-hidden>
      {initialsOf(name)}
    </Avatar>
  );
}

/** An address that wraps before its @, rather than anywhere. */
export function Email({ address }: { address: string }): ReactNode {
  const [mailbox, ...domain] = address.split(/(?=@)/);
  return (
    <>
      {mailbox}
      <wbr />
      {domain}
    </>
  );
}

interface PersonProps {
  name: string;
  detail?: ReactNode;
  /** Makes it a link. */
  to?: string;
}

/** An avatar with a name, and a line under it. */
export function Person({ name, detail, to }: PersonProps): ReactNode {
  const content = (
    <>
      <PersonAvatar name={name} />
      <Titled title={shownName(name)} detail={detail} />
    </>
  );
  if (!to) return <div className={classes.person}>{content}</div>;
  return (
    <Link to={to} className={classes.person}>
      {content}
    </Link>
  );
}
