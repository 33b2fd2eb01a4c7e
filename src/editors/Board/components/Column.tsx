import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  Touchable,
  useStyles,
  useTheme,
} from '../../../components';
import { DragScrollView, DropList } from '../../../components/drag';
import { DropHint, DropMark } from '../../shared/automations/DropHint';
import { createStyles } from '../styles/Column.styles';
import type {
  BoardViewModel,
  ColumnView,
} from '../viewmodel/useBoardViewModel';
import { BoardCard } from './BoardCard';

interface ColumnProps {
  board: BoardViewModel;
  column: ColumnView;
  width: number;
}

export function Column({ board, column, width }: ColumnProps): ReactElement {
  const { id, name, status, cards, shownCards, dropHint } = column;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const isEntryTarget = board.isEntryOpen && board.selectedColumn?.id === id;
  const hiddenCount = cards.length - shownCards.length;

  function revealNewCard(): void {
    if (isEntryTarget) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function openMenu(): void {
    board.selectColumn(id);
    board.openModal('columnMenu');
  }

  function openEntry(): void {
    board.selectColumn(id);
    board.openEntry();
  }

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.column, isEntryTarget && styles.entryTarget, { width }]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="secondaryStrong"
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.count}>
          {t('common.number', { value: cards.length })}
        </AppText>
        {dropHint && <DropMark label={dropHint} style={styles.dropMark} />}
        <IconButton
          icon="dots-horizontal"
          size={20}
          color="textSecondary"
          label={t('members.actions', { title: name })}
          onPress={openMenu}
        />
      </View>
      <DragScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onContentSizeChange={revealNewCard}
        style={styles.fill}
        contentContainerStyle={styles.cards}
      >
        <DropList
          id={id}
          items={shownCards}
          itemSpacing={spacing.sm}
          gapContent={
            <>
              {dropHint && <DropHint text={dropHint} />}
              {status && (
                <AppText
                  variant="captionMedium"
                  color="primaryStrong"
                  style={styles.hint}
                >
                  {t('board.status.hint', {
                    status: t(`fields.task.statuses.${status}`),
                  })}
                </AppText>
              )}
            </>
          }
          renderItem={({ item }) => (
            <BoardCard
              card={item}
              onOpen={board.openCard}
              onOpenMenu={board.openCardMenu}
            />
          )}
        />
        {board.filter && cards.length === 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('board.filter.noMatches')}
          </AppText>
        )}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            isCompact
            label={t('members.showMore', { hiddenCount })}
            onPress={() => board.showMore(column)}
          />
        )}
        <Touchable
          aria-label={t('board.addCardTo', { name })}
          onPress={openEntry}
          style={styles.addButton}
        >
          <Icon name="plus" size={18} color="textSecondary" />
          <AppText variant="secondaryMedium" color="textSecondary">
            {t('board.addCard')}
          </AppText>
        </Touchable>
      </DragScrollView>
    </View>
  );
}
