import { act, render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import type { NavigationContainerRef } from '@react-navigation/native';

import { Root } from '@/app/root';
import type { StackParams, TabParams } from '@/app/routes';
import { createInMemoryServer, type InMemoryServer } from '@/dev/in-memory-server';
import { rememberSimulatedMat } from '@/dev/mat/remember-simulated-mat';
import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import { createAccountDatabases } from '@/lib/auth/account-databases';
import { loadAuth } from '@/lib/auth/auth';
import type { Database } from '@/lib/database/database';

export const TEST_LOGIN = {
  email: 'dana.reyes@example.com',
  password: 'correct-horse-battery',
  displayName: 'Dana Reyes',
};

export const OTHER_LOGIN = {
  email: 'omar@example.com',
  password: 'battery-staple',
  displayName: 'Omar',
};

export type TestDevice = {
  services: TestServices;
  /**
   * The account's file, through a second handle. Its writes do not refresh a rendered screen, so
   * arrange data before `renderApp`.
   */
  database: Database;
  /** It accepts uploads; `server.failRequests('offline')` keeps them in the queue. */
  server: InMemoryServer;
};

type DeviceOptions = { isSignedIn?: boolean; isVerified?: boolean };

/** A device, and a server that has the account of `TEST_LOGIN`. */
export async function createTestDevice({
  isSignedIn = true,
  isVerified = true,
}: DeviceOptions = {}): Promise<TestDevice> {
  const server = createInMemoryServer();
  const services = createTestServices(server);
  server.accounts.signUp(TEST_LOGIN, { id: TEST_ASSESSOR_ID, emailVerified: isVerified });
  if (isSignedIn) await (await loadAuth(services)).signIn(TEST_LOGIN);
  const database = await createAccountDatabases(services).open(TEST_ASSESSOR_ID);
  return { services, database, server };
}

type Route = { [Name in keyof StackParams]: [Name, StackParams[Name]] }[keyof StackParams];

type RenderOptions = {
  /** Opens above the tabs. */
  route?: Route;
  isMatConnected?: boolean;
};

/** Renders the whole app. */
export async function renderApp({ services }: TestDevice, options: RenderOptions = {}) {
  const { route, isMatConnected } = options;
  const navigationRef = createRef<NavigationContainerRef<StackParams>>();
  if (isMatConnected) await rememberSimulatedMat(services.storage);

  render(<Root services={services} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.current?.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.current?.navigate(...route));
  return { navigation: navigationRef.current! };
}

export function renderTab(device: TestDevice, screen: keyof TabParams) {
  return renderApp(device, { route: ['Tabs', { screen }] });
}
