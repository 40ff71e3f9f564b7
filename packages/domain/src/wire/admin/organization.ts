import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  textSchema,
  timeZoneSchema,
} from '../../records/fields';
import { organizationSchema } from '../../records/people';
import { baseRevField, revField } from '../lists';

// Phones refuse to load a page that is not served over HTTPS.
const securePageSchema = z.url({ protocol: /^https$/ });

export const organizationInputSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  language: languageSchema,
  /** Empty for the support page that the server shows. */
  supportUrl: textSchema(2_000).refine(
    (url) => url === '' || securePageSchema.safeParse(url).success,
    'Expected an address that starts with https://',
  ),
  contactEmail: z.literal('').or(emailSchema),
  contactPhone: textSchema(40),
});

export const organizationEditSchema = organizationInputSchema.partial().extend(baseRevField);
export type OrganizationEdit = z.infer<typeof organizationEditSchema>;

export const adminOrganizationSchema = organizationSchema.extend(revField);
export type AdminOrganization = z.infer<typeof adminOrganizationSchema>;

/** Which of the first steps an organization has taken. */
export const setupSchema = z.object({
  /** Whether the help page says how to reach it. */
  contact: z.boolean(),
  framework: z.boolean(),
  template: z.boolean(),
  /** The cohort that was changed last. */
  cohortId: idSchema.nullable(),
  enrollment: z.boolean(),
  calendar: z.boolean(),
  distribution: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;
