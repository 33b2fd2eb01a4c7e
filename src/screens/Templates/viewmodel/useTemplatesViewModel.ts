import type { QueryResult } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsFreePlan } from '../../../hooks/useIsFreePlan';
import type { TemplateSummary } from '../../../models/templates';
import { useListTemplatesQuery } from '../../../store/templatesApi';

interface TemplatesViewModel {
  templatesQuery: QueryResult<TemplateSummary[]>;
  isFreePlan: boolean;
  openPreview: (templateId: string) => void;
  goBack: () => void;
}

export function useTemplatesViewModel(): TemplatesViewModel {
  const { openScreen, goBack } = useAppNavigation();
  return {
    templatesQuery: useListTemplatesQuery(),
    isFreePlan: useIsFreePlan(),
    openPreview: templateId => openScreen('TemplatePreview', { templateId }),
    goBack,
  };
}
