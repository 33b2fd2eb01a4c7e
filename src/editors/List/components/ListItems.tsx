import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ObjectRow } from '../../../cards/ObjectRow';
import { Divider, IconButton, useStyles } from '../../../components';
import { SortableList } from '../../../components/drag';
import type { ObjectHeader } from '../../../models/records';
import { createStyles } from '../styles/ListEditor.styles';
import type { ListViewModel } from '../viewmodel/useListViewModel';

export function ListItems({ list }: { list: ListViewModel }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getTitle = (item: ObjectHeader): string =>
    item.title || t('objects.untitled');

  return (
    <SortableList
      items={list.shownItems}
      getItemLabel={getTitle}
      onMove={list.moveItem}
      renderItem={({ item, handle, isLifted }) => (
        <View style={styles.row}>
          <View style={styles.fill}>
            <ObjectRow
              object={item}
              hasCheckbox
              isAmongTiles
              onChangeDone={isDone => list.setItemDone(item.id, isDone)}
              onPress={() => list.openItem(item.id)}
            />
          </View>
          {list.isEditing ? (
            <IconButton
              icon="minus-circle-outline"
              color="error"
              label={t('list.remove', { title: getTitle(item) })}
              onPress={() => list.removeItem(item.id)}
            />
          ) : (
            handle
          )}
          <View style={styles.divider}>
            {!isLifted && <Divider inset="tile" />}
          </View>
        </View>
      )}
    />
  );
}
