import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, SearchField, useStyles } from '../../../components';
import {
  CARD_STATES,
  type CardFilter,
} from '../../../services/boards/cardFilter';
import { createStyles } from '../styles/BoardEditor.styles';

interface FilterBarProps {
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.filterBar}>
      <SearchField
        label={t('board.filter.text')}
        value={filter.text}
        onChangeText={text => onChange({ ...filter, text })}
      />
      <ChipRow>
        {CARD_STATES.map(state => (
          <Chip
            key={state}
            role="radio"
            label={t(`board.filter.states.${state}`)}
            isSelected={state === filter.state}
            onPress={() => onChange({ ...filter, state })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
