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

function VersionBadge({
  row,
  isExpanded,
}: Pick<VersionRowProps, 'row' | 'isExpanded'>): ReactElement {
  const { t } = useTranslation();
  if (row.isCurrent) {
    return <Pill label={t('history.current')} tone="success" />;
  }
  if (row.conflict) {
    return <Pill label={t('conflicts.label')} tone="warning" />;
  }
  return (
    <Icon
      name={isExpanded ? 'chevron-up' : 'chevron-down'}
      size={20}
      color="iconMuted"
    />
  );
}

export function VersionRow({
  row,
  isExpanded,
  onToggle,
  children,
}: VersionRowProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={isExpanded && styles.expandedRow}>
      <ListRow
        title={row.timeLabel}
        subtitle={row.summary}
        leading={<VersionTile row={row} />}
        trailing={<VersionBadge row={row} isExpanded={isExpanded} />}
        onPress={row.isCurrent ? undefined : onToggle}
      />
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}
