import { PNG_BYTES } from './sampleImage';

export const [HOME, GLAZES, POTS, BOWL, MUG, OTHER_MUG] = [...'abcdef'].map(
  digit => digit.repeat(32),
);

/** The files of a "Markdown & CSV" export: a page, its subpage and a database of three rows. */
export const NOTION_FILES = {
  [`Studio ${HOME}.md`]: `# Studio\n\n[Glazes: tests](Studio/Glazes%20tests%20${GLAZES}.md)\n\n[Pots](Studio/Pots%20${POTS}.csv)\n`,
  [`Studio/Glazes tests ${GLAZES}.md`]: `# Glazes: tests\n\nBest on the [bowl](https://www.notion.so/Bowl-${BOWL}?pvs=21).\n\n![](Glazes%20tests/test%20tile.png)`,
  'Studio/Glazes tests/test tile.png': PNG_BYTES,
  [`Studio/Pots ${POTS}.csv`]: '\uFEFFName,Price\nBowl,€24.50\n',
  [`Studio/Pots ${POTS}_all.csv`]: [
    '\uFEFFName,Price,Fired,Sold,Goes with,Photo',
    `Bowl,€24.50,"March 4, 2027",Yes,"Mug (Pots/Mug%20${MUG}.md), Mug (Pots/Mug%20${OTHER_MUG}.md)",Studio/Pots/Bowl/side%20view.png`,
    `Mug,€12.00,"March 5, 2027 9:30 PM (GMT+1)",No,Bowl (https://www.notion.so/Bowl-${BOWL}?pvs=21),`,
    'Mug,€14.00,,No,,',
  ].join('\n'),
  [`Studio/Pots/Bowl ${BOWL}.md`]: `# Bowl\n\nPrice: €24.50\nFired: March 4, 2027\nSold: Yes\nGoes with: Mug (Mug%20${MUG}.md), Mug (Mug%20${OTHER_MUG}.md)\nPhoto: Bowl/side%20view.png\n\nSee [tests](../Glazes%20tests%20${GLAZES}.md).\n\n![](Bowl/side%20view.png)`,
  'Studio/Pots/Bowl/side view.png': PNG_BYTES,
  [`Studio/Pots/Mug ${OTHER_MUG}.md`]:
    '# Mug\n\nPrice: €14.00\nSold: No\n\nHandle: pulled',
  [`Studio/Pots/Mug ${MUG}.md`]:
    '# Mug\n\nPrice: €12.00\nSold: No\n\nThe small one.',
};
