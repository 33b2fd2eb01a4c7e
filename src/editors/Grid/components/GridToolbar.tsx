import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import {
  AppText,
  BottomBar,
  Button,
  IconButton,
  Toolbar,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/GridEditor.styles';
import type { GridViewModel } from '../viewmodel/useGridViewModel';

export function GridToolbar({ grid }: { grid: GridViewModel }): ReactElement {
  const { body, activeField, previousField, nextField, setActiveField } = grid;
  const { fillFreeSlot, openSlotModal, insertTrack } = grid;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (activeField) {
    return (
      <BottomBar>
        <View style={styles.fieldBar}>
          <IconButton
            icon="chevron-up"
            label={t('grid.previousField')}
            disabled={!previousField}
            onPress={() => setActiveField(previousField)}
          />
          <IconButton
            icon="chevron-down"
            label={t('grid.nextField')}
            disabled={!nextField}
            onPress={() => setActiveField(nextField)}
          />
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fieldBarLabel}
          >
            {joinDetails([
              activeField.object.title,
              activeField.definition.label,
            ])}
          </AppText>
          <Button
            variant="text"
            label={t('common.done')}
            onPress={() => setActiveField(undefined)}
          />
        </View>
      </BottomBar>
    );
  }
  return (
    <Toolbar
      items={[
        {
          icon: 'plus-box-outline',
          label: t('grid.object'),
          onPress: () => fillFreeSlot(slot => openSlotModal(slot, 'addObject')),
        },
        {
          icon: 'format-title',
          label: t('grid.header'),
          onPress: () => fillFreeSlot(slot => openSlotModal(slot, 'header')),
        },
        {
          icon: 'image-plus-outline',
          label: t('grid.image'),
          onPress: () => fillFreeSlot(grid.addImages),
        },
        {
          icon: 'table-row-plus-after',
          label: t('grid.row.add'),
          onPress: () => insertTrack('row', body.rowCount),
        },
        {
          icon: 'table-column-plus-after',
          label: t('grid.col.add'),
          onPress: () => insertTrack('col', body.columnCount),
        },
      ]}
    />
  );
}
