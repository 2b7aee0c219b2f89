import { ActionButton } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/use-action';
import type { SystemSettings } from '@/lib/services';

type OpenSettingsButtonProps = { method: keyof SystemSettings };

export function OpenSettingsButton({ method }: OpenSettingsButtonProps) {
  const { systemSettings } = useServices();
  const openSettings = useAction(() => systemSettings[method](), {
    errorMessage: 'Could not open the settings. Open them from your home screen.',
  });

  return (
    <ActionButton label="Open device settings" icon="open-outline" onPress={openSettings.run} />
  );
}
