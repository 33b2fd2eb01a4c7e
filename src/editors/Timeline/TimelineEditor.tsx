import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyPlaceholder,
  QueryBoundary,
  SkeletonRows,
  useStyles,
} from '../../components';
import type { TimelineBody } from '../../models/objectTypes/timeline';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { EntryList } from './components/EntryList';
import { EntrySheet } from './components/EntrySheet';
import { createStyles } from './styles/TimelineEditor.styles';
import { useTimelineViewModel } from './viewmodel/useTimelineViewModel';

export function TimelineEditor(props: EditorProps<TimelineBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const {
    entries,
    members,
    subtitle,
    savedEntryId,
    form,
    addEntry,
    toggleOrder,
  } = useTimelineViewModel(props);
  const addAction = { label: t('timeline.addEntry'), onPress: addEntry };

  return (
    <>
      <DocumentLayout
        {...props}
        subtitleDetail={subtitle}
        addAction={entries.length > 0 ? addAction : undefined}
      >
        <QueryBoundary query={members} skeleton={<SkeletonRows />}>
          {membersById =>
            entries.length === 0 ? (
              <Card style={styles.emptyCard}>
                <EmptyPlaceholder
                  icon="timeline-outline"
                  color="orange"
                  title={t('timeline.empty.title')}
                  message={t('timeline.empty.message')}
                  action={{ ...addAction, icon: 'plus' }}
                />
              </Card>
            ) : (
              <EntryList
                entries={entries}
                membersById={membersById}
                order={props.object.body.order}
                savedEntryId={savedEntryId}
                onEdit={form.editItem}
                onToggleOrder={toggleOrder}
              />
            )
          }
        </QueryBoundary>
      </DocumentLayout>
      <EntrySheet form={form} timelineId={props.object.id} />
    </>
  );
}
