import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  QueryBoundary,
  Screen,
  ScreenHeader,
  useStyles,
} from '../../components';
import { TemplateCard } from './components/TemplateCard';
import { TemplateGrid } from './components/TemplateGrid';
import { TemplatesSkeleton } from './components/TemplatesSkeleton';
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
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.introduction}
      >
        {t(
          isFreePlan ? 'templates.freeIntroduction' : 'templates.introduction',
        )}
      </AppText>
      <QueryBoundary query={templatesQuery} skeleton={<TemplatesSkeleton />}>
        {templates => (
          <TemplateGrid>
            {templates.map(template => (
              <TemplateCard
                key={template.id}
                template={template}
                onPress={() => openPreview(template.id)}
              />
            ))}
          </TemplateGrid>
        )}
      </QueryBoundary>
    </Screen>
  );
}
