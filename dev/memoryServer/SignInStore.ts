import { randomInt, randomUUID } from 'node:crypto';
import type { RequestBody } from '../../src/api/types';
import { SIGN_IN_CODE_LENGTH } from '../../src/models/account';
import { HttpError } from './HttpError';

const MAX_WRONG_ATTEMPT_COUNT = 5;

export interface SignInMail {
  recipient: string;
  code: string;
  linkToken: string;
  link: string;
}

/** Unlike the real server, it has no rate limits, and its codes do not expire with time. */
export class SignInStore {
  private readonly mails: SignInMail[] = [];
  private readonly requests = new Map<
    string,
    { mail: SignInMail; wrongAttemptCount: number }
  >();

  constructor(private readonly onMail?: (mail: SignInMail) => void) {}

  /** Returns the `requestId`. */
  createRequest(recipient: string): string {
    const requestId = randomUUID();
    const linkToken = randomUUID();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    const mail = {
      recipient,
      code,
      linkToken,
      link: `asterism://sign-in?token=${linkToken}`,
    };
    this.mails.push(mail);
    this.requests.set(requestId, { mail, wrongAttemptCount: 0 });
    this.onMail?.(mail);
    return requestId;
  }

  /** Returns the verified address. */
  verifyRequest({
    requestId,
    code,
    linkToken,
  }: RequestBody<'/auth/verify'>): string {
    const request = this.requests.get(requestId);
    if (!request || request.wrongAttemptCount === MAX_WRONG_ATTEMPT_COUNT) {
      throw new HttpError(401, 'request_expired');
    }
    if (code !== request.mail.code && linkToken !== request.mail.linkToken) {
      request.wrongAttemptCount += 1;
      throw new HttpError(401, 'invalid_code');
    }
    this.requests.delete(requestId);
    return request.mail.recipient;
  }

  getLatestMail(email?: string | null): SignInMail {
    const mail = this.mails.findLast(
      ({ recipient }) => !email || recipient === email.toLowerCase(),
    );
    if (mail === undefined) {
      throw new HttpError(404, 'not_found');
    }
    return mail;
  }
}
