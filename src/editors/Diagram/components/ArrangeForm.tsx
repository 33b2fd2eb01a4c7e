import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SectionHeader, useStyles } from '../../../components';
import {
  moveFrame,
  resizeFrame,
} from '../../../components/viewport/frameEditing';
import type { Frame } from '../../../models/geometry';
import { GRID_SIZE, MIN_SHAPE_SIZE } from '../../../services/diagrams/shapes';
import { createStyles } from '../styles/DiagramSheets.styles';

const STEP = 2 * GRID_SIZE;
const BOTTOM_RIGHT = { isLeft: false, isTop: false };

const MOVE_STEPS = [
  { name: 'left', icon: 'arrow-left', x: -STEP, y: 0 },
  { name: 'right', icon: 'arrow-right', x: STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -STEP },
  { name: 'down', icon: 'arrow-down', x: 0, y: STEP },
] as const;

const RESIZE_STEPS = [
  { name: 'narrower', icon: 'arrow-collapse-horizontal', x: -STEP, y: 0 },
  { name: 'wider', icon: 'arrow-expand-horizontal', x: STEP, y: 0 },
  { name: 'shorter', icon: 'arrow-collapse-vertical', x: 0, y: -STEP },
  { name: 'taller', icon: 'arrow-expand-vertical', x: 0, y: STEP },
] as const;

type Step = (typeof MOVE_STEPS | typeof RESIZE_STEPS)[number];

interface ArrangeFormProps {
  frame: Frame;
  onChange: (frame: Frame) => void;
}

/** Moves and resizes without a drag. */
export function ArrangeForm({
  frame,
  onChange,
}: ArrangeFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { x, y, w, h } = frame;

  function renderButton({ name, icon }: Step, nextFrame: Frame): ReactElement {
    return (
      <View key={name} style={styles.buttonCell}>
        <IconButton
          isLabelVisible
          icon={icon}
          label={t(`diagram.arrange.${name}`)}
          onPress={() => onChange(nextFrame)}
        />
      </View>
    );
  }

  return (
    <View style={styles.sections}>
      <SectionHeader
        label={t('diagram.arrange.position')}
        detail={t('diagram.arrange.positionValue', { x, y })}
      />
      <View style={styles.buttonRow}>
        {MOVE_STEPS.map(step =>
          renderButton(step, moveFrame(frame, step, GRID_SIZE)),
        )}
      </View>
      <SectionHeader
        label={t('diagram.arrange.size')}
        detail={t('diagram.arrange.sizeValue', { w, h })}
      />
      <View style={styles.buttonRow}>
        {RESIZE_STEPS.map(step =>
          renderButton(
            step,
            resizeFrame(frame, BOTTOM_RIGHT, step, GRID_SIZE, MIN_SHAPE_SIZE),
          ),
        )}
      </View>
    </View>
  );
}
