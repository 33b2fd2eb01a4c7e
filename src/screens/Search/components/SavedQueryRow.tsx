import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { TypeTile } from '../../../cards/TypeTile';
import {
  AppText,
  IconButton,
  IconTile,
  ListRow,
  Pill,
} from '../../../components';
import type { SavedQuery } from '../../../models/records';
import { createExcerpt } from '../../../models/text';
import type { QueryCount } from '../../../services/query/QueryService';

interface SavedQueryRowProps {
  savedQuery: SavedQuery;
  /** Undefined while counting. */
  total: QueryCount | undefined;
  scopeName: string | undefined;
  isEditing: boolean;
  onPress: () => void;
  onLongPress: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedQueryRow({
  savedQuery,
  total,
  scopeName,
  isEditing,
  onRename,
  onDelete,
  ...pressHandlers
}: SavedQueryRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, text } = savedQuery;
  const status = total?.error ? (
    <Pill tone="warning" label={t('search.saved.invalid')} />
  ) : (
    <AppText variant="secondary" color="textSecondary">
      {total && t('common.number', { value: total.count })}
    </AppText>
  );

  return (
    <ListRow
      {...pressHandlers}
      leading={
        total?.typeId ? (
          <TypeTile typeId={total.typeId} />
        ) : (
          <IconTile icon="code-braces" color="neutral" />
        )
      }
      title={name}
      subtitle={
        <AppText variant="codeCaption" color="textSecondary">
          {joinDetails([scopeName, createExcerpt(text)])}
        </AppText>
      }
      trailing={!isEditing && status}
      trailingControl={
        isEditing && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('search.saved.rename', { name })}
              onPress={onRename}
            />
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('search.saved.delete', { name })}
              onPress={onDelete}
            />
          </>
        )
      }
    />
  );
}
