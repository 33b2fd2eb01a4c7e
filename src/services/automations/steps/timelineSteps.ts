import type { ParameterDescriptor } from '../../../models/automations/ParameterDescriptor';
import { createObjectItem } from '../../../models/automations/values';
import type { TimelineBody } from '../../../models/objectTypes/timeline';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import {
  addTimelineObjects,
  listTimelineObjectIds,
  removeTimelineObjects,
} from '../../timelines/timelineEntries';
import { readBodies, updateBodies } from '../liveObjects';
import type { StepDefinition } from '../StepDefinition';
import { defineRemovalStep } from './defineRemovalStep';
import { describeTypes, OBJECTS_INPUT, OBJECTS_OUTPUT } from './descriptors';

const TIMELINE: ParameterDescriptor = {
  key: 'timeline',
  kind: 'objects',
  typeIds: ['timeline'],
};

const addToTimeline: StepDefinition = {
  kind: 'addToTimeline',
  category: 'time',
  ...describeTypes('timeline'),
  parameters: [
    OBJECTS_INPUT,
    { ...TIMELINE, prefix: 'to' },
    { key: 'date', kind: 'date', prefix: 'on', placeholder: 'now' },
  ],
  ...OBJECTS_OUTPUT,
  async runStep(context) {
    const { args, currentTime } = context;
    const timelineIds = args.listObjectIds('timeline');
    const objectIds = args
      .listObjectIds('objects')
      .filter(id => !timelineIds.includes(id));
    const date = args.hasParameter('date')
      ? args.getDate('date')
      : new Date(currentTime).toISOString();
    const addedTo = await updateBodies<TimelineBody>(
      context,
      'timeline',
      (body, transaction) =>
        addTimelineObjects(body, objectIds, date, () => transaction.createId()),
    );
    return { value: args.listObjects('objects'), addedTo };
  },
};

const getTimelineObjects: StepDefinition = {
  kind: 'getTimelineObjects',
  category: 'time',
  ...describeTypes('timeline'),
  parameters: [{ ...TIMELINE, isInput: true }],
  output: 'object',
  async runStep(context) {
    const bodies = await readBodies<TimelineBody>(context, 'timeline');
    const ids = [...new Set(bodies.flatMap(listTimelineObjectIds))];
    const headersById = await context.runRead(sql =>
      new ObjectRepository(sql).readLiveHeadersById(ids),
    );
    return {
      value: ids.flatMap(id => headersById.get(id) ?? []).map(createObjectItem),
    };
  },
};

export const TIMELINE_STEPS = [
  addToTimeline,
  getTimelineObjects,
  defineRemovalStep(
    'removeFromTimeline',
    'time',
    'timeline',
    removeTimelineObjects,
  ),
];
