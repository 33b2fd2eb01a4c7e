import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ObjectCard, ObjectCardFrame } from '../../../cards/ObjectCard';
import {
  AppText,
  Card,
  FontScalingContext,
  useStyles,
} from '../../../components';
import type { LayoutItem, TextItem } from '../../../models/objectTypes/layout';
import type { DataObject } from '../../../models/records';
import type { TextVariant } from '../../../theme';
import { createStyles } from '../styles/LayoutEditor.styles';

const TEXT_VARIANTS: Record<TextItem['style'], TextVariant> = {
  heading: 'title',
  body: 'body',
  sticky: 'secondaryMedium',
};

export interface ItemContentProps {
  item: LayoutItem;
  /** Without it, a card shows only `typeId` and `title`. */
  object?: DataObject;
  /** Without it and `object`, a card is blank. */
  typeId?: string;
  title?: string;
}

function Content({
  item,
  object,
  typeId,
  title = '',
}: ItemContentProps): ReactElement {
  const styles = useStyles(createStyles);

  if (item.kind === 'text') {
    return (
      <View style={[styles.fill, item.style === 'sticky' && styles.stickyBase]}>
        <AppText
          variant={TEXT_VARIANTS[item.style]}
          adjustsFontSizeToFit
          style={[styles.text, item.style === 'sticky' && styles.stickyTint]}
        >
          {item.text}
        </AppText>
      </View>
    );
  }
  if (object) {
    return <ObjectCard object={object} style={styles.fill} />;
  }
  return typeId ? (
    <ObjectCardFrame typeId={typeId} title={title} style={styles.fill} />
  ) : (
    <Card style={styles.fill}>{null}</Card>
  );
}

/** The frame has a fixed size, so the text has too. Zooming enlarges both. */
function ItemContentView(props: ItemContentProps): ReactElement {
  return (
    <FontScalingContext value={false}>
      <Content {...props} />
    </FontScalingContext>
  );
}

export const ItemContent = memo(ItemContentView);
