import { CAPTION_BAND_HEIGHT, VIEWPORT } from './format';
import { getTotalDuration, type Frame } from './frames';

// Colours are &HAABBGGRR, where AA is transparency.
const HEADER = `[Script Info]
ScriptType: v4.00+
PlayResX: ${VIEWPORT.width}
PlayResY: ${VIEWPORT.height + CAPTION_BAND_HEIGHT}
ScaledBorderAndShadow: yes

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, OutlineColour, ScaleX, ScaleY, BorderStyle, Outline, Alignment, MarginL, MarginR
Style: Caption,Inter SemiBold,25,&H00FFFFFF,&H00000000,100,100,1,0,5,18,18
Style: Touch,Inter SemiBold,25,&H90271811,&H10FFFFFF,100,100,1,2.5,5,0,0

[Events]
Format: Start, End, Style, Text`;

/** A circle of 44 pixels, as four Bézier curves. */
const CIRCLE =
  'm 22 0 b 34 0 44 10 44 22 b 44 34 34 44 22 44 b 10 44 0 34 0 22 b 0 10 10 0 22 0';
const PRESS_ANIMATION =
  '\\fad(120,0)\\fscx180\\fscy180\\t(0,280,0.6,\\fscx100\\fscy100)';

/** "0:00:01.52" */
function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(12, 22);
}

function listEvents(
  { caption, durationMs, touch }: Frame,
  startMs: number,
): string[] {
  const prefix = `Dialogue: ${formatTime(startMs)},${formatTime(
    startMs + durationMs,
  )}`;
  const captionPosition = [VIEWPORT.width / 2, CAPTION_BAND_HEIGHT / 2];
  const events = [`${prefix},Caption,{\\pos(${captionPosition})}${caption}`];
  if (touch) {
    const position = [touch.x, touch.y + CAPTION_BAND_HEIGHT];
    const animation = touch.kind === 'press' ? PRESS_ANIMATION : '';
    events.push(
      `${prefix},Touch,{\\pos(${position})${animation}\\p1}${CIRCLE}`,
    );
  }
  return events;
}

/** The captions and touch marks, in the Advanced SubStation Alpha subtitle format. */
export function createOverlay(frames: readonly Frame[]): string {
  const events = frames.flatMap((frame, index) =>
    listEvents(frame, getTotalDuration(frames.slice(0, index))),
  );
  return [HEADER, ...events].join('\n');
}
