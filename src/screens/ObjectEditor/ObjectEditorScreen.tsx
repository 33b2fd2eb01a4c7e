import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import type { SheetAction } from '../../components/ActionSheet';
import { getEditor } from '../../editors/registry';
import { EditorHeaderContext } from '../../editors/shared/EditorHeaderContext';
import { LeaveDialog } from '../../editors/shared/LeaveDialog';
import { MenuActionContext } from '../../editors/shared/useMenuAction';
import type { ScreenProps } from '../../navigation/types';
import { EditorHeader } from './components/EditorHeader';
import { EditorMenu } from './components/EditorMenu';
import { EditorPlaceholder } from './components/EditorPlaceholder';
import { HistorySheet } from './components/HistorySheet';
import { ReadOnlyObject } from './components/ReadOnlyObject';
import {
  useObjectEditorViewModel,
  type ObjectEditorViewModel,
} from './viewmodel/useObjectEditorViewModel';

function EditorContent({
  viewModel,
}: {
  viewModel: ObjectEditorViewModel;
}): ReactElement {
  const { session, history } = viewModel;
  const { object } = viewModel.state;
  const [editorAction, setEditorAction] = useState<SheetAction | null>(null);
  const header = <EditorHeader viewModel={viewModel} />;

  if (object === null || object.deletedAt !== null) {
    return (
      <Screen header={header}>
        <EditorPlaceholder viewModel={viewModel} />
      </Screen>
    );
  }

  if (viewModel.isReadOnly) {
    return (
      <Screen isScrollable header={header}>
        <ReadOnlyObject object={object} />
      </Screen>
    );
  }

  const Editor = getEditor(object.typeId);
  return (
    <EditorHeaderContext value={header}>
      <MenuActionContext value={setEditorAction}>
        <Editor object={object} session={session} />
      </MenuActionContext>
      <EditorMenu
        isVisible={viewModel.isMenuVisible}
        object={object}
        session={session}
        editorAction={editorAction}
        onOpenHistory={history.openSheet}
        onClose={viewModel.closeMenu}
      />
      <HistorySheet
        isVisible={history.isVisible}
        initialConflictId={history.conflictId}
        object={object}
        session={session}
        onClose={history.closeSheet}
      />
    </EditorHeaderContext>
  );
}

export function ObjectEditorScreen({
  route,
}: ScreenProps<'ObjectEditor'>): ReactElement {
  const viewModel = useObjectEditorViewModel(route.params);

  return (
    <>
      <EditorContent viewModel={viewModel} />
      <LeaveDialog leaveGuard={viewModel.leaveGuard} />
    </>
  );
}
