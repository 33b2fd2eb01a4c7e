import { ChangeSet, Text, type ChangeSpec } from '@codemirror/state';
import {
  ChangeExchange,
  type ChangeMessage,
} from '../../../src/models/ChangeExchange';
import { TextSynchronizer } from '../../../src/services/markdown/TextSynchronizer';

/** A page and a draft whose messages stay in transit until `deliverMessages`. */
function createConnection(initialSource: string) {
  const hostMessages: ChangeMessage[] = [];
  const pageMessages: ChangeMessage[] = [];
  const synchronizer = new TextSynchronizer(initialSource, message =>
    hostMessages.push(message),
  );
  const exchange = new ChangeExchange('page');
  let source = initialSource;
  let doc = Text.of(synchronizer.getPageText().split('\n'));

  return {
    hostMessages,
    editPage(spec: ChangeSpec) {
      const changes = ChangeSet.of(spec, doc.length);
      doc = changes.apply(doc);
      pageMessages.push(exchange.createMessage(changes));
    },
    replaceSource(nextSource: string) {
      source = nextSource;
      synchronizer.updateSource(source);
    },
    deliverMessages() {
      for (const message of pageMessages.splice(0)) {
        source = synchronizer.applyPageChange(source, message);
      }
      for (const message of hostMessages.splice(0)) {
        doc = exchange.receiveMessage(message).apply(doc);
      }
      return { source, pageText: doc.toString() };
    },
  };
}

test.each([
  ['a\nb\nc  \n', 'a\nb\nnew c  \n'],
  ['a\r\nb\r\nc\r\n', 'a\r\nb\r\nnew c\r\n'],
  ['a\r\nb\nc\r', 'a\r\nb\nnew c\r'],
])('adding a word to %j changes nothing else', (source, expected) => {
  const connection = createConnection(source);

  connection.editPage({ from: 4, insert: 'new ' });

  expect(connection.deliverMessages().source).toBe(expected);
});

test('a new line break has the form of the existing ones', () => {
  const connection = createConnection('a\r\nc');

  connection.editPage({ from: 1, insert: '\nb' });
  connection.editPage({ from: 5, insert: '!' });

  expect(connection.deliverMessages().source).toBe('a\r\nb\r\nc!');
});

test('one change can delete several CRLF line breaks', () => {
  const connection = createConnection('a\r\nb\r\nc\r\nd');

  connection.editPage([
    { from: 1, to: 2 },
    { from: 5, to: 6 },
  ]);

  expect(connection.deliverMessages().source).toBe('ab\r\ncd');
});

test('changes that cross in transit are all kept', () => {
  const connection = createConnection('one');

  connection.editPage({ from: 3, insert: ' tw' });
  connection.replaceSource('one end');
  connection.editPage({ from: 6, insert: 'o' });
  connection.replaceSource('zero one end');

  expect(connection.deliverMessages()).toEqual({
    source: 'zero one two end',
    pageText: 'zero one two end',
  });
});

test('delivered changes do not shift later ones', () => {
  const connection = createConnection('b');
  connection.replaceSource('ab');
  connection.editPage({ from: 1, insert: 'c' });
  connection.deliverMessages();

  connection.editPage({ from: 1, insert: '-' });
  connection.replaceSource('ab+c');

  expect(connection.deliverMessages()).toEqual({
    source: 'a-b+c',
    pageText: 'a-b+c',
  });
});

test('typing survives the deletion of the text around it', () => {
  const connection = createConnection('old text');

  connection.editPage({ from: 4, insert: 'new' });
  connection.replaceSource('');

  expect(connection.deliverMessages()).toEqual({
    source: 'new',
    pageText: 'new',
  });
});

test.each([
  ['one two three', 'six two four', [[3, 'six'], 5, [5, 'four']]],
  ['a 😀 b', 'a 😁 b', [2, [2, '😁'], 2]],
])(
  'replacing %j with %j sends only the difference',
  (source, nextSource, expected) => {
    const connection = createConnection(source);

    connection.replaceSource(nextSource);

    expect(connection.hostMessages[0].changes).toEqual(expected);
  },
);
