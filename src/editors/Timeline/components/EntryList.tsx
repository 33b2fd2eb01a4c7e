import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  SectionHeader,
  useStyles,
  type ButtonAction,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MembersById } from '../../../hooks/useMembers';
import type {
  TimelineBody,
  TimelineEntry,
} from '../../../models/objectTypes/timeline';
import { groupByMonth } from '../../../services/timelines/timelineEntries';
import { usePageLimit } from '../../shared/items/usePageLimit';
import { createStyles } from '../styles/TimelineEditor.styles';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: readonly TimelineEntry[];
  membersById: MembersById;
  order: TimelineBody['order'];
  savedEntryId: string | undefined;
  onEdit: (entry: TimelineEntry) => void;
  onToggleOrder: () => void;
}

function EntryListView({
  entries,
  membersById,
  order,
  savedEntryId,
  onEdit,
  onToggleOrder,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();
  const { visibleItems, showMoreAction } = usePageLimit(entries, savedEntryId);
  const newestEntry = entries.at(order === 'newest' ? 0 : -1);
  const orderAction: ButtonAction = {
    icon: 'swap-vertical',
    label: t(`timeline.order.${order}`),
    onPress: onToggleOrder,
  };

  return (
    <View style={styles.list}>
      {groupByMonth(visibleItems).map((group, groupIndex) => (
        <Fragment key={group.firstDay}>
          <View style={styles.month}>
            {groupIndex > 0 && <View style={styles.line} />}
            <SectionHeader
              label={formatDate(group.firstDay, {
                month: 'long',
                year: 'numeric',
              })}
              action={groupIndex === 0 ? orderAction : undefined}
            />
          </View>
          {group.entries.map(entry => (
            <EntryRow
              key={entry.id}
              entry={entry}
              member={
                entry.objectId ? membersById.get(entry.objectId) : undefined
              }
              isFirst={entry === visibleItems[0]}
              isLast={entry === visibleItems.at(-1)}
              isLastOfMonth={entry === group.entries.at(-1)}
              isNewest={entry === newestEntry}
              onEdit={() => onEdit(entry)}
            />
          ))}
        </Fragment>
      ))}
      {showMoreAction && <Button variant="text" {...showMoreAction} />}
    </View>
  );
}

export const EntryList = memo(EntryListView);
