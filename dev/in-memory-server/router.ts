import { randomUUID } from 'node:crypto';

import type { InternalAxiosRequestConfig } from 'axios';

import type { AccountStore } from './account-store';
import type { RecordStore } from './record-store';
import { NO_CONTENT, RefusalError, type ServerResponse } from './responses';

export type ReportMail = {
  mailId: string;
  reportId: string;
  recipient: string;
  idempotencyKey: string;
};

export type ServerState = {
  accounts: AccountStore;
  records: RecordStore;
  reportMails: ReportMail[];
};

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

export function routeRequest(
  { accounts, records, reportMails }: ServerState,
  { method = '', url = '', data, params, headers }: InternalAxiosRequestConfig,
): ServerResponse {
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const pathId = url.match(UUID_PATTERN)?.[0] ?? '';
  const getAssessor = () =>
    accounts.authenticate(String(headers.get('Authorization')).replace('Bearer ', ''));

  switch (`${method.toUpperCase()} ${url.replace(UUID_PATTERN, '{id}')}`) {
    case 'POST /auth/signup':
      return { status: 201, data: accounts.signUp(body) };
    case 'POST /auth/signin':
      return { status: 200, data: accounts.signIn(body) };
    case 'POST /auth/refresh':
      return { status: 200, data: accounts.refreshAccessToken(body.refreshToken) };
    case 'POST /auth/signout':
      accounts.signOut(body.refreshToken);
      return NO_CONTENT;
    case 'POST /auth/reset-request':
      accounts.sendCode(body.email);
      return NO_CONTENT;
    case 'POST /auth/reset-confirm':
      accounts.resetPassword(body);
      return NO_CONTENT;
    case 'POST /auth/verify-request':
      accounts.sendCode(getAssessor().email);
      return NO_CONTENT;
    case 'POST /auth/verify-confirm':
      accounts.redeemCode(getAssessor().email, body.code);
      return { status: 200, data: { assessor: getAssessor() } };
    case 'GET /auth/account':
      return { status: 200, data: { assessor: getAssessor() } };
    case 'DELETE /auth/account': {
      const { id, email } = getAssessor();
      accounts.deleteAccount(email, body.password);
      records.removeOwnedRecords(id);
      return NO_CONTENT;
    }
    case 'POST /sync/push':
      return { status: 200, data: records.pushChanges(getAssessor(), body) };
    case 'GET /sync':
      return { status: 200, data: records.pullChanges(getAssessor().id, params?.since ?? '') };
    case 'POST /shares':
      return { status: 201, data: records.createShare(getAssessor(), body) };
    case 'DELETE /shares/{id}':
      records.revokeShare(getAssessor(), pathId);
      return NO_CONTENT;
    case 'POST /reports/{id}/email':
      if (!getAssessor().emailVerified) throw new RefusalError(403, 'email_not_verified');
      return { status: 202, data: { mailId: storeReportMail(reportMails, pathId, body) } };
    default:
      throw new RefusalError(404, 'not_found');
  }
}

function storeReportMail(reportMails: ReportMail[], reportId: string, form: FormData): string {
  // `getAll` is the only reader that both Node's and React Native's FormData have.
  const recipient = String(form.getAll('recipient')[0]);
  const idempotencyKey = String(form.getAll('idempotencyKey')[0]);
  const earlierMail = reportMails.find((mail) => mail.idempotencyKey === idempotencyKey);
  if (earlierMail) return earlierMail.mailId;
  const mailId = randomUUID();
  reportMails.push({ mailId, reportId, recipient, idempotencyKey });
  return mailId;
}
