import { MessageView } from '@/components/ui/message-view';

type ErrorViewProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorView({
  title = 'This didn’t load',
  message = 'Nothing was lost. Try again, and restart Saltus if it keeps happening.',
  onRetry,
}: ErrorViewProps) {
  return (
    <MessageView
      icon="warning-outline"
      tone="critical"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
