import { act, screen } from '@testing-library/react-native';

import type { JumpSize } from '@/dev/mat/simulated-athlete';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { storeAthlete } from '@/dev/testing/test-database';
import { startRecording } from '@/lib/database/recordings';
import { getSessionDetail } from '@/lib/database/sessions';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';
import type { Athlete, Session } from '@/lib/records';

/** A device with a 70 kg athlete and a session in progress. Nothing is rendered yet. */
export async function createRecordingDevice(protocol: Session['protocol']) {
  const device = await createTestDevice();
  const athlete: Athlete = await storeAthlete(device.database);
  const session = await device.database.write((transaction) =>
    startRecording(transaction, { athleteId: athlete.id, protocol, massKgAtTest: 70, matId: null }),
  );
  const readSession = () => device.database.read((reader) => getSessionDetail(reader, session.id));
  return { ...device, athlete, session, readSession };
}

type RecordingDevice = Awaited<ReturnType<typeof createRecordingDevice>>;

/** Opens the session's screen and waits for the mat. */
export async function renderSession(device: RecordingDevice) {
  const { protocol, id: sessionId } = device.session;
  const app = await renderApp(device, {
    route: [SESSION_ROUTES[protocol].recording, { sessionId }],
    isMatConnected: true,
  });
  await screen.findByText('Connected');
  return app;
}

export async function openSession(protocol: Session['protocol']) {
  const device = await createRecordingDevice(protocol);
  return { ...device, ...(await renderSession(device)) };
}

export async function sendJumps(
  { services }: TestDevice,
  ...jumps: (JumpSize & { contactMs?: number })[]
): Promise<void> {
  for (const jump of jumps) await act(async () => services.matTransport.jump(jump));
}
