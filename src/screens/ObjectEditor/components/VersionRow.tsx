import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  IconTile,
  ListRow,
  Pill,
  useStyles,
  type IconName,
} from '../../../components';
import type { VersionReason } from '../../../models/versions';
import { createStyles } from '../styles/History.styles';
import type { HistoryRow } from '../viewmodel/useHistoryViewModel';

const REASON_ICONS: Record<VersionReason, IconName> = {
  edit: 'cellphone',
  restore: 'restore',
  sync: 'sync',
  automation: 'lightning-bolt-outline',
  calendarImport: 'calendar-import-outline',
};

interface VersionRowProps {
  row: HistoryRow;
  isExpanded: boolean;
  onToggle: () => void;
  /** Shown while the row is expanded. */
  children: ReactNode;
}

function VersionTile({ row }: Pick<VersionRowProps, 'row'>): ReactElement {
  if (row.conflict) {
    return <IconTile icon="source-branch" color="warning" />;
  }
  return (
    <IconTile
      icon={row.change ? REASON_ICONS[row.change.reason] : 'flag-outline'}
      color="neutral"
    />
  );
}

function VersionBadge({ row }: Pick<VersionRowProps, 'row'>): ReactElement {
  const { t } = useTranslation();
  return row.isCurrent ? (
    <Pill label={t('history.current')} tone="success" />
  ) : (
    <Pill label={t('conflicts.label')} tone="warning" />
  );
}

export function VersionRow({
  row,
  isExpanded,
  onToggle,
  children,
}: VersionRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasBadge = row.isCurrent || Boolean(row.conflict);

  return (
    <View style={isExpanded && styles.expandedRow}>
      <ListRow
        title={row.timeLabel}
        subtitle={row.summary}
        leading={<VersionTile row={row} />}
        trailing={hasBadge && <VersionBadge row={row} />}
        indicator={
          !hasBadge && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={20}
              color="iconMuted"
            />
          )
        }
        onPress={row.isCurrent ? undefined : onToggle}
      />
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}
