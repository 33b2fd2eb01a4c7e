import { buildHierarchyBody } from '../../src/models/outline';
import type { SampleWriter } from './SampleWriter';

type SampleNode = [parentTitle: string | null, kind: string, title: string];

const REBRAND_NODES: SampleNode[] = [
  [null, 'child', 'Kiln Ceramics'],
  ['Kiln Ceramics', 'child', 'Kiln kickoff notes'],
  ['Kiln kickoff notes', 'child', 'Gift box ideas'],
  ['Kiln kickoff notes', 'reference', 'Glaze tests'],
  ['Kiln Ceramics', 'child', 'Send logo concepts'],
  ['Send logo concepts', 'child', 'Logo handoff'],
  ['Send logo concepts', 'depends-on', 'Collect references'],
  ['Kiln Ceramics', 'child', 'Order box proofs'],
  ['Order box proofs', 'peer', 'Kiln colour palette'],
  ['Kiln Ceramics', 'reference', 'Kiln hours'],
  ['Kiln hours', 'billed in', 'Invoice 27-1'],
];

export async function addHierarchies(writer: SampleWriter): Promise<void> {
  const body = buildHierarchyBody(
    REBRAND_NODES.map(([parentTitle, kind, title]) => ({
      id: writer.getObjectId(title),
      parentId: parentTitle && writer.getObjectId(parentTitle),
      kind,
      isCollapsed: title === 'Kiln hours',
    })),
  );
  await writer.addObjects('Studio', 'hierarchy', [
    { title: 'Kiln rebrand', body },
  ]);
}
