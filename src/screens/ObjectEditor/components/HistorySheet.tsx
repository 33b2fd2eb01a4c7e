import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  useStyles,
} from '../../../components';
import { RETENTION_DAYS } from '../../../models/limits';
import { createStyles } from '../styles/History.styles';
import {
  useHistoryViewModel,
  type HistoryInput,
} from '../viewmodel/useHistoryViewModel';
import { VersionDetails } from './VersionDetails';
import { VersionRow } from './VersionRow';

function VersionList(input: HistoryInput): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const {
    history,
    sections,
    expandedRowId,
    toggleVersion,
    loadMoreVersions,
    restoreVersion,
  } = useHistoryViewModel(input);

  return (
    <QueryBoundary query={history}>
      {({ entries, hasMoreEntries }) => (
        <>
          {sections.map(({ label, rows }) => (
            <Fragment key={label}>
              <SectionHeader label={label} />
              <RowGroup>
                {rows.map(row => (
                  <VersionRow
                    key={row.id}
                    row={row}
                    isExpanded={row.id === expandedRowId}
                    onToggle={() => toggleVersion(row)}
                  >
                    <VersionDetails
                      versionKey={{
                        objectId: input.object.id,
                        updatedAt: row.updatedAt,
                        conflictId: row.conflict?.id,
                      }}
                      object={input.object}
                      onRestore={restoreVersion}
                    />
                  </VersionRow>
                ))}
              </RowGroup>
            </Fragment>
          ))}
          {hasMoreEntries && (
            <Button
              variant="text"
              label={t('history.showEarlier')}
              onPress={loadMoreVersions}
            />
          )}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.footnote}
          >
            {t(entries.length > 1 ? 'history.retention' : 'history.empty', {
              dayCount: RETENTION_DAYS,
            })}
          </AppText>
        </>
      )}
    </QueryBoundary>
  );
}

export function HistorySheet({
  isVisible,
  ...input
}: HistoryInput & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      isTall
      title={t('history.title')}
      subtitle={input.object.title || t('objects.untitled')}
      onClose={input.onClose}
    >
      <VersionList {...input} />
    </BottomSheet>
  );
}
