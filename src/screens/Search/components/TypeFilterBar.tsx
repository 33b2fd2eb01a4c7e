import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { MatchCounts } from '../../../models/search';
import type { TextSearch } from '../viewmodel/useTextSearch';
import { PanelSection } from './PanelSection';

interface TypeFilterBarProps {
  textSearch: TextSearch;
  counts?: MatchCounts;
}

/** The selected type has a chip even without matches, so an active filter is always visible. */
function listChipTypes(
  counts: MatchCounts | undefined,
  selectedTypeId: string | undefined,
): MatchCounts['types'] {
  const types = counts?.types ?? [];
  if (
    selectedTypeId === undefined ||
    types.some(({ typeId }) => typeId === selectedTypeId)
  ) {
    return types;
  }
  return [{ typeId: selectedTypeId, matchCount: counts ? 0 : null }, ...types];
}

export function TypeFilterBar({
  textSearch: { request, updateRequest },
  counts,
}: TypeFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const hasChips = request.text.trim() !== '' || request.typeId !== undefined;

  return (
    <PanelSection isLast>
      {hasChips && (
        <ChipRow>
          <Chip
            role="radio"
            label={t('search.text.allTypes')}
            count={counts?.totalCount ?? undefined}
            isSelected={request.typeId === undefined}
            onPress={() => updateRequest({ typeId: undefined })}
          />
          {listChipTypes(counts, request.typeId).map(
            ({ typeId, matchCount }) => {
              const type = getType(typeId);
              return (
                <Chip
                  key={typeId}
                  role="radio"
                  label={type.pluralName}
                  icon={type.icon}
                  iconColor={type.color}
                  count={matchCount ?? undefined}
                  isSelected={request.typeId === typeId}
                  onPress={() => updateRequest({ typeId })}
                />
              );
            },
          )}
        </ChipRow>
      )}
    </PanelSection>
  );
}
