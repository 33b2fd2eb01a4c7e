import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useStyles } from '../../../components';
import type { RestorePlan } from '../../../services/backup/RestoreService';
import { createStyles } from '../styles/RestoreScreen.styles';

export function RestoreWarnings({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const warnings = [
    { name: 'missingImages', count: plan.missingImageCount },
    { name: 'unresolvedLinks', count: plan.unresolvedLinkCount },
    { name: 'cycle', count: Number(plan.contents.hasDependencyCycle) },
  ] as const;

  return (
    <>
      {warnings
        .filter(({ count }) => count > 0)
        .map(({ name, count }) => (
          <Notice
            key={name}
            tone="warning"
            title={t(`restore.warnings.${name}`, { count })}
            message={t(`restore.warnings.${name}Hint`)}
            style={styles.spaced}
          />
        ))}
    </>
  );
}
