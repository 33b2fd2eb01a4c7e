import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { TypeTile } from '../../../cards/TypeTile';
import {
  AppText,
  IconButton,
  IconTile,
  Pill,
  Touchable,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import { DEPENDENCY_KIND, isBuiltInLinkKind } from '../../../models/links';
import {
  createStyles,
  getColumnCenter,
  INDENT_WIDTH,
} from '../styles/NodeRow.styles';
import type { RowHandlers } from '../viewmodel/useHierarchyViewModel';
import type { NodeRowData } from '../viewmodel/useNodeRows';
import { Connectors } from './Connectors';

interface NodeRowProps {
  row: NodeRowData;
  isSelected: boolean;
  isLifted: boolean;
  handlers: RowHandlers;
}

function NodeRowView({
  row,
  isSelected,
  isLifted,
  handlers,
}: NodeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge();
  const { title, typeId, kind, depth, descendantCount, isCollapsed } = row;
  const isLive = typeId !== null;
  const hasChildren = descendantCount > 0;
  const kindLabel = isBuiltInLinkKind(kind)
    ? t(`links.kinds.outgoing.${kind}`)
    : kind;
  const columnCenter = getColumnCenter(depth);

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {!isLifted && <Connectors row={row} />}
      <Touchable
        aria-label={joinDetails([
          title,
          t('hierarchy.level', { level: depth + 1 }),
          depth > 0 ? kindLabel : undefined,
        ])}
        accessibilityState={{ selected: isSelected }}
        onPress={() => handlers.pressRow(row)}
        style={[
          styles.content,
          { paddingLeft: columnCenter + INDENT_WIDTH / 2 },
        ]}
      >
        {isLive ? (
          <TypeTile typeId={typeId} size="small" />
        ) : (
          <IconTile icon="trash-can-outline" color="neutral" size="small" />
        )}
        <View style={isStacked ? styles.stacked : styles.inline}>
          <View style={[styles.labels, !isStacked && styles.inlineLabels]}>
            <AppText
              variant={hasChildren && isLive ? 'bodyMedium' : 'body'}
              color={isLive ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {hasChildren && (isCollapsed || isLifted) && depth > 0 && (
              <AppText variant="caption" color="textSecondary">
                {t('hierarchy.inside', { count: descendantCount })}
              </AppText>
            )}
          </View>
          <View style={[styles.trailing, !isStacked && styles.inlineTrailing]}>
            {depth > 0 && (
              <Pill
                label={kindLabel}
                tone={kind === DEPENDENCY_KIND ? 'warning' : 'neutral'}
              />
            )}
            {depth === 0 && hasChildren && (
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.title}
              >
                {t('hierarchy.nodeCount', {
                  count: descendantCount + Number(isLive),
                })}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      {hasChildren && (
        <View style={[styles.toggle, { left: columnCenter }]}>
          <IconButton
            icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
            size={20}
            color="textSecondary"
            label={t(isCollapsed ? 'hierarchy.expand' : 'hierarchy.collapse', {
              title,
            })}
            onPress={() => handlers.toggleCollapsed(row)}
          />
        </View>
      )}
    </View>
  );
}

export const NodeRow = memo(NodeRowView);
