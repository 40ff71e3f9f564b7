import type { FormErrors } from '@mantine/form';
import { t } from 'i18next';
import type { z } from 'zod';

/** What to say when a field breaks a rule of the schema's own (a `refine`), by the field's name. */
export type RuleWords = Record<string, string>;

function describeIssue(issue: z.core.$ZodIssue, rules: RuleWords): string {
  if (issue.code !== 'custom' && (issue.input ?? '') === '') return t('validation.required');
  if (issue.code === 'too_small') {
    if (issue.minimum === 1 && issue.origin !== 'number') return t('validation.required');
    return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
      limit: issue.minimum,
    });
  }
  if (issue.code === 'too_big')
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', {
      limit: issue.maximum,
    });
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  return rules[String(issue.path.at(-1))] ?? t('validation.invalid');
}

/** A form's `validate`, from the schema that the server checks too, in the console's language. */
export function zodErrors(schema: z.ZodType, rules: RuleWords = {}): (values: unknown) => FormErrors {
  return (values) => {
    const errors: FormErrors = {};
    for (const issue of schema.safeParse(values, { reportInput: true }).error?.issues ?? [])
      errors[issue.path.join('.')] ??= describeIssue(issue, rules);
    return errors;
  };
}
