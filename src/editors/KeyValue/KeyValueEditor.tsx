import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  AppText,
  Card,
  EmptyPlaceholder,
  RowGroup,
  SearchField,
  useStyles,
} from '../../components';
import type { KeyValueBody } from '../../models/objectTypes/keyValue';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { PairRow } from './components/PairRow';
import { PairSheet } from './components/PairSheet';
import { createStyles } from './styles/KeyValueEditor.styles';
import { useKeyValueViewModel } from './viewmodel/useKeyValueViewModel';

export function KeyValueEditor(props: EditorProps<KeyValueBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useKeyValueViewModel(props);
  const { pairCount, visibleItems, showMoreAction, searchText, form } =
    viewModel;
  const addAction = {
    label: t('keyValue.addPair'),
    onPress: viewModel.addPair,
  };

  return (
    <>
      <DocumentLayout
        {...props}
        subtitleDetail={
          pairCount > 0
            ? t('keyValue.pairCount', { count: pairCount })
            : undefined
        }
      >
        {pairCount === 0 ? (
          <Card style={styles.emptyCard}>
            <EmptyPlaceholder
              icon="key-outline"
              color="blue"
              title={t('keyValue.empty.title')}
              message={t('keyValue.empty.message')}
              action={{ ...addAction, icon: 'plus' }}
            />
          </Card>
        ) : (
          <>
            <SearchField
              label={t('keyValue.lookUp')}
              value={searchText}
              onChangeText={viewModel.setSearchText}
            />
            <RowGroup inset="text">
              {visibleItems.map(pair => (
                <PairRow
                  key={pair.id}
                  pair={pair}
                  isDuplicate={viewModel.duplicatePairIds.has(pair.id)}
                  isCopied={viewModel.copiedPairId === pair.id}
                  onEdit={form.editItem}
                  onCopy={viewModel.copyValue}
                />
              ))}
              {visibleItems.length === 0 && (
                <AppText
                  variant="secondary"
                  color="textSecondary"
                  style={styles.noMatches}
                >
                  {t('keyValue.noMatches', { text: searchText.trim() })}
                </AppText>
              )}
              {showMoreAction && <ActionRow inset="icon" {...showMoreAction} />}
              <ActionRow inset="icon" {...addAction} />
            </RowGroup>
          </>
        )}
      </DocumentLayout>
      <PairSheet form={form} keyError={viewModel.keyError} />
    </>
  );
}
