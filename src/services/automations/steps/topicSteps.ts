import { i18n } from '../../../i18n';
import { createTextValue } from '../../../models/automations/values';
import { MAX_TOPIC_MESSAGE_COUNT } from '../../../models/topics';
import type { StepDefinition } from '../StepDefinition';
import { TEXT_INPUT } from './descriptors';

const fetchFromTopic: StepDefinition = {
  kind: 'fetchFromTopic',
  category: 'topics',
  icon: 'cloud-download-outline',
  objectTypeIds: [],
  parameters: [
    { key: 'topic', kind: 'text' },
    {
      key: 'fetchCount',
      kind: 'number',
      min: 1,
      max: MAX_TOPIC_MESSAGE_COUNT,
      prefix: 'newest',
      placeholder: 'all',
    },
  ],
  output: 'text',
  async runStep({ args, signal, topicService }) {
    const messages = await topicService.fetchMessages(
      args.getText('topic'),
      args.hasParameter('fetchCount') ? args.getNumber('fetchCount') : null,
      signal,
    );
    return {
      value: messages.flatMap(createTextValue),
      summary: i18n.t('topics.fetchedCount', { count: messages.length }),
    };
  },
};

const pushToTopic: StepDefinition = {
  kind: 'pushToTopic',
  category: 'topics',
  icon: 'cloud-upload-outline',
  objectTypeIds: [],
  parameters: [TEXT_INPUT, { key: 'topic', kind: 'text', prefix: 'to' }],
  output: 'text',
  async runStep({ args, signal, topicService }) {
    // A list is one message, because several requests would not be atomic.
    const text = args.getText('text');
    if (text === '') {
      return { value: [], summary: i18n.t('topics.nothingToPush') };
    }
    const count = await topicService.pushMessage(
      args.getText('topic'),
      text,
      signal,
    );
    return {
      value: createTextValue(text),
      summary: i18n.t('topics.storedCount', { count }),
    };
  },
};

const shrinkTopic: StepDefinition = {
  kind: 'shrinkTopic',
  category: 'topics',
  icon: 'arrow-collapse-vertical',
  objectTypeIds: [],
  parameters: [
    { key: 'topic', kind: 'text' },
    {
      key: 'retainCount',
      kind: 'number',
      min: 0,
      max: MAX_TOPIC_MESSAGE_COUNT,
      prefix: 'to',
      defaultValue: 100,
    },
  ],
  output: 'previous',
  async runStep({ args, previousValue, signal, topicService }) {
    const count = await topicService.shrinkTopic(
      args.getText('topic'),
      args.getNumber('retainCount'),
      signal,
    );
    return {
      value: previousValue,
      summary: i18n.t('topics.removedCount', { count }),
    };
  },
};

export const TOPIC_STEPS = [fetchFromTopic, pushToTopic, shrinkTopic];
