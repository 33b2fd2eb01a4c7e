import { getExportLayout } from '../../../src/components/viewport/exportLayout';
import {
  findHandleAt,
  moveFrame,
  resizeFrame,
} from '../../../src/components/viewport/frameEditing';
import {
  followPointers,
  IDLE_TOUCH_STATE,
  trackTouchDown,
  trackTouchMove,
  type TouchState,
} from '../../../src/components/viewport/touchTracking';
import {
  fitBounds,
  IDENTITY_TRANSFORM,
  panToFrame,
} from '../../../src/components/viewport/transform';
import { findFrameAt, getBounds } from '../../../src/models/geometry';

const frame = { x: 0, y: 0, w: 96, h: 48 };
const viewportSize = { w: 400, h: 600 };

function createPointers(...xValues: number[]) {
  return xValues.map((x, id) => ({ id, x, y: 100 }));
}

describe('navigation', () => {
  test.each([
    ['one finger pans', [100], [130], { x: 30, y: 0, scale: 1 }],
    ['two fingers pan', [100, 200], [130, 230], { x: 30, y: 0, scale: 1 }],
    [
      'a pinch zooms around its centre',
      [100, 200],
      [50, 250],
      { x: -150, y: -100, scale: 2 },
    ],
    [
      'a pinch stops at the minimum scale',
      [100, 200],
      [149, 151],
      { x: 75, y: 50, scale: 0.5 },
    ],
  ])('%s', (_name, previousXValues, xValues, expectedTransform) => {
    const transform = followPointers(
      IDENTITY_TRANSFORM,
      createPointers(...previousXValues),
      createPointers(...xValues),
      { min: 0.5, max: 4 },
    );

    expect(transform).toEqual(expectedTransform);
  });

  test('fitting shrinks large content', () => {
    expect(fitBounds({ x: 0, y: 0, w: 720, h: 200 }, viewportSize, 20)).toEqual(
      { x: 20, y: 250, scale: 0.5 },
    );
  });

  test('fitting stops at the minimum scale', () => {
    expect(
      fitBounds({ x: 0, y: 0, w: 720, h: 200 }, viewportSize, 20, 0.75),
    ).toEqual({ x: -70, y: 225, scale: 0.75 });
  });

  test('fitting centres small content at full size', () => {
    expect(fitBounds(frame, viewportSize, 20)).toEqual({
      x: 152,
      y: 276,
      scale: 1,
    });
  });

  test('revealing a frame pans only along the axis on which it is hidden', () => {
    expect(
      panToFrame(
        IDENTITY_TRANSFORM,
        { ...frame, x: 100, y: 1000 },
        viewportSize,
        20,
      ),
    ).toEqual({ x: 0, y: -468, scale: 1 });
  });
});

describe('tools', () => {
  const pendingState: TouchState = {
    phase: 'pending',
    pointers: createPointers(100),
  };

  function createTool(acceptsDrag = true) {
    return {
      onStart: jest.fn(() => acceptsDrag),
      onMove: jest.fn(),
      onEnd: jest.fn(),
    };
  }

  test.each([
    ['a small movement is still a tap', 103, true, 'pending'],
    ['a larger movement starts the tool', 110, true, 'tool'],
    ['a drag that the tool declines pans', 110, false, 'navigating'],
  ])('%s', (_name, x, acceptsDrag, expectedPhase) => {
    const state = trackTouchMove(
      pendingState,
      createPointers(x),
      IDENTITY_TRANSFORM,
      createTool(acceptsDrag),
    );

    expect(state.phase).toBe(expectedPhase);
  });

  test('a tool receives the point of contact in canvas coordinates', () => {
    const tool = createTool();

    trackTouchMove(
      pendingState,
      createPointers(140),
      { x: 20, y: 0, scale: 2 },
      tool,
    );

    expect(tool.onStart).toHaveBeenCalledWith({ x: 40, y: 50 });
  });

  test('a pen starts on contact', () => {
    const tool = { ...createTool(), startsOnTouch: true };

    const state = trackTouchDown(
      IDLE_TOUCH_STATE,
      createPointers(100),
      IDENTITY_TRANSFORM,
      tool,
    );

    expect(state.phase).toBe('tool');
  });

  test('a second finger cancels the tool', () => {
    const tool = createTool();

    trackTouchDown(
      { ...pendingState, phase: 'tool' },
      createPointers(100, 200),
      IDENTITY_TRANSFORM,
      tool,
    );

    expect(tool.onEnd).toHaveBeenCalledWith(true);
  });
});

describe('frames', () => {
  const topLeft = { isLeft: true, isTop: true };
  const bottomRight = { isLeft: false, isTop: false };

  test('a move snaps to the grid', () => {
    expect(moveFrame(frame, { x: 21, y: -3 }, 8)).toEqual({
      x: 24,
      y: 0,
      w: 96,
      h: 48,
    });
  });

  test.each([
    [bottomRight, { x: 30, y: 18 }, { x: 0, y: 0, w: 128, h: 64 }],
    [topLeft, { x: -16, y: -8 }, { x: -16, y: -8, w: 112, h: 56 }],
    [topLeft, { x: 500, y: 500 }, { x: 64, y: 16, w: 32, h: 32 }],
  ])(
    'resizing the corner %j by %j gives %j',
    (corner, translation, expectedFrame) => {
      expect(
        resizeFrame(frame, corner, translation, 8, { w: 32, h: 32 }),
      ).toEqual(expectedFrame);
    },
  );

  test.each([
    [{ x: 115, y: 60 }, 1, bottomRight],
    [{ x: 115, y: 60 }, 4, null],
    [{ x: 40, y: 20 }, 0.25, null],
  ])('the handle at %j and scale %d is %j', (point, scale, expectedCorner) => {
    expect(findHandleAt(frame, point, scale)).toEqual(expectedCorner);
  });

  test('a hit test returns the topmost frame', () => {
    const frames = ['lower', 'upper'].map(id => ({ id, ...frame }));

    expect(findFrameAt(frames, { x: 10, y: 10 })?.id).toBe('upper');
  });

  test('the bounds contain every frame', () => {
    expect(getBounds([frame, { ...frame, x: -100, y: 200 }])).toEqual({
      x: -100,
      y: 0,
      w: 196,
      h: 248,
    });
  });
});

test.each([
  [
    { w: 136, h: 36 },
    { w: 600, h: 300 },
  ],
  [
    { w: 19_936, h: 9936 },
    { w: 4096, h: 2048 },
  ],
  [
    { w: 10_000_000, h: 36 },
    { w: 4096, h: 1 },
  ],
])('content of %j exports at %j pixels', (size, expectedPixelSize) => {
  expect(getExportLayout({ x: 0, y: 0, ...size }).pixelSize).toEqual(
    expectedPixelSize,
  );
});
