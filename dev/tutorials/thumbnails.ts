export const THUMBNAIL_SIZE = { width: 400, height: 250 };

const AMBER = '#f59e0b';
const BLUE = '#3b82f6';
const EMERALD = '#10b981';
const GREY = '#d9dce3';
const INDIGO = '#6366f1';
const ORANGE = '#f97316';
const VIOLET = '#8b5cf6';

function drawCard(x: number, y: number, width: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="10" fill="white" filter="drop-shadow(0 2px 3px #0002)"/>`;
}

/** `y` is the centre of the bar. */
function drawBar(x: number, y: number, width: number, color = GREY): string {
  return `<rect x="${x}" y="${
    y - 4.5
  }" width="${width}" height="9" rx="4.5" fill="${color}"/>`;
}

function drawDot(x: number, y: number, color: string, radius = 7): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawPath(data: string, color: string, width = 3): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function drawObject(x: number, y: number, color: string): string {
  return [
    drawCard(x, y, 92, 46),
    drawDot(x + 16, y + 15, color, 6),
    drawBar(x + 28, y + 15, 52),
    drawBar(x + 10, y + 32, 40),
  ].join('');
}

function drawUniverse(): string[] {
  return [
    drawCard(58, 44, 176, 162),
    drawBar(76, 70, 84, AMBER),
    ...[140, 122, 140, 130, 78].map((width, index) =>
      drawBar(76, 98 + index * 21, width),
    ),
    ...[EMERALD, BLUE, ORANGE].map((color, index) =>
      drawObject(250, 44 + index * 58, color),
    ),
  ];
}

function drawBoard(): string[] {
  const columns = [[0, 1, 2], [0], [0]].flatMap((rows, column) => [
    drawBar(50 + column * 104, 44, 54, EMERALD),
    ...rows.map(row => drawObject(50 + column * 104, 58 + row * 53, EMERALD)),
  ]);
  return [
    ...columns,
    `<g transform="rotate(7 236 150)">${drawObject(190, 130, EMERALD)}</g>`,
  ];
}

function drawLinks(): string[] {
  return [
    drawPath('M96 68L304 182M304 68L96 182', VIOLET),
    drawObject(154, 102, VIOLET),
    drawObject(42, 42, AMBER),
    drawObject(266, 42, BLUE),
    drawObject(42, 162, EMERALD),
    drawObject(266, 162, ORANGE),
  ];
}

function drawTable(): string[] {
  return [
    drawCard(50, 42, 300, 166),
    drawPath(
      'M50 78H350M50 110H350M50 142H350M50 174H350M170 42V208M256 42V208',
      '#eceef2',
      2,
    ),
    ...[72, 84, 60, 78, 52].flatMap((width, row) => {
      const y = 61 + row * 32.5;
      const color = row === 0 ? BLUE : GREY;
      return [
        drawBar(66, y, width, color),
        drawBar(186, y, 42, color),
        drawBar(272, y, 58, row === 0 ? BLUE : '#a8c8fb'),
      ];
    }),
  ];
}

function drawQuery(): string[] {
  return [
    drawCard(58, 42, 284, 52),
    `<text x="78" y="77" font-family="monospace" font-size="26" font-weight="700" fill="${INDIGO}">SELECT <tspan fill="#c96b06">task</tspan></text>`,
    drawCard(58, 104, 284, 104),
    ...[190, 140, 168].flatMap((width, row) => [
      drawDot(86, 127 + row * 29, EMERALD),
      drawBar(104, 127 + row * 29, width),
    ]),
  ];
}

function drawAutomation(): string[] {
  return [
    drawPath('M92 65V185', ORANGE),
    ...[120, 92, 110].flatMap((width, row) => {
      const y = 65 + row * 60;
      return [
        drawCard(62, y - 23, 276, 46),
        drawDot(92, y, ORANGE, 11),
        drawBar(116, y, width),
        drawBar(266, y, 54, '#fdc9a4'),
      ];
    }),
  ];
}

const THUMBNAILS: Record<string, [color: string, drawShapes: () => string[]]> =
  {
    'first-universe': [AMBER, drawUniverse],
    boards: [EMERALD, drawBoard],
    links: [VIOLET, drawLinks],
    tables: [BLUE, drawTable],
    queries: [INDIGO, drawQuery],
    automations: [ORANGE, drawAutomation],
  };

/** The background is translucent, so one image suits both themes. */
export function createThumbnailSvg(tutorialId: string): string {
  const [color, drawShapes] = THUMBNAILS[tutorialId];
  const { width, height } = THUMBNAIL_SIZE;
  return `<svg width="${width}" height="${height}" style="position: fixed; inset: 0; background: ${color}26">${drawShapes().join(
    '',
  )}</svg>`;
}
