import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, Icon, PlainInput, useStyles } from '../../../components';
import { useTaskEntry } from '../../shared/members/useTaskEntry';
import { createStyles } from '../styles/ListEditor.styles';
import type { ListViewModel } from '../viewmodel/useListViewModel';

interface TaskEntryRowProps {
  inputRef: Ref<TextInput>;
  onAdd: ListViewModel['addItems'];
}

export function TaskEntryRow({
  inputRef,
  onAdd,
}: TaskEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { inputProps, hasTitle, submitTitle } = useTaskEntry(onAdd);

  return (
    <View style={styles.row}>
      <View style={styles.entryIcon}>
        <Icon name="plus-circle-outline" color="controlOutline" />
      </View>
      <PlainInput
        {...inputProps}
        ref={inputRef}
        aria-label={t('list.addTask')}
        placeholder={t('list.addTask')}
        style={styles.entryInput}
      />
      {hasTitle && (
        <Button
          variant="text"
          isCompact
          label={t('common.add')}
          onPress={submitTitle}
        />
      )}
    </View>
  );
}
