import { createTestDevice, renderApp } from '@/dev/testing/render-app';

it('hides the splash screen once the app is ready', async () => {
  const device = await createTestDevice();

  await renderApp(device);

  expect(device.services.splashScreen.hide).toHaveBeenCalled();
});
