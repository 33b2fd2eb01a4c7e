import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Card, Icon, useStyles } from '../components';
import { useObjectTypes } from '../hooks/useObjectTypes';
import type { DataObject } from '../models/records';
import { getPreview } from './previews';
import { createStyles } from './styles/ObjectCard.styles';

interface ObjectCardProps {
  object: DataObject;
  /** Sizes the card. The preview is clipped to the space below the title. */
  style?: StyleProp<ViewStyle>;
}

/** The content of an `ObjectCard`, for a caller that draws its own frame. It fills its parent. */
export function ObjectPreview({
  object,
  style,
}: ObjectCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const Preview = getPreview(object.typeId);

  return (
    <View style={[styles.preview, style]}>
      <View style={styles.previewContent}>
        <Preview object={object} />
      </View>
    </View>
  );
}

interface ObjectCardFrameProps extends Pick<ObjectCardProps, 'style'> {
  typeId: string;
  title: string;
  children?: ReactNode;
}

/** An `ObjectCard` without its preview, for an object whose body is not loaded. */
export function ObjectCardFrame({
  typeId,
  title,
  style,
  children,
}: ObjectCardFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { icon, color } = useObjectTypes().getType(typeId);

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Icon name={icon} size={16} color={color} />
        <AppText
          variant="secondaryStrong"
          numberOfLines={1}
          style={styles.title}
        >
          {title || t('objects.untitled')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

/** A read-only preview of any object, under its type's icon and its title. */
export function ObjectCard({ object, style }: ObjectCardProps): ReactElement {
  return (
    <ObjectCardFrame typeId={object.typeId} title={object.title} style={style}>
      <ObjectPreview object={object} />
    </ObjectCardFrame>
  );
}
