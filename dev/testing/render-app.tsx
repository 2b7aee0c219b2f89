import { act, render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import type { NavigationContainerRef } from '@react-navigation/native';

import { Root } from '@/app/root';
import type { StackParams } from '@/app/routes';
import { rememberSimulatedMat } from '@/dev/mat/remember-simulated-mat';
import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import { openDatabase, type Database } from '@/lib/database/database';

/**
 * The account's file, through a second handle. Its writes do not refresh a rendered screen, so
 * arrange data before `renderApp`.
 */
export async function createTestDevice(): Promise<TestDevice> {
  const services = createTestServices();
  const database = await openDatabase({
    driver: await services.databaseFiles.open(`saltus-${TEST_ASSESSOR_ID}.db`),
    assessorId: TEST_ASSESSOR_ID,
    createId: services.createId,
  });
  return { services, database };
}

export type TestDevice = { services: TestServices; database: Database };

type Route = { [Name in keyof StackParams]: [Name, StackParams[Name]] }[keyof StackParams];

type RenderOptions = {
  /** Opens above the tabs. */
  route?: Route;
  isMatConnected?: boolean;
};

/** Renders the whole app, signed in. */
export async function renderApp({ services }: TestDevice, options: RenderOptions = {}) {
  const { route, isMatConnected } = options;
  const navigationRef = createRef<NavigationContainerRef<StackParams>>();
  if (isMatConnected) await rememberSimulatedMat(services.storage);

  render(<Root services={services} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.current?.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.current?.navigate(...route));
  return { navigation: navigationRef.current! };
}
