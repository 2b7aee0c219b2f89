import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { ErrorView } from '@/components/ui/error-view';
import { LoadingRows } from '@/components/ui/loading-rows';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { StackHeader } from '@/components/ui/stack-header';

type LoadingScreenProps = ComponentProps<typeof LoadingRows> & {
  title: string;
  subtitle?: string;
  isError: boolean;
  errorTitle?: string;
  onRetry: () => void;
};

/** A stack screen whose data is loading or failed to load. */
export function LoadingScreen({
  title,
  subtitle,
  isError,
  errorTitle,
  onRetry,
  ...rowProps
}: LoadingScreenProps) {
  const navigation = useNavigation();

  return (
    <ScreenLayout
      isScrollable={isError}
      header={<StackHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />}
    >
      {isError ? <ErrorView title={errorTitle} onRetry={onRetry} /> : <LoadingRows {...rowProps} />}
    </ScreenLayout>
  );
}
