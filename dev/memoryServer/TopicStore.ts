import type { ResponseBody } from '../../src/api/types';
import {
  MAX_TOPIC_COUNT,
  MAX_TOPIC_MESSAGE_COUNT,
} from '../../src/models/topics';
import { HttpError } from './HttpError';

const MAX_MESSAGE_BYTES = 64 * 1024;
const MAX_FETCH_BYTES = 16 * 1024 * 1024;

type Message = ResponseBody<'/topics/{name}/fetch'>['messages'][number];

export class TopicStore {
  private readonly messagesByName = new Map<string, Message[]>();

  constructor(private readonly isOverQuota: () => boolean) {}

  pushMessage(
    name: string,
    value: string,
  ): ResponseBody<'/topics/{name}/push'> {
    const messages = this.messagesByName.get(name) ?? [];
    if (Buffer.byteLength(value) > MAX_MESSAGE_BYTES) {
      throw new HttpError(413, 'content_too_large');
    }
    if (this.isOverQuota()) {
      throw new HttpError(413, 'quota_exceeded');
    }
    if (messages.length === 0 && this.messagesByName.size >= MAX_TOPIC_COUNT) {
      throw new HttpError(409, 'too_many_topics');
    }
    if (messages.length >= MAX_TOPIC_MESSAGE_COUNT) {
      throw new HttpError(409, 'topic_full');
    }
    messages.push({ value, createdAt: new Date().toISOString() });
    this.messagesByName.set(name, messages);
    return { messageCount: messages.length };
  }

  fetchMessages(
    name: string,
    limit?: number | null,
  ): ResponseBody<'/topics/{name}/fetch'> {
    const messages = this.listNewest(name, limit ?? Infinity);
    const byteCount = messages.reduce(
      (sum, { value }) => sum + Buffer.byteLength(value),
      0,
    );
    if (byteCount > MAX_FETCH_BYTES) {
      throw new HttpError(413, 'response_too_large');
    }
    return { messages };
  }

  shrinkTopic(
    name: string,
    retainCount: number,
  ): ResponseBody<'/topics/{name}/shrink'> {
    const messageCount = this.messagesByName.get(name)?.length ?? 0;
    const retained = this.listNewest(name, retainCount);
    if (retained.length === 0) {
      this.messagesByName.delete(name);
    } else {
      this.messagesByName.set(name, retained);
    }
    return { deletedCount: messageCount - retained.length };
  }

  private listNewest(name: string, count: number): Message[] {
    const messages = this.messagesByName.get(name) ?? [];
    return messages.slice(Math.max(0, messages.length - count));
  }
}
