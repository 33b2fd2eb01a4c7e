import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomBar,
  Button,
  Chip,
  ChipRow,
  FramedInput,
  IconButton,
  useStyles,
} from '../../../components';
import { useTaskEntry } from '../../shared/members/useTaskEntry';
import { createStyles } from '../styles/BoardEditor.styles';
import type { BoardViewModel } from '../viewmodel/useBoardViewModel';

export function CardEntryBar({
  board,
}: {
  board: BoardViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { inputProps, hasTitle, submitTitle } = useTaskEntry(board.addCards);

  return (
    <BottomBar>
      <View style={styles.entryBar}>
        <View role="radiogroup" aria-label={t('board.column')}>
          <ChipRow>
            {board.columns.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === board.selectedColumn?.id}
                onPress={() => board.selectColumn(id)}
              />
            ))}
          </ChipRow>
        </View>
        <View style={styles.entryRow}>
          <FramedInput
            {...inputProps}
            autoFocus
            aria-label={t('objectTypes.task.create')}
            placeholder={t('objectTypes.task.create')}
            trailing={
              <IconButton
                icon="shape-plus-outline"
                size={20}
                color="textSecondary"
                label={t('members.otherType')}
                onPress={() => board.openModal('addObject')}
              />
            }
            style={styles.fill}
          />
          <Button
            variant={hasTitle ? 'filled' : 'tinted'}
            label={t(hasTitle ? 'common.add' : 'common.done')}
            onPress={hasTitle ? submitTitle : board.closeEntry}
          />
        </View>
      </View>
    </BottomBar>
  );
}
