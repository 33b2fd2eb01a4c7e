import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMAT_TILES } from '../../../cards/export/formatTiles';
import { HeroHeading, IconTile, ListRow, RowGroup } from '../../../components';

export function RestoreIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroHeading
        icon="backup-restore"
        color="primary"
        title={t('restore.intro.title')}
        message={t('restore.intro.message')}
      />
      <RowGroup>
        {(['backup', 'json'] as const).map(format => (
          <ListRow
            key={format}
            leading={<IconTile {...FORMAT_TILES[format]} />}
            title={t(`restore.intro.${format}Title`)}
            subtitle={t(`restore.intro.${format}Detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
