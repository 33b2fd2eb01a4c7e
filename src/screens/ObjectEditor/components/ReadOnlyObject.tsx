import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Notice,
  QueryBoundary,
  RowGroup,
  useStyles,
} from '../../../components';
import type { DataObject } from '../../../models/records';
import { useGetCurrentExcerptQuery } from '../../../store/historyApi';
import { createStyles } from '../styles/ReadOnlyObject.styles';
import { ExcerptView } from './ExcerptView';

/** Replaces the editor of an object whose latest version needs a newer app. */
export function ReadOnlyObject({
  object,
}: {
  object: DataObject;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const query = useGetCurrentExcerptQuery(object.id);

  return (
    <View style={styles.content}>
      <Notice
        tone="info"
        title={t('syncStatus.readOnly.title')}
        message={t('syncStatus.readOnly.message')}
      />
      <QueryBoundary query={query}>
        {excerpt => (
          <RowGroup>
            <ExcerptView
              label={t('syncStatus.readOnly.versionLabel')}
              excerpt={excerpt}
              object={object}
            />
          </RowGroup>
        )}
      </QueryBoundary>
    </View>
  );
}
