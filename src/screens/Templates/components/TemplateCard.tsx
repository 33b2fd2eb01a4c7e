import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, useStyles } from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { TemplateSummary } from '../../../models/templates';
import { createStyles } from '../styles/TemplateCard.styles';
import { TemplateIllustration } from './TemplateIllustration';

interface TemplateCardProps {
  template: TemplateSummary;
  onPress: () => void;
}

export function TemplateCard({
  template,
  onPress,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { getType } = useObjectTypes();
  const countLabel = t('templates.objectCount', {
    count: template.objectCount,
  });

  return (
    <Card
      aria-label={`${template.name}, ${countLabel}`}
      style={styles.card}
      onPress={onPress}
    >
      <TemplateIllustration template={template} style={styles.illustration} />
      <View style={styles.labels}>
        <AppText variant="secondaryStrong">{template.name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {countLabel}
          </AppText>
          <View style={styles.icons}>
            {template.featuredTypeIds
              .map(getType)
              .map(({ id, icon, color }) => (
                <Icon key={id} name={icon} size={16} color={color} />
              ))}
          </View>
        </View>
      </View>
    </Card>
  );
}
