import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyPlaceholder,
  SearchField,
  useStyles,
  type IconName,
} from '../../../components';
import { createStyles } from '../styles/Choices.styles';
import { searchIcons } from '../viewmodel/iconNames';
import { IconChoice } from './IconChoice';

interface IconGridProps {
  value: IconName;
  columnCount: number;
  onSelect: (icon: IconName) => void;
}

export function IconGrid({
  value,
  columnCount,
  onSelect,
}: IconGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  const icons = useMemo(() => searchIcons(searchText), [searchText]);

  return (
    <>
      <SearchField
        label={t('typeEditor.searchIcons')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {icons.length === 0 ? (
        <EmptyPlaceholder
          icon="magnify"
          title={t('typeEditor.noIcons')}
          message={t('typeEditor.noIconsHint')}
        />
      ) : (
        <FlashList
          // A new search starts at the top.
          key={searchText}
          data={icons}
          numColumns={columnCount}
          keyExtractor={icon => icon}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
          renderItem={({ item }) => (
            <View style={styles.gridCell}>
              <IconChoice
                icon={item}
                isSelected={item === value}
                onSelect={onSelect}
              />
            </View>
          )}
        />
      )}
    </>
  );
}
