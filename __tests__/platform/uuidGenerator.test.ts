import { uuidGenerator } from '../../src/platform/uuidGenerator';

function createIds(count: number) {
  return Array.from({ length: count }, () => uuidGenerator.createId());
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('creates ids that sort in order of creation', () => {
  const ids = createIds(1000);

  expect([...ids].sort()).toEqual(ids);
});

test('keeps the order when the clock moves back', () => {
  const firstId = uuidGenerator.createId();
  jest.spyOn(Date, 'now').mockReturnValue(0);

  expect(uuidGenerator.createId() > firstId).toBe(true);
});

test('gives each id its own random bytes', () => {
  const suffixes = createIds(1000).map(id => id.slice(-10));

  expect(new Set(suffixes).size).toBe(1000);
});
