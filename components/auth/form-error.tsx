import { Notice } from '@/components/ui';

type FormErrorProps = { message: string | null };

export function FormError({ message }: FormErrorProps) {
  return message === null ? null : <Notice tone="critical" message={message} />;
}
