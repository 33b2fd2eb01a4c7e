import * as Sentry from '@sentry/react-native';
import { render } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { buildSteps } from '../../dev/buildSteps';
import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { SentryCrashReporter } from '../../src/platform/native/SentryCrashReporter';
import { chooseObjects, PREVIOUS } from '../support/createAutomationContext';
import { createTestDevice } from '../support/createSyncContext';

const MARKER = 'private-marker';

const mockSendEnvelope = jest.fn(async _envelope => ({}));

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn(options => sdk.init({ ...options, transport })),
  };
});

beforeEach(() => {
  jest.clearAllMocks();
});

beforeAll(() => {
  // In a debug build the SDK asks Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
  // The SDK wraps both functions once per process.
  console.error = () => {};
  ErrorUtils.setGlobalHandler(() => {});
});

afterEach(() => Sentry.close());

async function createDevice() {
  const device = await createTestDevice(new MemoryServer());
  device.platform.crashReporter = new SentryCrashReporter(
    'https://key@127.0.0.1/1',
  );
  await device.restartApp();
  return device;
}

async function createSignedInDevice() {
  const device = await createDevice();
  await device.signIn();
  return device;
}

async function getSentEvents() {
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.flatMap(([[_header, items]]) =>
    items.map(([_itemHeader, event]) => event),
  );
}

/** Pushes an object's title to a topic. The push fails with a message that quotes its arguments. */
async function failStepOnMarkedObject(device) {
  const universe = await device.createUniverse(MARKER);
  const object = await device.objectService.createObject({
    universeId: universe.id,
    typeId: 'text',
    title: MARKER,
    body: { text: MARKER },
  });
  device.httpAdapter.mockImplementation(async ({ url, data }) => {
    throw new TypeError(`Request failed: url=${url}, data=${data}`);
  });
  const automation = await device.automationService.createAutomation({
    universeId: universe.id,
    name: MARKER,
    trigger: { kind: 'manual' },
    steps: buildSteps([
      ['getField', { objects: chooseObjects(object), field: 'title' }],
      ['pushToTopic', { topic: MARKER, text: PREVIOUS }],
    ]),
  });
  await device.automationService.runAutomation(automation.id);
}

test('reports the kind of a failed step', async () => {
  await failStepOnMarkedObject(await createSignedInDevice());

  expect(await getSentEvents()).toContainEqual(
    expect.objectContaining({
      tags: expect.objectContaining({ stepKind: 'pushToTopic' }),
    }),
  );
});

test('the report of a failed step holds no title, body or topic name', async () => {
  await failStepOnMarkedObject(await createSignedInDevice());

  expect(await getSentEvents()).not.toEqual([]);
  expect(JSON.stringify(mockSendEnvelope.mock.calls)).not.toContain(MARKER);
});

function BrokenScreen({ error }) {
  throw error;
}

describe.each([
  ['an unhandled error', error => ErrorUtils.getGlobalHandler()(error, true)],
  ['a logged error', error => console.error(error)],
  [
    'an error that a boundary catches',
    error =>
      render(
        <ErrorBoundary fallback={null}>
          <BrokenScreen error={error} />
        </ErrorBoundary>,
      ),
  ],
])('%s', (_name, raiseError) => {
  beforeEach(async () => {
    await createSignedInDevice();
    await raiseError(new RangeError(MARKER, { cause: new Error(MARKER) }));
  });

  test('is reported with its type', async () => {
    const [event] = await getSentEvents();

    expect(event.exception.values.map(({ type }) => type)).toContain(
      'RangeError',
    );
  });

  test('is reported without its message or that of its cause', async () => {
    expect(JSON.stringify(await getSentEvents())).not.toContain(MARKER);
  });
});

test.each([MARKER, { [MARKER]: MARKER }])(
  'omits the content of the thrown value %j',
  async value => {
    await createSignedInDevice();

    await ErrorUtils.getGlobalHandler()(value, false);

    expect(await getSentEvents()).toHaveLength(1);
    expect(JSON.stringify(mockSendEnvelope.mock.calls)).not.toContain(MARKER);
  },
);

test("keeps the bundle's frames, and drops a message line that resembles a frame", async () => {
  await createSignedInDevice();
  const error = new Error(`Invalid text:\n at home (/notes/${MARKER}.md:1:1)`);
  error.stack = `${error}\n    at saveNote (address at index.android.bundle:1:420)`;

  console.error(error);

  const [event] = await getSentEvents();
  expect(event.exception.values[0].stacktrace.frames).toMatchObject([
    { filename: 'app:///index.android.bundle', function: 'saveNote' },
  ]);
});

test('does not start the SDK when sign-in is skipped', async () => {
  const device = await createDevice();

  await device.accountService.skipSignIn();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends nothing after signing out', async () => {
  const device = await createSignedInDevice();
  await device.accountService.signOut();

  console.error(new Error('Unexpected'));

  expect(await getSentEvents()).toEqual([]);
});
