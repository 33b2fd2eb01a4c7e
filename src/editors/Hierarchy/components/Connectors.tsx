import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../../components';
import { DEPENDENCY_KIND } from '../../../models/links';
import type { HierarchyRow } from '../../../services/hierarchies/hierarchyRows';
import {
  CORNER_RADIUS,
  createStyles,
  LINE_WIDTH,
} from '../styles/Connectors.styles';
import { getColumnCenter, INDENT_WIDTH } from '../styles/NodeRow.styles';

// A branch ends just before the row's chevron, or before its tile when it has no children.
const BRANCH_WIDTHS = {
  toChevron: INDENT_WIDTH - 8,
  toTile: INDENT_WIDTH + 11,
};
const ARROW_LENGTH = 7;
const SOLID_KINDS = ['child', 'parent', DEPENDENCY_KIND];

function getDashPattern(kind: string): string | undefined {
  if (SOLID_KINDS.includes(kind)) {
    return undefined;
  }
  return kind === 'peer' ? '5 3' : '1.5 2.5';
}

/** The corner that leaves the parent's line, and the stroke that shows the edge's kind. */
function Branch({ row }: { row: HierarchyRow }): ReactElement {
  const { colors } = useTheme();
  const width =
    row.descendantCount > 0 ? BRANCH_WIDTHS.toChevron : BRANCH_WIDTHS.toTile;
  const isDependency = row.kind === DEPENDENCY_KIND;
  const strokeEnd = isDependency ? width - ARROW_LENGTH : width;
  const lineCenter = LINE_WIDTH / 2;

  return (
    <Svg width={width} height={2 * CORNER_RADIUS} fill="none">
      <Path
        d={`M${lineCenter} 0 Q${lineCenter} ${CORNER_RADIUS} ${CORNER_RADIUS} ${CORNER_RADIUS}`}
        stroke={colors.iconMuted}
        strokeWidth={LINE_WIDTH}
      />
      <Path
        d={`M${CORNER_RADIUS} ${CORNER_RADIUS} H${strokeEnd}`}
        stroke={isDependency ? colors.warning : colors.iconMuted}
        strokeWidth={isDependency ? 2 * LINE_WIDTH : LINE_WIDTH}
        strokeDasharray={getDashPattern(row.kind)}
      />
      {isDependency && (
        <Path
          d={`M${width} ${CORNER_RADIUS} l${-ARROW_LENGTH} -4 v8 Z`}
          fill={colors.warning}
        />
      )}
    </Svg>
  );
}

/** One row's share of the tree's lines. The vertical ones are views, which stretch with the row's height. */
export function Connectors({ row }: { row: HierarchyRow }): ReactElement {
  const styles = useStyles(createStyles);
  const parentColumn = { left: getColumnCenter(row.depth - 1) };

  return (
    <View aria-hidden style={styles.layer}>
      {row.lineDepths.map(depth => (
        <View
          key={depth}
          style={[styles.line, { left: getColumnCenter(depth) }]}
        />
      ))}
      {row.depth > 0 && (
        <>
          <View style={[styles.line, styles.lineToCorner, parentColumn]} />
          <View style={[styles.branch, parentColumn]}>
            <Branch row={row} />
          </View>
        </>
      )}
      {row.descendantCount > 0 && !row.isCollapsed && (
        <View
          style={[
            styles.line,
            styles.lineFromChevron,
            { left: getColumnCenter(row.depth) },
          ]}
        />
      )}
    </View>
  );
}
