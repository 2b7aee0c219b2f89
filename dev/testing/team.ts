import { act, screen } from '@testing-library/react-native';

import { sendJumps } from '@/dev/testing/recording';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import { storeTeamTest } from '@/dev/testing/team-database';
import { listTeamTestTrials, getTeamTestDetail } from '@/lib/database/team-tests';
import type { Athlete } from '@/lib/records';
import type { TeamProtocol } from '@/lib/team/protocols';

/** A device with a team test of Alba, Bea and Cleo in progress. Nothing is rendered yet. */
export async function createTeamTestDevice(protocol: TeamProtocol, profiles?: Partial<Athlete>[]) {
  const device = await createTestDevice();
  const { test, athletes } = await storeTeamTest(device.database, protocol, profiles);

  /** The heights of the stored trials, rounded to whole centimetres, by athlete name. */
  async function readHeights(): Promise<Record<string, number[]>> {
    const trials = await device.database.read(async (reader) => {
      const detail = await getTeamTestDetail(reader, test.id);
      return detail ? listTeamTestTrials(reader, detail.test) : [];
    });
    return Object.fromEntries(
      athletes.map(({ id, name }) => [
        name,
        trials
          .filter(({ athleteId }) => athleteId === id)
          .map(({ heightCm }) => Math.round(heightCm)),
      ]),
    );
  }
  return { ...device, test, athletes, readHeights };
}

type TeamTestDevice = Awaited<ReturnType<typeof createTeamTestDevice>>;

/** Opens the test's screen and waits for the mat. */
export async function renderTeamTest(device: TeamTestDevice) {
  const app = await renderApp(device, {
    route: ['TeamTest', { teamTestId: device.test.id }],
    isMatConnected: true,
  });
  await screen.findByText('Connected');
  return { ...device, ...app };
}

export async function openTeamTest(protocol: TeamProtocol, profiles?: Partial<Athlete>[]) {
  return renderTeamTest(await createTeamTestDevice(protocol, profiles));
}

export function findCurrentAthlete(name: string) {
  return screen.findByRole('heading', { name });
}

/** The athlete jumps once and steps off, and the assessor presses `buttonName`. */
export async function completeTurn(
  device: TestDevice,
  athleteName: string,
  buttonName: string,
  heightCm = 30,
): Promise<void> {
  await findCurrentAthlete(athleteName);
  await sendJumps(device, { heightCm });
  await act(async () => device.services.matTransport.stepOff());
  await pressButton(buttonName);
}
