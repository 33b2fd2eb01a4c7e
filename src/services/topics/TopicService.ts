import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import type { RequestBody, ResponseBody, TopicPath } from '../../api/types';
import { UserFacingError } from '../../models/errors';
import {
  findTopicNameViolation,
  MAX_TOPIC_COUNT,
  MAX_TOPIC_MESSAGE_COUNT,
  MAX_TOPIC_NAME_LENGTH,
} from '../../models/topics';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import type { AccountService } from '../account/AccountService';

/** Names that look the same address the same topic. */
function parseTopicName(text: string): string {
  const name = text.trim().normalize('NFC');
  const violation = findTopicNameViolation(name);
  if (violation !== null) {
    throw new UserFacingError(
      `Invalid topic name: violation=${violation}`,
      `topics.errors.${violation}`,
      { limit: MAX_TOPIC_NAME_LENGTH },
    );
  }
  return name;
}

function convertApiError(error: ApiError): UserFacingError {
  const { kind, code, message } = error;
  if (kind === 'unauthorized') {
    return new UserFacingError(message, 'topics.errors.signedOut');
  }
  if (kind === 'offline') {
    return new UserFacingError(message, 'topics.errors.offline');
  }
  switch (code) {
    case 'content_too_large':
      return new UserFacingError(message, 'topics.errors.messageTooLarge');
    case 'quota_exceeded':
      return new UserFacingError(message, 'topics.errors.quotaExceeded');
    case 'response_too_large':
      return new UserFacingError(message, 'topics.errors.fetchTooLarge');
    case 'too_many_topics':
      return new UserFacingError(message, 'topics.errors.tooManyTopics', {
        limit: MAX_TOPIC_COUNT,
      });
    case 'topic_full':
      return new UserFacingError(message, 'topics.errors.topicFull', {
        limit: MAX_TOPIC_MESSAGE_COUNT,
      });
    default:
      return error;
  }
}

/** The account's named message lists on the server. Signed out or offline, it makes no request. */
export class TopicService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly accountService: AccountService,
    private readonly networkStatus: NetworkStatus,
  ) {}

  /** Resolves to the topic's message count. */
  async pushMessage(
    name: string,
    value: string,
    signal?: AbortSignal,
  ): Promise<number> {
    const { messageCount } = await this.sendRequest(
      '/topics/{name}/push',
      name,
      { value },
      signal,
    );
    return messageCount;
  }

  /** Resolves to the newest `limit` messages, or all for null, oldest first. */
  async fetchMessages(
    name: string,
    limit: number | null,
    signal?: AbortSignal,
  ): Promise<string[]> {
    const { messages } = await this.sendRequest(
      '/topics/{name}/fetch',
      name,
      { limit },
      signal,
    );
    return messages.map(({ value }) => value);
  }

  /** Resolves to the number of deleted messages. */
  async shrinkTopic(
    name: string,
    retainCount: number,
    signal?: AbortSignal,
  ): Promise<number> {
    const { deletedCount } = await this.sendRequest(
      '/topics/{name}/shrink',
      name,
      { retainCount },
      signal,
    );
    return deletedCount;
  }

  private async sendRequest<Path extends TopicPath>(
    path: Path,
    name: string,
    body: RequestBody<Path>,
    signal?: AbortSignal,
  ): Promise<ResponseBody<Path>> {
    const pathParameters = { name: parseTopicName(name) };
    const session = this.accountService.getSession();
    try {
      if (session === null) {
        throw new ApiError('unauthorized');
      }
      if (!this.networkStatus.isOnline()) {
        throw new ApiError('offline');
      }
      return await this.apiClient.postJson(path, body, {
        pathParameters,
        session,
        signal,
      });
    } catch (error) {
      throw error instanceof ApiError ? convertApiError(error) : error;
    }
  }
}
