import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { AppText, ListHeader, SegmentedControl } from '../../../components';
import {
  SORT_KEYS,
  type ObjectSort,
  type SortKey,
} from '../../../models/objectList';

const DIRECTION_ICONS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
} as const;

interface SortBarProps {
  countLabel: string;
  universeName: string;
  sort: ObjectSort;
  onSelectKey: (key: SortKey) => void;
}

export function SortBar({
  countLabel,
  universeName,
  sort,
  onSelectKey,
}: SortBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListHeader
      description={
        <Trans
          i18nKey="objectList.countInUniverse"
          values={{ countLabel, universeName }}
          components={{ count: <AppText variant="secondaryStrong" /> }}
        />
      }
      control={
        <SegmentedControl
          label={t(`objectList.sort.${sort.key}.${sort.direction}`)}
          options={SORT_KEYS.map(key => ({
            value: key,
            label: t(`objectList.sort.${key}.label`),
            icon:
              key === sort.key ? DIRECTION_ICONS[sort.direction] : undefined,
          }))}
          value={sort.key}
          onChange={onSelectKey}
        />
      }
    />
  );
}
