import { buildSteps } from '../../../../dev/buildSteps';
import { AutomationDraft } from '../../../../src/services/automations/editing/AutomationDraft';
import { removeStep } from '../../../../src/services/automations/editing/stepEdits';
import { createAutomationContext } from '../../../support/createAutomationContext';

async function openNewDraft() {
  const { automationService, createWorkflow } = await createAutomationContext();
  const content = { ...createWorkflow([]), name: '' };
  return {
    automationService,
    draft: new AutomationDraft(automationService, { content }),
  };
}

async function openStoredDraft() {
  const { automationService, createAutomation } =
    await createAutomationContext();
  const { id } = await createAutomation([['pasteFromClipboard']]);
  const draft = new AutomationDraft(automationService, { automationId: id });
  await draft.loadAutomation();
  return { automationService, draft, id };
}

test('stores nothing for an untouched new automation', async () => {
  const { automationService, draft } = await openNewDraft();

  await draft.closeDraft();

  expect(await automationService.listAutomations()).toEqual([]);
});

test('stores a new automation once when an edit arrives during its first save', async () => {
  const { automationService, draft } = await openNewDraft();
  draft.applyEdit(() => ({ name: 'A' }));
  await Promise.resolve();

  draft.applyEdit(({ name }) => ({ name: `${name}B` }));
  await draft.closeDraft();

  expect(await automationService.listAutomations()).toMatchObject([
    { name: 'AB' },
  ]);
});

test('saves debounced keystrokes when it closes', async () => {
  const { automationService, draft, id } = await openStoredDraft();
  draft.applyEdit(() => ({ name: 'W' }), 'name');
  await draft.flushDraft();
  draft.applyEdit(() => ({ name: 'Wrap' }), 'name');

  await draft.closeDraft();

  expect(await automationService.findAutomation(id)).toMatchObject({
    name: 'Wrap',
  });
});

test('keeps a step that was added elsewhere after the draft loaded', async () => {
  const { automationService, draft, id } = await openStoredDraft();
  await automationService.updateAutomation(id, () => ({
    steps: buildSteps([['pasteFromClipboard'], ['getCurrentDate']]),
  }));

  draft.applyEdit(({ steps }) => ({ steps: removeStep(steps, 'step-1') }));
  await draft.closeDraft();

  expect(await automationService.findAutomation(id)).toMatchObject({
    steps: [{ kind: 'getCurrentDate' }],
  });
});

test('keeps an edit that cannot be saved, and reports why', async () => {
  const { draft } = await openStoredDraft();
  const name = 'x'.repeat(501);

  draft.applyEdit(() => ({ name }));
  await draft.flushDraft();

  expect(draft.state.getValue()).toMatchObject({
    content: { name },
    isDirty: true,
    error: { messageKey: 'storage.titleTooLong' },
  });
});

test('saves an edit of a deleted automation after it is restored', async () => {
  const { automationService, draft, id } = await openStoredDraft();
  await automationService.deleteAutomation(id);
  draft.applyEdit(() => ({ name: 'Renamed' }));
  await draft.flushDraft();
  await automationService.restoreAutomation(id);

  await draft.flushDraft();

  expect(await automationService.findAutomation(id)).toMatchObject({
    name: 'Renamed',
  });
});
