import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, useStyles } from '../../components';
import type { ChecklistBody } from '../../models/objectTypes/checklist';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { ChecklistItems } from './components/ChecklistItems';
import { ChecklistProgress } from './components/ChecklistProgress';
import { createStyles } from './styles/ChecklistEditor.styles';
import { useChecklistViewModel } from './viewmodel/useChecklistViewModel';

export function ChecklistEditor(
  props: EditorProps<ChecklistBody>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const {
    visibleItems,
    itemCount,
    doneCount,
    isDoneHidden,
    focus,
    actions,
    addItem,
    toggleDoneHidden,
  } = useChecklistViewModel(props);

  return (
    <DocumentLayout {...props} onSubmitTitle={addItem}>
      <ChecklistProgress
        itemCount={itemCount}
        doneCount={doneCount}
        isDoneHidden={isDoneHidden}
        onToggleDoneHidden={toggleDoneHidden}
      />
      <Card style={styles.card}>
        <ChecklistItems items={visibleItems} focus={focus} actions={actions} />
        <ActionRow
          inset="icon"
          label={t('checklist.addItem')}
          onPress={addItem}
        />
      </Card>
    </DocumentLayout>
  );
}
