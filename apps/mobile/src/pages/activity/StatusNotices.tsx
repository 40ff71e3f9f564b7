import { awaitedSides, pendingReopening, respondentRole, turnOf } from '@tenon/domain';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import MessageEdit from 'iconsax-react-nativejs/dist/esm/MessageEdit';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useNameOf } from '../../hooks/usePeople';
import { useActivity, useForm } from './useActivity';

/** What the validator asked for, and whose turn it is. */
export function StatusNotices(): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const reopening = useActivity(({ activity }) => pendingReopening(activity));
  return (
    <>
      {reopening && (
        <Notice
          icon={MessageEdit}
          title={t('form.status.reopened', { name: nameOf(reopening.userId) })}
          message={reopening.comment}
        />
      )}
      <TurnNotice />
    </>
  );
}

function TurnNotice(): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { role, side, template, readOnly } = useForm();
  const { state, validatedBy, turn, awaited, handedIn, anyHandedIn } = useActivity(({ activity }) => ({
    state: activity.state,
    validatedBy: activity.validatedBy,
    turn: turnOf(role, activity, template),
    awaited: awaitedSides(activity, template)[0],
    handedIn: side !== null && activity.handedIn.includes(side),
    anyHandedIn: activity.handedIn.length > 0,
  }));

  if (state === 'validated') {
    const title = t('form.status.validated', { name: nameOf(validatedBy) });
    return <Notice tone="done" icon={TickCircle} title={title} message={t('form.status.validatedHint')} />;
  }
  if (readOnly) return <Notice tone="other" icon={Lock} message={t('activities.closed')} />;
  if (turn === 'validate')
    return (
      <Notice tone="accent" title={t('form.status.toValidate')} message={t('form.status.toValidateHint')} />
    );
  if (state === 'submitted') return <Notice tone="center" icon={Clock} title={t('form.status.submitted')} />;
  if (turn === 'answer')
    return (
      anyHandedIn && (
        <Notice tone="accent" title={t('activities.turns.answer')} message={t('form.status.lastPart')} />
      )
    );
  return (
    awaited && (
      <Notice
        tone="center"
        icon={Clock}
        title={handedIn ? t('form.status.handedIn') : undefined}
        message={t(`form.status.waitingFor.${respondentRole(awaited, template)}`)}
      />
    )
  );
}
