import { createLink } from '../../src/services/links/linkWrites';
import type { SampleWriter } from './SampleWriter';

const LINKS = [
  ['Send logo concepts', 'child', 'Logo handoff'],
  ['Send logo concepts', 'depends-on', 'Collect references'],
  ['Send logo concepts', 'reference', 'Kyoto pottery studios'],
  ['Order box proofs', 'depends-on', 'Send logo concepts'],
  ['Order box proofs', 'reference', 'Gift box ideas'],
  ['Order box proofs', 'reference', 'Kiln Ceramics'],
  ['Kiln colour palette', 'reference', 'Kiln Ceramics'],
  ['Kiln colour palette', 'peer', 'Glaze tests'],
  ['Chase Fernway', 'reference', 'Fernway Books'],
  ['Chase Fernway', 'reference', 'Invoice 27-2'],
  ['Spring book covers', 'reference', 'Fernway Books'],
  ['Lowtide menu layout', 'reference', 'Lowtide Café'],
  ['Buy rail pass', 'depends-on', 'Renew passport'],
];

export async function addLinks(writer: SampleWriter): Promise<void> {
  for (const [fromTitle, kind, toTitle] of LINKS) {
    await createLink(
      writer.transaction,
      writer.getObjectId(fromTitle),
      writer.getObjectId(toTitle),
      kind,
    );
  }
}
