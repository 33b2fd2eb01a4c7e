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
import type { DataObject } from '../../../models/records';
import type { VersionKey } from '../../../models/versions';
import {
  isEmptyExcerpt,
  type VersionComparison,
} from '../../../services/history/compareVersions';
import { useCompareVersionQuery } from '../../../store/historyApi';
import { ExcerptView } from './ExcerptView';

interface DifferencesProps {
  comparison: VersionComparison;
  object: DataObject;
}

function Differences({ comparison, object }: DifferencesProps): ReactElement {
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
        label={t('history.thisVersion')}
        excerpt={onlyInVersion}
        color="warning"
        object={object}
      />
      <ExcerptView
        label={t('history.currentVersion')}
        excerpt={onlyInCurrent}
        object={object}
      />
    </RowGroup>
  );
}

interface VersionDetailsProps {
  versionKey: VersionKey;
  object: DataObject;
  onRestore: (key: VersionKey) => Promise<void>;
}

export function VersionDetails({
  versionKey,
  object,
  onRestore,
}: VersionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const query = useCompareVersionQuery(versionKey);
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const [isWholeVersionVisible, setIsWholeVersionVisible] = useState(false);
  const isConflict = versionKey.conflictId !== undefined;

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
                label={t('history.thisVersion')}
                excerpt={comparison.wholeVersion}
                object={object}
              />
            </RowGroup>
          ) : (
            <Differences comparison={comparison} object={object} />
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
