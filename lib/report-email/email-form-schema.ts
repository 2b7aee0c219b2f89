import { z } from 'zod';

import { emailSchema } from '@/lib/email-schema';

export const emailFormSchema = z.object({
  recipient: emailSchema,
  remembersRecipient: z.boolean(),
  includesNotes: z.boolean(),
});

export type EmailFormValues = z.output<typeof emailFormSchema>;
