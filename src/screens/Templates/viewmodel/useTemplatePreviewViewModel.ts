import { useState } from 'react';
import { useSubmission, type QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getLocalDay } from '../../../models/dates';
import type { Template } from '../../../models/templates';
import type { ScreenProps } from '../../../navigation/types';
import { useGetTemplateQuery } from '../../../store/templatesApi';

interface TemplatePreviewViewModel {
  templateQuery: QueryResult<Template>;
  today: string;
  name: string;
  setName: (name: string) => void;
  isCreating: boolean;
  /** Opens the new universe, or Upgrade at the free limit. A blank name stands for the template's. */
  submitForm: () => Promise<void>;
  goBack: () => void;
}

export function useTemplatePreviewViewModel({
  navigation,
  route,
}: ScreenProps<'TemplatePreview'>): TemplatePreviewViewModel {
  const { templateId } = route.params;
  const { templateService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const runAction = useActionRunner();
  const { isSubmitting, submitAction } = useSubmission();
  const today = getLocalDay(useFormatters().now);
  const templateQuery = useGetTemplateQuery({ templateId, today });
  const [typedName, setTypedName] = useState<string | null>(null);
  const defaultName = templateQuery.data?.name ?? '';

  async function createUniverse(): Promise<void> {
    const universe = await templateService.createUniverse(
      templateId,
      typedName?.trim() || defaultName,
    );
    // Going back from the new universe leads to the list, not to the gallery.
    navigation.popToTop();
    openScreen('UniverseHome', { universeId: universe.id });
  }

  function submitForm(): Promise<void> {
    return submitAction(() =>
      runAction(createUniverse, { onUnlock: submitForm }),
    );
  }

  return {
    templateQuery,
    today,
    name: typedName ?? defaultName,
    setName: setTypedName,
    isCreating: isSubmitting,
    submitForm,
    goBack,
  };
}
