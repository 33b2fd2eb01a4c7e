import type { ParseKeys } from 'i18next';
import { z } from 'zod';
import type { ApiClient } from '../../api/ApiClient';
import { isApiError } from '../../api/ApiError';
import type { SignInResult } from '../../api/types';
import { SIGN_IN_CODE_LENGTH } from '../../models/account';
import { UserFacingError } from '../../models/errors';
import type { Clock } from '../../platform/Clock';
import type { SecureStorage } from '../../platform/SecureStorage';
import { SecureItem } from './SecureItem';

const CODE_LIFETIME_MS = 10 * 60_000;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const MESSAGE_KEYS_BY_CODE: Partial<Record<string, ParseKeys>> = {
  request_expired: 'api.signIn.expiredRequest',
  link_required: 'api.signIn.linkRequired',
};

const signInRequestSchema = z.object({
  requestId: z.string(),
  email: z.string(),
  requestedAt: z.number(),
});

type SignInRequest = z.infer<typeof signInRequestSchema>;

export interface SignInFlowDependencies {
  apiClient: ApiClient;
  clock: Clock;
  secureStorage: SecureStorage;
}

function createSignInError(messageKey: ParseKeys): UserFacingError {
  return new UserFacingError(
    `Sign-in input was refused: messageKey=${messageKey}`,
    messageKey,
  );
}

/** Gives a refusal of the user's input the message of its code, or else of `messageKey`. */
function convertRejection(error: unknown, messageKey: ParseKeys): unknown {
  return isApiError(error, 'unauthorized', 'invalidRequest')
    ? createSignInError(MESSAGE_KEYS_BY_CODE[error.code ?? ''] ?? messageKey)
    : error;
}

/** The request is stored, because the app may be stopped while the user reads the e-mail. */
export class SignInFlow {
  private readonly storedRequest: SecureItem<SignInRequest>;
  private request: SignInRequest | null = null;

  constructor(private readonly dependencies: SignInFlowDependencies) {
    this.storedRequest = new SecureItem(
      dependencies.secureStorage,
      'signInRequest',
      signInRequestSchema,
    );
  }

  getPendingEmail(): string | null {
    return this.request?.email ?? null;
  }

  async loadRequest(): Promise<void> {
    const request = await this.storedRequest.readValue();
    const earliestTime = this.dependencies.clock.getTime() - CODE_LIFETIME_MS;
    this.request =
      request && request.requestedAt > earliestTime ? request : null;
  }

  async requestCode(input: string): Promise<void> {
    const { apiClient, clock } = this.dependencies;
    const email = input.trim();
    if (!EMAIL_PATTERN.test(email)) {
      throw createSignInError('api.signIn.invalidEmail');
    }
    const { requestId } = await apiClient
      .postJson('/auth/request', { email })
      .catch(error => {
        throw convertRejection(error, 'api.signIn.invalidEmail');
      });
    const request = { requestId, email, requestedAt: clock.getTime() };
    await this.storedRequest.writeValue(request);
    this.request = request;
  }

  async verifyCode(input: string): Promise<SignInResult> {
    const code = input.replace(/[\s-]/g, '');
    if (!CODE_PATTERN.test(code)) {
      throw createSignInError('api.signIn.invalidCode');
    }
    return this.verifyRequest({ code }, 'api.signIn.wrongCode');
  }

  verifyLink(linkToken: string): Promise<SignInResult> {
    return this.verifyRequest({ linkToken }, 'api.signIn.expiredLink');
  }

  async deleteRequest(): Promise<void> {
    this.request = null;
    await this.storedRequest.writeValue(null);
  }

  private async verifyRequest(
    secret: { code: string } | { linkToken: string },
    rejectionKey: ParseKeys,
  ): Promise<SignInResult> {
    if (this.request === null) {
      throw createSignInError('api.signIn.noRequest');
    }
    const { requestId } = this.request;
    return this.dependencies.apiClient
      .postJson('/auth/verify', { requestId, ...secret })
      .catch(error => {
        throw convertRejection(error, rejectionKey);
      });
  }
}
