import type { ApiClient } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { Files, LocalFile } from '@/lib/services';

// A PDF on a slow mobile connection exceeds the client's default timeout.
const UPLOAD_TIMEOUT_MS = 60_000;

type ReportMail = Pick<ApiSchemas['ReportMailForm'], 'recipient' | 'idempotencyKey'> & {
  reportId: string;
  pdf: LocalFile;
  signal: AbortSignal;
};

/** Resolves when the server has stored the mail. It delivers it later. */
export async function emailReport(
  client: ApiClient,
  files: Files,
  { reportId, recipient, idempotencyKey, pdf, signal }: ReportMail,
): Promise<void> {
  const form = new FormData();
  form.append('recipient', recipient);
  form.append('idempotencyKey', idempotencyKey);
  // React Native percent-encodes the name of a file part, so the real name has its own field.
  form.append('fileName', pdf.name);
  await files.appendToForm(form, 'file', { ...pdf, name: 'report.pdf' });

  await client.requestJson<ApiSchemas['ReportMailResponse']>(
    {
      method: 'POST',
      url: `/reports/${reportId}/email`,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
    },
    'mailId',
  );
}
