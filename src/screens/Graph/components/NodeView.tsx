import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TypeTile } from '../../../cards/TypeTile';
import { AppText, Icon, useStyles, useTheme } from '../../../components';
import { getFrameStyle } from '../../../components/viewport';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { PlacedNode } from '../../../services/graph/nodeGeometry';
import { createStyles } from '../styles/GraphCanvas.styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface NodeViewProps {
  node: PlacedNode;
  isSelected: boolean;
  onActivate: (nodeId: string) => void;
}

/** Text on the canvas ignores the system's font scale, because the canvas zooms. */
export function NodeView({
  node,
  isSelected,
  onActivate,
}: NodeViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const type = useObjectTypes().getType(node.object.typeId);
  const palette = useTheme().typeColors[type.color];
  const { shapeFrame, titleFrame, universeName, hiddenCount } = node;
  const isCenter = node.parentId === null;
  const title = (
    <AppText
      variant={isCenter ? 'secondaryStrong' : 'secondaryMedium'}
      numberOfLines={node.titleLineCount}
      allowFontScaling={false}
      style={styles.text}
    >
      {node.title}
    </AppText>
  );

  return (
    <>
      <View
        accessible
        role="button"
        aria-label={[node.title, type.name, universeName]
          .filter(Boolean)
          .join(', ')}
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(node.id)}
        style={[
          getFrameStyle(shapeFrame),
          styles.shape,
          isCenter && styles.centerCard,
          isSelected ? styles.selectedShape : { borderColor: palette.base },
        ]}
      >
        {isCenter ? (
          <>
            <TypeTile typeId={type.id} size="large" />
            {title}
          </>
        ) : (
          <View style={[styles.circle, { backgroundColor: palette.tile }]}>
            <Icon name={type.icon} size={24} color={type.color} />
          </View>
        )}
      </View>
      {!isCenter && (
        <View
          aria-hidden
          style={[
            getFrameStyle(titleFrame),
            titleFrame.y < shapeFrame.y && styles.titleAbove,
          ]}
        >
          {title}
          {universeName ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.text}
            >
              <Icon name="orbit" size={12} /> {universeName}
            </AppText>
          ) : null}
        </View>
      )}
      {hiddenCount > 0 && (
        <View
          style={[
            styles.badge,
            { left: shapeFrame.x + shapeFrame.w, top: shapeFrame.y },
          ]}
        >
          <AppText
            variant="captionMedium"
            color="onInverseSurface"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {t('graph.hiddenBadge', { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </>
  );
}
