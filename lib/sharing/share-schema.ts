import { z } from 'zod';

import type { ListedShare } from '@/lib/database/shares';
import { emailSchema } from '@/lib/email-schema';

export type ShareValues = { colleagueEmail: string };

export function createShareSchema(
  ownerEmail: string,
  shares: ListedShare[],
): z.ZodType<ShareValues, ShareValues> {
  const liveShares = shares.filter((share) => share.state !== 'revoking');
  return z.object({
    colleagueEmail: emailSchema
      .refine((email) => email !== ownerEmail, 'That’s your own address')
      .refine(
        (email) => liveShares.every((share) => share.colleagueEmail !== email),
        'Already shared with this address',
      ),
  });
}
