import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyPlaceholder, Notice, useStyles } from '../../../components';
import {
  SelectionActionBar,
  SelectionHandles,
  ZoomChip,
  type SelectionAction,
} from '../../../components/viewport';
import type { LayoutItem } from '../../../models/objectTypes/layout';
import { createStyles } from '../styles/LayoutEditor.styles';
import type { LayoutViewModel } from '../viewmodel/useLayoutViewModel';

export function LayoutOverlay({
  layout,
}: {
  layout: LayoutViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { viewport, selectedItem, frameTool } = layout;

  function listActions(item: LayoutItem): SelectionAction[] {
    const isText = item.kind === 'text';
    return [
      {
        icon: isText ? 'pencil-outline' : 'arrow-expand',
        label: t(isText ? 'layout.editText' : 'layout.open'),
        onPress: () => layout.openItem(item),
      },
      {
        icon: 'layers-outline',
        label: t('layout.arrange'),
        onPress: () => layout.openModal('arrange'),
      },
      {
        icon: 'trash-can-outline',
        label: t('layout.remove'),
        isDestructive: true,
        onPress: () => layout.removeItem(item.id),
      },
    ];
  }

  if (layout.items.length === 0) {
    return (
      <View style={styles.placeholder}>
        <EmptyPlaceholder
          icon="view-dashboard-outline"
          color="violet"
          title={t('layout.emptyTitle')}
          message={t('layout.emptyMessage')}
          action={{
            icon: 'plus',
            label: t('layout.addObject'),
            onPress: () => layout.openModal('addObject'),
          }}
        />
      </View>
    );
  }
  return (
    <>
      <SelectionHandles viewport={viewport} frame={frameTool.selectedFrame} />
      <ZoomChip viewport={viewport} corner="bottomLeft" />
      {selectedItem && (
        <SelectionActionBar
          viewport={viewport}
          frame={frameTool.selectedFrame}
          isDragging={frameTool.isDragging}
          actions={listActions(selectedItem)}
        />
      )}
      {layout.exportContent && (
        <Notice
          tone="info"
          title={t('layout.exporting')}
          action={{
            label: t('common.cancel'),
            onPress: layout.exportContent.onCancel,
          }}
          style={styles.exportNotice}
        />
      )}
    </>
  );
}
