import type { SampleWriter } from './SampleWriter';

export async function addNotes(writer: SampleWriter): Promise<void> {
  await writer.addObjects('Studio', 'markdown', [
    {
      title: 'Studio handbook',
      body: writer.createMarkdownBody(
        'How a project runs, from first call to final files.',
        '',
        '## Terms',
        '',
        '1. Half the fee is due before work starts.',
        '2. Two rounds of changes are included.',
        '3. Invoices are due in 30 days.',
      ),
    },
  ]);
  await writer.addObjects('Studio', 'note', [
    {
      title: 'Glaze tests',
      body: writer.createMarkdownBody('Four glaze tests from the last firing.'),
    },
    {
      title: 'Gift box ideas',
      body: writer.createMarkdownBody(
        'A plain kraft box with a stamped lid, and a paper band in each glaze colour.',
      ),
    },
    {
      title: 'Kiln kickoff notes',
      body: writer.createMarkdownBody(
        'They want a mark that feels **made by hand** and still reads when stamped in *wet clay*.',
        '',
        '## What we agreed',
        '',
        '- Three logo routes by Friday',
        '- Lead colour is terracotta `#B9603F`',
        '- Final files follow [[Logo handoff]]',
        '',
        '> “Quiet, warm and a little uneven, like the pots themselves.”',
        '',
        '## Next steps',
        '',
        '- Test the stamp at 12 mm',
        '- Ask the printer about **recycled board**',
      ),
    },
  ]);
  await writer.addObjects('Japan trip', 'text', [
    {
      title: 'Address for the taxi',
      body: { text: '京都市東山区清水五条\nKiyomizu-Gojō, Higashiyama, Kyoto' },
    },
  ]);
  await writer.addObjects('Japan trip', 'note', [
    {
      title: 'Bento box shops',
      body: writer.createMarkdownBody(
        'Look for bent cedar ones near Nishiki Market.',
      ),
    },
    {
      title: 'Kyoto pottery studios',
      body: writer.createMarkdownBody(
        'Ten minutes from [[Ryokan in Kyoto]] is a family workshop known for its ash glaze. Closed on Wednesdays.',
      ),
    },
  ]);
  await writer.addObjects('Piano practice', 'note', [
    {
      title: 'Lesson notes',
      body: writer.createMarkdownBody(
        'Keep the left hand light, and count the rests aloud.',
        '',
        '- Start with the [[Daily warm-up]]',
        '- Bars 9 to 16, hands separately',
      ),
    },
  ]);
}
