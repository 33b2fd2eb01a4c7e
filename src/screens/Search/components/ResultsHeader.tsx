import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListHeader, useStyles } from '../../../components';
import { createStyles } from '../styles/ResultsHeader.styles';

interface ResultsHeaderProps {
  resultCount: number | null;
  /** Undefined for all universes. */
  universeName: string | undefined;
  control?: ReactNode;
}

export function ResultsHeader({
  resultCount,
  universeName,
  control,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const countLabel =
    resultCount === null
      ? t('search.uncountedResults')
      : t('search.resultCount', { count: resultCount });

  return (
    <ListHeader
      description={
        <Trans
          i18nKey={
            universeName === undefined
              ? 'search.countInAllUniverses'
              : 'search.countInUniverse'
          }
          values={{ countLabel, universeName }}
          components={{ count: <AppText variant="secondaryStrong" /> }}
        />
      }
      control={<View style={styles.control}>{control}</View>}
    />
  );
}
