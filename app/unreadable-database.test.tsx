import { render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { createTestDevice } from '@/dev/testing/render-app';

it('shows an error and deletes nothing when SQLite cannot read the file', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await createTestDevice();
  const driver = await createMemoryDriver(new Uint8Array(8192).fill(7));
  jest.spyOn(services.databaseFiles, 'open').mockResolvedValue(driver);
  const removeFile = jest.spyOn(services.databaseFiles, 'remove');

  render(<Root services={services} />);

  expect(await screen.findByText('Saltus can’t open its data')).toBeOnTheScreen();
  expect(removeFile).not.toHaveBeenCalled();
});
