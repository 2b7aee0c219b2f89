import type { Login } from '@/dev/backend';

const PASSWORD = 'jump-higher';

/** The coach, then the colleague who shares athletes with the coach. */
export const TEST_LOGINS: [Login, Login] = [
  { email: 'dana.reyes@example.com', password: PASSWORD, displayName: 'Dana Reyes' },
  { email: 'marco.lindt@example.com', password: PASSWORD, displayName: 'Marco Lindt' },
];
