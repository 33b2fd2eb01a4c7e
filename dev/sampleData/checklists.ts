import type { ChecklistBody } from '../../src/models/objectTypes/checklist';
import type { SampleWriter } from './SampleWriter';

export async function addChecklists(writer: SampleWriter): Promise<void> {
  /** The first `doneCount` items are done. */
  function createBody(doneCount: number, texts: string[]): ChecklistBody {
    return {
      items: texts.map((text, order) => ({
        id: writer.transaction.createId(),
        text,
        done: order < doneCount,
        order,
      })),
    };
  }

  await writer.addObjects('Studio', 'checklist', [
    {
      title: 'Logo handoff',
      body: createBody(4, [
        'Outline all type',
        'Draw one-colour versions',
        'Check contrast on kraft paper',
        'Mock up the box and mug',
        'Test the clay stamp',
        'Write a line for each route',
        'Export the PDF',
      ]),
    },
  ]);
  await writer.addObjects('Japan trip', 'checklist', [
    {
      title: 'Packing list',
      isPinned: true,
      body: createBody(2, [
        'Passport',
        'Plug adapter',
        'Walking shoes',
        'Sketchbook',
        'Rain jacket',
      ]),
    },
  ]);
  await writer.addObjects('Piano practice', 'checklist', [
    {
      title: 'Daily warm-up',
      body: createBody(1, [
        'Scales in G and D',
        'Arpeggios',
        'Sight-read one page',
      ]),
    },
  ]);
}
