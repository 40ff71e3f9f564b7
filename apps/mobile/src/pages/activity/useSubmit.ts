import { missingRequired } from '@tenon/domain';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useForm, useReadActivity } from './useActivity';
import { useCommand } from './useCommand';

/** Each question's card, by the question's id. */
export type Cards = Map<string, View | null>;

interface Submit {
  submit(): void;
  /** Submit was tried too early, so blank required questions are highlighted. */
  blocked: boolean;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  cards: Cards;
}

/** Hands in the user's part, or else takes them to the first required question that is blank. */
export function useSubmit(): Submit {
  const { t } = useTranslation();
  const { template, side } = useForm();
  const readActivity = useReadActivity();
  const command = useCommand();
  const animated = !useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [cards] = useState<Cards>(() => new Map());
  const [blocked, setBlocked] = useState(false);

  function submit(): void {
    const activity = readActivity();
    if (!activity || !side || !contentRef.current) return;
    const missing = missingRequired(template, side, activity.answers);
    if (!missing[0]) return void command('submit', activity.rev);
    setBlocked(true);
    AccessibilityInfo.announceForAccessibility(t('form.missingCount', { count: missing.length }));
    cards
      .get(missing[0].id)
      ?.measureLayout(contentRef.current, (_, y) => scrollRef.current?.scrollTo({ y, animated }));
  }

  return { submit, blocked, scrollRef, contentRef, cards };
}
