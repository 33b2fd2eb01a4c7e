import type { Frame } from '../../src/models/geometry';
import type { LayoutItem } from '../../src/models/objectTypes/layout';
import type { SampleWriter } from './SampleWriter';

const FRAMES_BY_TITLE: Record<string, Frame> = {
  'Stoneware set': { x: 0, y: 0, w: 192, h: 200 },
  'Kiln kickoff notes': { x: 204, y: 0, w: 152, h: 200 },
  'Mark sketches': { x: 0, y: 212, w: 168, h: 204 },
  'Glaze samples': { x: 180, y: 212, w: 176, h: 108 },
  'Logo handoff': { x: 180, y: 332, w: 176, h: 132 },
  'Send logo concepts': { x: 180, y: 476, w: 176, h: 68 },
};

export async function addLayouts(writer: SampleWriter): Promise<void> {
  const items = Object.entries(FRAMES_BY_TITLE).map(
    ([title, frame]): LayoutItem => ({
      id: writer.transaction.createId(),
      kind: 'object',
      objId: writer.getObjectId(title),
      ...frame,
    }),
  );
  items.push({
    id: writer.transaction.createId(),
    kind: 'text',
    text: 'The arch works best. Try it as a clay stamp.',
    style: 'sticky',
    x: 0,
    y: 428,
    w: 168,
    h: 60,
  });
  await writer.addObjects('Studio', 'layout', [
    { title: 'Kiln moodboard', body: { items } },
  ]);
}
