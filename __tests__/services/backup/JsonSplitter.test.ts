import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { JsonSplitter } from '../../../src/services/backup/JsonSplitter';

function splitJson(json, chunkLength = 1) {
  const bytes = new Uint8Array(strToU8(json));
  const splitter = new JsonSplitter();
  const values = [];
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    values.push(
      ...splitter
        .pushChunk(bytes.subarray(offset, offset + chunkLength))
        .map(element => element.value),
    );
  }
  return { values, root: splitter.finishDocument() };
}

test('gives the values of JSON.parse for any indentation and chunk length', () => {
  fc.assert(
    fc.property(
      fc.array(fc.unicodeJsonValue()),
      fc.nat(4),
      fc.integer({ min: 1, max: 50 }),
      (list, indent, chunkLength) => {
        const json = JSON.stringify(
          { before: { list }, list, after: '],"[' },
          null,
          indent,
        );
        const expected = JSON.parse(json);

        expect(splitJson(json, chunkLength)).toEqual({
          values: expected.list,
          root: { ...expected, list: [] },
        });
      },
    ),
    { seed: 1 },
  );
});

test.each([
  '{"a":[1,]}',
  '{"a":[,1]}',
  '{"a":[1 2]}',
  '{"a":[1}}',
  '{"a":[]} x',
])('rejects %s', json => {
  expect(() => splitJson(json)).toThrow('code=invalidJson');
});
