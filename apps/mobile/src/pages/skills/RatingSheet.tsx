import { isReadOnly, type Skill } from '@tenon/domain';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import type { Booklet } from '../../redux/booklets';
import { RatingFields } from './RatingFields';
import { RatingHistory } from './RatingHistory';
import { useRatingForm } from './useRatingForm';

interface Props {
  booklet: Booklet;
  first: Skill;
  /** The skills of its block that the list shows, which "Save and next" goes through. */
  listed: Skill[];
  onClose(): void;
}

export function RatingSheet({ booklet, first, listed, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  // Kept as it was at the tap, since a filtered list loses each skill as it is rated.
  const [round] = useState(listed);
  const [skill, setSkill] = useState(first);
  const [leaving, setLeaving] = useState(false);
  const form = useRatingForm(booklet.enrollment.id, skill.id);
  const position = round.findIndex(({ id }) => id === skill.id) + 1;
  const next = round[position];
  const block = booklet.framework?.blocks.find(({ id }) => id === skill.blockId)?.title ?? '';
  const readOnly = isReadOnly(booklet);

  async function saveAndClose(): Promise<void> {
    if (!(await form.save())) return;
    onClose();
    showToast(t('skills.saved'));
  }

  async function saveAndOpen(following: Skill): Promise<void> {
    if (!(await form.save())) return;
    setSkill(following);
    AccessibilityInfo.announceForAccessibility(`${t('skills.saved')}. ${following.label}`);
  }

  function leave(): void {
    if (readOnly || !form.comment.trim()) return onClose();
    Keyboard.dismiss();
    setLeaving(true);
  }

  function discard(): void {
    form.setComment('');
    onClose();
  }

  // The question is asked in place, since iOS cannot close a dialog and the sheet under it together.
  const footer = leaving ? (
    <>
      <Notice tone="late" title={t('skills.discard.title')} message={t('skills.discard.message')} />
      <ButtonRow
        buttons={[
          { label: t('skills.discard.confirm'), variant: 'soft', onPress: discard },
          { label: t('skills.discard.stay'), onPress: () => setLeaving(false) },
        ]}
      />
    </>
  ) : (
    <>
      {!!form.error && <FieldError message={form.error} />}
      <ButtonRow
        buttons={[
          { label: t('skills.save'), variant: next ? 'soft' : 'primary', onPress: saveAndClose },
          ...(next ? [{ label: t('skills.saveAndNext'), onPress: () => saveAndOpen(next) }] : []),
        ]}
      />
    </>
  );

  return (
    <Sheet
      title={skill.label}
      caption={t('skills.position', { block, position, total: round.length })}
      footer={!readOnly && footer}
      onDismiss={leave}
    >
      {readOnly ? (
        <Notice tone="other" icon={Lock} message={t('skills.readOnly')} />
      ) : (
        <RatingFields form={form} />
      )}
      <RatingHistory enrollmentId={booklet.enrollment.id} skillId={skill.id} />
    </Sheet>
  );
}
