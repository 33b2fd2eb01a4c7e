import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Notice,
  QueryBoundary,
  RowGroup,
  useSubmission,
} from '../../../components';
import type { VersionKey } from '../../../models/versions';
import {
  isEmptyExcerpt,
  type VersionComparison,
} from '../../../services/history/compareVersions';
import { useCompareVersionQuery } from '../../../store/historyApi';
import type { GetFieldLabel } from '../viewmodel/useFieldLabels';
import { ExcerptView } from './ExcerptView';

interface DifferencesProps {
  comparison: VersionComparison;
  versionLabel: string;
  getFieldLabel: GetFieldLabel;
}

function Differences({
  comparison,
  versionLabel,
  getFieldLabel,
}: DifferencesProps): ReactElement {
  const { t } = useTranslation();
  const { onlyInVersion, onlyInCurrent, isBodyChanged } = comparison;

  if (isEmptyExcerpt(onlyInVersion) && isEmptyExcerpt(onlyInCurrent)) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t(isBodyChanged ? 'history.layoutDiffers' : 'history.identical')}
      </AppText>
    );
  }
  return (
    <RowGroup inset="none">
      <ExcerptView
        label={versionLabel}
        excerpt={onlyInVersion}
        color="warning"
        getFieldLabel={getFieldLabel}
      />
      <ExcerptView
        label={t('history.currentVersion')}
        excerpt={onlyInCurrent}
        getFieldLabel={getFieldLabel}
      />
    </RowGroup>
  );
}

interface VersionDetailsProps {
  versionKey: VersionKey;
  getFieldLabel: GetFieldLabel;
  onRestore: (key: VersionKey) => Promise<void>;
}

export function VersionDetails({
  versionKey,
  getFieldLabel,
  onRestore,
}: VersionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const query = useCompareVersionQuery(versionKey);
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const [isWholeVersionVisible, setIsWholeVersionVisible] = useState(false);
  const isConflict = versionKey.conflictId !== undefined;
  const versionLabel = t(
    isConflict ? 'conflicts.thisSnapshot' : 'history.thisVersion',
  );

  return (
    <QueryBoundary query={query}>
      {comparison => (
        <>
          {isConflict && (
            <AppText variant="secondary" color="textSecondary">
              {t('conflicts.explanation')}
            </AppText>
          )}
          {isWholeVersionVisible ? (
            <RowGroup>
              <ExcerptView
                label={versionLabel}
                excerpt={comparison.wholeVersion}
                getFieldLabel={getFieldLabel}
              />
            </RowGroup>
          ) : (
            <Differences
              comparison={comparison}
              versionLabel={versionLabel}
              getFieldLabel={getFieldLabel}
            />
          )}
          {errorMessage ? <Notice tone="error" title={errorMessage} /> : null}
          <Button
            icon="restore"
            label={t('history.restore')}
            isLoading={isSubmitting}
            onPress={() => submitAction(() => onRestore(versionKey))}
          />
          <Button
            variant="text"
            isCompact
            label={t(
              isWholeVersionVisible
                ? 'history.showDifferences'
                : 'history.showWholeVersion',
            )}
            onPress={() => setIsWholeVersionVisible(!isWholeVersionVisible)}
          />
        </>
      )}
    </QueryBoundary>
  );
}
