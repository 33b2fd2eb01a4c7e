import { act, screen, waitFor } from '@testing-library/react-native';
import { LinksChip } from '../../../src/editors/shared/links/LinksChip';
import { LinksPanel } from '../../../src/editors/shared/links/LinksPanel';
import { createLinkTestContext } from '../../services/links/linkTestContext';
import { findButton, pressButtons } from '../../support/buttons';
import { renderLinks } from './renderLinks';

/** Task A has a link of `kind` to task B. */
async function createLinkedContext(kind = 'child') {
  const context = await createLinkTestContext();
  await context.linkService.createLink(
    context.taskA.id,
    context.taskB.id,
    kind,
  );
  return context;
}

function findRadio(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}

function getSubmitButton() {
  const [, submitButton] = screen.getAllByRole('button', { name: 'Add link' });
  return submitButton;
}

describe('rows', () => {
  test.each([
    ['child', 'A, parent'],
    ['parent', 'A, child'],
    ['depends-on', 'A, needed-by'],
    ['inspired by', 'A, inspired by'],
  ])('shows the backlink of %j as %j', async (kind, expected) => {
    const context = await createLinkedContext(kind);

    await renderLinks(context, LinksPanel, context.taskB);

    expect(await findButton(expected)).toBeOnTheScreen();
  });

  test('names the field and the universe of a mention from another universe', async () => {
    const context = await createLinkTestContext();
    const universe = await context.createUniverse('Japan trip');
    await context.createObject('record', 'Kyoto', {
      universeId: universe.id,
      fields: { Brief: { objectId: context.taskA.id } },
    });

    await renderLinks(context, LinksPanel, context.taskA);

    expect(await findButton('Kyoto, Brief, Japan trip')).toBeOnTheScreen();
  });

  test('opens the other object', async () => {
    const context = await createLinkedContext();
    const { user, getCurrentRoute } = await renderLinks(
      context,
      LinksPanel,
      context.taskA,
    );

    await user.press(await findButton('B, child'));

    expect(getCurrentRoute()?.params).toEqual({ objectId: context.taskB.id });
  });

  test('shows the new title of a renamed object', async () => {
    const context = await createLinkedContext();
    await renderLinks(context, LinksPanel, context.taskA);

    await act(() =>
      context.objectService.updateObject(context.taskB.id, task => ({
        ...task,
        title: 'Renamed',
      })),
    );

    expect(await findButton('Renamed, child')).toBeOnTheScreen();
  });

  test('shows a link again when its other end is restored', async () => {
    const context = await createLinkedContext();
    await context.deleteObject(context.taskB.id);
    await renderLinks(context, LinksPanel, context.taskA);

    await act(() => context.restoreObjects([context.taskB]));

    expect(await findButton('B, child')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('changes the relation of a backlink as read from its own side', async () => {
    const context = await createLinkedContext('peer');
    const { user } = await renderLinks(context, LinksPanel, context.taskB);

    await user.press(await findButton('Edit peer link: A'));
    await user.press(await findRadio('parent'));
    await user.press(await findButton('Save'));

    expect(await context.listRelations(context.taskA.id, 'outgoing')).toEqual([
      ['B', 'link', 'child'],
    ]);
  });

  test('removes a link', async () => {
    const context = await createLinkedContext();
    const { user } = await renderLinks(context, LinksPanel, context.taskA);

    await user.press(await findButton('Edit child link: B'));
    await user.press(await findButton('Remove link'));

    expect(await context.listRelations(context.taskA.id, 'outgoing')).toEqual(
      [],
    );
  });

  test('undoes a removal from the snackbar', async () => {
    const context = await createLinkedContext();
    const { user } = await renderLinks(context, LinksPanel, context.taskA);
    await user.press(await findButton('Edit child link: B'));
    await user.press(await findButton('Remove link'));

    await user.press(await findButton('Undo'));

    expect(await context.listRelations(context.taskA.id, 'outgoing')).toEqual([
      ['B', 'link', 'child'],
    ]);
  });
});

describe('Link Picker', () => {
  test('adds a link with a custom relation', async () => {
    const context = await createLinkTestContext();
    const { user } = await renderLinks(context, LinksPanel, context.taskA);

    await user.press(await findButton('Add link'));
    await user.press(await findRadio(/^B/));
    await user.press(await findRadio('custom'));
    await user.paste(screen.getByLabelText('Relation name'), 'inspired by');
    await user.press(getSubmitButton());

    expect(await context.listRelations(context.taskA.id, 'outgoing')).toEqual([
      ['B', 'link', 'inspired by'],
    ]);
  });

  test('explains a duplicate link', async () => {
    const context = await createLinkedContext('reference');
    const { user } = await renderLinks(context, LinksPanel, context.taskA);

    await user.press(await findButton('Add link'));
    await user.press(await findRadio(/^B/));
    await user.press(getSubmitButton());

    expect(
      await screen.findByText('This link already exists'),
    ).toBeOnTheScreen();
  });

  test('stores a new object before it links it', async () => {
    const context = await createLinkTestContext();
    const draft = {
      ...context.taskA,
      id: context.platform.idGenerator.createId(),
      title: 'Draft',
    };
    const { user } = await renderLinks(context, LinksPanel, draft, () =>
      context.dataStore.runWrite(transaction =>
        transaction.saveObjects([draft]),
      ),
    );

    await user.press(await findButton('Add link'));
    await user.press(await findRadio(/^B/));
    await user.press(getSubmitButton());

    expect(await context.listRelations(context.taskB.id, 'incoming')).toEqual([
      ['Draft', 'link', 'reference'],
    ]);
  });
});

describe('LinksChip', () => {
  test('counts links and backlinks', async () => {
    const context = await createLinkedContext();
    await context.linkService.createLink(
      context.taskC.id,
      context.taskA.id,
      'peer',
    );

    await renderLinks(context, LinksChip, context.taskA);

    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  test('opens an object from its sheet', async () => {
    const context = await createLinkedContext();
    const { user, getCurrentRoute } = await renderLinks(
      context,
      LinksChip,
      context.taskA,
    );

    await user.press(await findButton(/Links/));
    await user.press(await findButton('B, child'));

    await waitFor(() =>
      expect(getCurrentRoute()?.params).toEqual({ objectId: context.taskB.id }),
    );
  });

  test('undoes a removal inside its sheet', async () => {
    const context = await createLinkedContext();
    const { user } = await renderLinks(context, LinksChip, context.taskA);
    await user.press(await findButton(/Links/));
    await user.press(await findButton('Edit child link: B'));
    await user.press(await findButton('Remove link'));

    await user.press(await findButton('Undo'));

    expect(await context.listRelations(context.taskA.id, 'outgoing')).toEqual([
      ['B', 'link', 'child'],
    ]);
  });
});

test('"New object" opens a linked object that is titled with the search text', async () => {
  const context = await createLinkTestContext();
  const { user, getCurrentRoute } = await renderLinks(
    context,
    LinksChip,
    context.taskA,
  );
  await pressButtons('Links', 'Add link');
  await user.paste(await screen.findByRole('searchbox'), 'Packing');

  await pressButtons('New object: “Packing”', 'Checklist');

  await waitFor(() =>
    expect(getCurrentRoute()?.params).toEqual({
      newObject: {
        universeId: context.universe.id,
        typeId: 'checklist',
        title: 'Packing',
        linkSource: { fromId: context.taskA.id, kind: 'reference' },
      },
    }),
  );
});
