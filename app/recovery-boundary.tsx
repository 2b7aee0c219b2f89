import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ActionButton, MessageView, ScreenLayout } from '@/components/ui';

/** A navigator's `screenLayout`: a screen that throws leaves the other screens usable. */
export function renderRecoveryBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryView}>{children}</ErrorBoundary>;
}

export function RecoveryView({ resetErrorBoundary }: FallbackProps) {
  // Undefined above the navigators.
  const navigation = useContext(NavigationContext);

  return (
    <ScreenLayout>
      <MessageView
        icon="warning-outline"
        tone="critical"
        title="Something went wrong"
        message="This screen stopped working. Everything that you saved is still on this device."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => resetErrorBoundary() }}
      >
        {navigation?.canGoBack() && (
          <ActionButton variant="text" label="Go back" onPress={() => navigation.goBack()} />
        )}
      </MessageView>
    </ScreenLayout>
  );
}
