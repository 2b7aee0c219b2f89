import type { Page } from '@playwright/test';

import type { Account, Backend } from '@/dev/backend';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { createAthlete } from '@/lib/database/athletes';
import { insertSessionCopy } from '@/lib/database/session-corrections';
import type { AthleteProfile, Session, Trial } from '@/lib/records';

export const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Rodríguez de la Fuente';

export type AthleteHistory = {
  profile: Partial<AthleteProfile>;
  sessions: { session: Session; trials: Trial[] }[];
};

export async function uploadAthlete(
  backend: Backend,
  account: Account,
  { profile, sessions }: AthleteHistory,
): Promise<void> {
  const uploader = await openSyncDevice(backend, account);
  await uploader.database.write(async (transaction) => {
    const athlete = await createAthlete(transaction, buildAthleteProfile(profile));
    for (const session of sessions) await insertSessionCopy(transaction, session, athlete.id);
  });
  await uploader.sync();
}

/** From the Athletes tab to the Session result. */
export async function openLatestSession(page: Page, athleteName: string): Promise<void> {
  await page.getByRole('searchbox').fill(athleteName);
  await page.getByRole('button', { name: athleteName }).first().click();
  await page
    .getByRole('button', { name: /^(Smart|Manual) session, / })
    .first()
    .click();
  await page.getByText('Valid trials').waitFor();
}
