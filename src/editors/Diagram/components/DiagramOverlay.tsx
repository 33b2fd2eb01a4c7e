import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import {
  AppText,
  Chip,
  EmptyPlaceholder,
  IconButton,
  useStyles,
} from '../../../components';
import {
  SelectionActionBar,
  SelectionHandles,
  ZoomChip,
} from '../../../components/viewport';
import { SHAPE_KINDS } from '../../../models/objectTypes/diagram';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { createStyles } from '../styles/DiagramOverlay.styles';
import { SHAPE_ICONS } from '../viewmodel/describeElement';
import { listSelectionActions } from '../viewmodel/diagramActions';
import type { DiagramViewModel } from '../viewmodel/useDiagramViewModel';

/** Text has its own tool. */
const PALETTE_KINDS = SHAPE_KINDS.filter(kind => kind !== 'text');

interface OverlayProps {
  viewModel: DiagramViewModel;
}

function SelectionControls({ viewModel }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { viewport, frameTool } = viewModel;
  const { selectedFrame, isDragging } = frameTool;
  const { frame } = viewModel.selection;
  const anchorFrame = useDerivedValue(() => selectedFrame.get() ?? frame);

  return (
    <>
      <SelectionHandles viewport={viewport} frame={selectedFrame} />
      {frame && (
        <SelectionActionBar
          viewport={viewport}
          frame={anchorFrame}
          isDragging={isDragging}
          actions={listSelectionActions(viewModel, t)}
        />
      )}
    </>
  );
}

export function DiagramOverlay({ viewModel }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { mode, body, selection } = viewModel;

  if (mode === 'shape') {
    return (
      <View role="toolbar" style={styles.palette}>
        {PALETTE_KINDS.map(kind => (
          <IconButton
            key={kind}
            isLabelVisible
            icon={SHAPE_ICONS[kind]}
            color="violet"
            size={28}
            label={t(`diagram.kinds.${kind}`)}
            onPress={() => viewModel.addShape(kind)}
          />
        ))}
      </View>
    );
  }
  if (body.shapes.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyPlaceholder
          icon="sitemap-outline"
          color="violet"
          title={t('diagram.empty.title')}
          message={t('diagram.empty.message')}
          action={{
            icon: 'plus',
            label: t('diagram.empty.action'),
            onPress: () => viewModel.addShape('rectangle'),
          }}
        />
      </View>
    );
  }
  return (
    <>
      <Chip
        icon="format-list-bulleted"
        label={t('common.number', { value: body.shapes.length })}
        aria-label={t('diagram.listTitle')}
        onPress={() => viewModel.modals.openModal('list')}
        style={styles.listChip}
      />
      <ZoomChip viewport={viewModel.viewport} />
      {mode === 'connect' ? (
        <View style={styles.hint}>
          <AppText
            aria-live="polite"
            variant="captionMedium"
            color="onInverseSurface"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(
              selection.shape ? 'diagram.hints.target' : 'diagram.hints.source',
            )}
          </AppText>
        </View>
      ) : (
        <SelectionControls viewModel={viewModel} />
      )}
    </>
  );
}
