import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { joinDetails } from '../../cards/joinDetails';
import {
  ActionRow,
  AppText,
  Card,
  Divider,
  QueryBoundary,
  SectionHeader,
  SkeletonRows,
  useStyles,
} from '../../components';
import type { ListBody } from '../../models/objectTypes/list';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { AddMemberSheet } from '../shared/members/AddMemberSheet';
import { ListItems } from './components/ListItems';
import { TaskEntryRow } from './components/TaskEntryRow';
import { createStyles } from './styles/ListEditor.styles';
import { useListViewModel } from './viewmodel/useListViewModel';

export function ListEditor(props: EditorProps<ListBody>): ReactElement {
  const { object } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const list = useListViewModel(props);
  const inputRef = useRef<TextInput>(null);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const { itemCount, doneCount } = list;
  const hiddenCount = itemCount - list.shownItems.length;
  const counts = joinDetails([
    t('list.itemCount', { count: itemCount }),
    doneCount > 0 ? t('list.doneCount', { doneCount }) : undefined,
  ]);

  return (
    <DocumentLayout {...props} onSubmitTitle={() => inputRef.current?.focus()}>
      <QueryBoundary query={list.query} skeleton={<SkeletonRows />}>
        {() => (
          <View>
            {itemCount === 0 ? (
              <AppText
                variant="secondary"
                color="textSecondary"
                style={styles.hint}
              >
                {t('list.empty')}
              </AppText>
            ) : (
              <View style={styles.summary}>
                <SectionHeader
                  label={counts}
                  action={{
                    label: t(list.isEditing ? 'common.done' : 'common.edit'),
                    onPress: list.toggleEditing,
                  }}
                />
              </View>
            )}
            <Card style={styles.card}>
              <ListItems list={list} />
              {hiddenCount > 0 && (
                <>
                  <ActionRow
                    icon="chevron-down"
                    label={t('members.showMore', { hiddenCount })}
                    onPress={list.showMore}
                  />
                  <Divider inset="tile" />
                </>
              )}
              <TaskEntryRow inputRef={inputRef} onAdd={list.addItems} />
              <Divider inset="tile" />
              <ActionRow
                icon="shape-plus-outline"
                label={t('list.addObject')}
                onPress={() => setIsAddSheetVisible(true)}
              />
            </Card>
            <AddMemberSheet
              isVisible={isAddSheetVisible}
              title={t('list.add')}
              universeId={object.universeId}
              excludedIds={[object.id, ...object.body.itemIds]}
              onAdd={list.addItems}
              onClose={() => setIsAddSheetVisible(false)}
            />
          </View>
        )}
      </QueryBoundary>
    </DocumentLayout>
  );
}
