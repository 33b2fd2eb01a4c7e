import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  QueryBoundary,
  Screen,
  ScreenHeader,
  useStyles,
} from '../../components';
import { CardGrid } from './components/CardGrid';
import { TemplateCard } from './components/TemplateCard';
import { createStyles } from './styles/TemplatesScreen.styles';
import { useTemplatesViewModel } from './viewmodel/useTemplatesViewModel';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { templatesQuery, isFreePlan, openPreview, goBack } =
    useTemplatesViewModel();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('templates.title')} onBack={goBack} />}
    >
      <View style={styles.introduction}>
        <AppText variant="secondary" color="textSecondary">
          {t('templates.introduction')}
        </AppText>
        {isFreePlan && (
          <AppText variant="secondary" color="textSecondary">
            {t('templates.freeLimit')}
          </AppText>
        )}
      </View>
      <QueryBoundary query={templatesQuery}>
        {templates => (
          <CardGrid
            items={templates}
            renderItem={template => (
              <TemplateCard
                template={template}
                onPress={() => openPreview(template.id)}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
