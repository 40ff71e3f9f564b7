import { useForm, type UseFormReturnType } from '@mantine/form';
import isEqual from 'fast-deep-equal';
import { useCallbackRef } from '@mantine/hooks';
import { useEffect, useEffectEvent, useState, type FormEvent } from 'react';
import { flushSync } from 'react-dom';
import type { z } from 'zod';
import { codeOf, describeFailure, type FailureWords } from '../../api/failures';
import { askWhoseVersion } from '../confirm';
import { zodErrors, type RuleWords } from './zodErrors';

interface EditorOptions<Values, Input, Saved> {
  schema: z.ZodType<Input>;
  /** The record's latest values, or those of a blank form. */
  values: Values;
  /** The record's latest `rev`. A new record has none. */
  rev?: number;
  save(input: Input, baseRev: number | undefined): Promise<Saved>;
  /** Asks before a save that has consequences. */
  confirmSave?(input: Input, loaded: Values): Promise<boolean>;
  /** Brings the first wrong field on screen, in a form that shows only some. */
  reveal?(path: string): void;
  /** The form stays busy until this settles, so that a slow next page does not invite a second save. */
  onSaved?(saved: Saved): void | Promise<void>;
  rules?: RuleWords;
  failures?: FailureWords;
}

export interface EditorStatus {
  dirty: boolean;
  saving: boolean;
  /** Why the last save failed, in words. */
  failure: string | null;
  submit(event?: FormEvent): void;
}

export interface Editor<Values> extends EditorStatus {
  form: UseFormReturnType<Values>;
}

/**
 * A form that creates or edits a record. It follows the record until it is edited, and from then on keeps what
 * was typed. If someone else changed its fields in the meantime, saving asks whose version to keep.
 */
export function useEditor<Values extends object, Input, Saved>(
  options: EditorOptions<Values, Input, Saved>,
): Editor<Values> {
  const { schema, values, rev } = options;
  const save = useCallbackRef(options.save);
  const validate = zodErrors(schema, options.rules);
  const form: UseFormReturnType<Values> = useForm<Values>({
    initialValues: values,
    validate,
    // An error stays until it is mended, which another field can do: a start date mends the end date.
    clearInputErrorOnChange: false,
    onValuesChange(changed) {
      if (Object.keys(form.errors).length === 0) return;
      const remaining = Object.entries(validate(changed)).filter(([path]) => path in form.errors);
      form.setErrors(Object.fromEntries(remaining));
    },
  });
  const [baseRev, setBaseRev] = useState(rev);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // Mantine's own answer goes by the fields last edited, and can miss a change to a list.
  const dirty = !isEqual(form.values, form.getInitialValues());

  const followRecord = useEffectEvent(() => {
    // Just after a save, the record on screen is older than the form.
    if (rev === undefined || rev < (baseRev ?? 0)) return;
    if (!dirty) {
      form.setInitialValues(values);
      form.setValues(values);
    }
    // A `rev` also moves for what this form does not edit, such as an apprentice's draft. That is no conflict.
    if (isEqual(values, form.getInitialValues())) setBaseRev(rev);
  });
  useEffect(() => followRecord(), [rev, dirty]);

  async function saveOver(expectedRev: number | undefined): Promise<void> {
    const sent = form.getValues();
    try {
      const saved = await save(schema.parse(sent), expectedRev);
      // The guard must be gone before `onSaved` navigates.
      flushSync(() => {
        form.setInitialValues(sent);
        setBaseRev((saved as { rev?: number } | undefined)?.rev);
      });
      await options.onSaved?.(saved);
    } catch (error) {
      // The shell asks to sign in again, after which this would no longer be true.
      if (codeOf(error) === 'unauthorized') return;
      if (codeOf(error) !== 'edit_conflict') return setFailure(describeFailure(error, options.failures));
      const kept = await askWhoseVersion();
      if (kept === 'mine') await saveOver(undefined);
      if (kept === 'theirs') form.reset();
    }
  }

  async function submit(event?: FormEvent): Promise<void> {
    event?.preventDefault();
    // React would pass the event on to a form whose dialog opened this one.
    event?.stopPropagation();
    if (saving) return;
    setFailure(null);
    const [wrongPath] = Object.keys(flushSync(form.validate).errors);
    if (wrongPath !== undefined) {
      flushSync(() => options.reveal?.(wrongPath));
      event?.currentTarget.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
      return;
    }
    if ((await options.confirmSave?.(schema.parse(form.getValues()), form.getInitialValues())) === false)
      return;
    setSaving(true);
    await saveOver(baseRev);
    setSaving(false);
  }

  return { form, dirty, saving, failure, submit };
}
