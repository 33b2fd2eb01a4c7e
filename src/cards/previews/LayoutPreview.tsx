import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Icon, useStyles, useTheme } from '../../components';
import { useMembers } from '../../hooks/useMembers';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import { getBounds, type Frame } from '../../models/geometry';
import {
  listLayoutMemberIds,
  listLiveItems,
  type LayoutBody,
  type LayoutItem,
} from '../../models/objectTypes/layout';
import { PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/LayoutPreview.styles';

const MAX_ITEM_COUNT = 30;

function getRelativePosition(frame: Frame, bounds: Frame): ViewStyle {
  return {
    left: `${(100 * (frame.x - bounds.x)) / bounds.w}%`,
    top: `${(100 * (frame.y - bounds.y)) / bounds.h}%`,
    width: `${(100 * frame.w) / bounds.w}%`,
    height: `${(100 * frame.h) / bounds.h}%`,
  };
}

/** Draws members as tiles, without their previews, so layouts that contain each other do not recurse. */
export function LayoutPreview({
  object: { body },
}: PreviewProps<LayoutBody>): ReactElement | null {
  const { t } = useTranslation();
  const { typeColors } = useTheme();
  const styles = useStyles(createStyles);
  const { getType } = useObjectTypes();
  const { data: membersById } = useMembers(listLayoutMemberIds(body.items));

  function renderTile(item: LayoutItem): ReactElement | undefined {
    if (item.kind === 'text') {
      return (
        <View
          role="img"
          aria-label={item.text}
          style={[styles.tile, styles.textTile]}
        >
          <Icon name="format-text" size={16} color="textSecondary" />
        </View>
      );
    }
    const member = membersById?.get(item.objId);
    const type = member && getType(member.typeId);
    return (
      type && (
        <View
          role="img"
          aria-label={member.title}
          style={[
            styles.tile,
            { backgroundColor: typeColors[type.color].tile },
          ]}
        >
          <Icon name={type.icon} size={16} color={type.color} />
        </View>
      )
    );
  }

  if (membersById === undefined) {
    return null;
  }
  const items = listLiveItems(body.items, membersById).slice(0, MAX_ITEM_COUNT);
  const bounds = getBounds(items);
  if (bounds === null) {
    return <PreviewPlaceholder message={t('cards.noItems')} />;
  }
  return (
    <View style={styles.canvas}>
      {items.map(item => (
        <View
          key={item.id}
          style={[styles.item, getRelativePosition(item, bounds)]}
        >
          {renderTile(item)}
        </View>
      ))}
    </View>
  );
}
