import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  Button,
  EmptyPlaceholder,
  useIsKeyboardVisible,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/Grid.styles';
import { useGridViewport } from '../viewmodel/useGridViewport';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { GridPane } from './GridPane';
import { HeaderRow } from './HeaderRow';
import { ResizeHandle } from './ResizeHandle';
import { TotalsRow } from './TotalsRow';

function NoRowsPlaceholder({ viewModel }: TableViewProps): ReactElement {
  const { t } = useTranslation();
  return viewModel.allRows.length === 0 ? (
    <EmptyPlaceholder
      icon="table"
      color="blue"
      title={t('table.empty.title')}
      message={t('table.empty.message')}
      action={{
        icon: 'plus',
        label: t('table.empty.addRow'),
        onPress: () => viewModel.addRow(),
      }}
      secondaryAction={{
        icon: 'content-paste',
        label: t('table.empty.paste'),
        onPress: viewModel.pasteClipboard,
      }}
    />
  ) : (
    <EmptyPlaceholder
      icon="filter-off-outline"
      title={t('table.filter.noMatches')}
      action={{
        label: t('table.filter.clear'),
        onPress: viewModel.clearFilters,
      }}
    />
  );
}

/** One vertical scroll view holds both panes, so the frozen column cannot drift from its rows. */
export function TableGrid({ viewModel }: TableViewProps): ReactElement {
  const { rows, selection } = viewModel;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewport = useGridViewport(viewModel);
  const { layout, horizontal, vertical } = viewport;
  const partProps = { viewModel, viewport };
  const selectedFrame = layout.frames.find(
    ({ column }) => column.id === selection?.columnId,
  );
  // On a small phone, the keyboard leaves space for either the totals or a row.
  const isKeyboardVisible = useIsKeyboardVisible();
  const rowsHeight = rows.length * layout.rowHeight;

  return (
    <View style={styles.grid}>
      <HeaderRow {...partProps} />
      <View style={styles.fill} onLayout={viewport.onLayout}>
        <Animated.ScrollView
          ref={vertical.ref}
          keyboardShouldPersistTaps="always"
          onScroll={vertical.onScroll}
          contentContainerStyle={[
            styles.body,
            { minHeight: rowsHeight + layout.rowHeight },
          ]}
        >
          <GridPane {...partProps} isFrozen />
          <Animated.ScrollView
            ref={horizontal.ref}
            horizontal
            bounces={false}
            // Android's stretch effect would allocate a layer as tall as all the rows.
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            onScroll={horizontal.onScroll}
            style={styles.fill}
          >
            <GridPane {...partProps} isFrozen={false} />
          </Animated.ScrollView>
          {rows.length > 0 && viewModel.isComplete && (
            <View style={[styles.addRow, { top: rowsHeight }]}>
              <Button
                variant="text"
                isCompact
                icon="plus"
                label={t('table.row.new')}
                onPress={() => viewModel.addRow()}
              />
            </View>
          )}
        </Animated.ScrollView>
        {rows.length === 0 && (
          <View style={styles.overlay}>
            <NoRowsPlaceholder viewModel={viewModel} />
          </View>
        )}
      </View>
      {rows.length > 0 && !isKeyboardVisible && <TotalsRow {...partProps} />}
      {selectedFrame && <ResizeHandle {...partProps} frame={selectedFrame} />}
    </View>
  );
}
