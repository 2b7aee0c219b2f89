import { ErrorView, ScreenLayout } from '@/components/ui';

type StorageErrorScreenProps = { onRetry: () => void };

export function StorageErrorScreen({ onRetry }: StorageErrorScreenProps) {
  return (
    <ScreenLayout width="form">
      <ErrorView
        title="Saltus can’t open its data"
        message="Nothing was deleted. Check that this device has free space, then try again. Don’t uninstall Saltus: that erases anything not yet backed up."
        onRetry={onRetry}
      />
    </ScreenLayout>
  );
}
