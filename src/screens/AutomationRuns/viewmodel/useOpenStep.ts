import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a step's form, in the automation's editor if that is already open. Call it outside the tabs. */
export function useOpenStep(): (automationId: string, stepId: string) => void {
  const navigation = useNavigation();

  return (automationId, stepId) =>
    navigation.dispatch(({ routes }) => {
      const { params = {} } =
        routes.filter(({ name }) => name === 'AutomationEditor').at(-1) ?? {};
      const isEditorOpen =
        'automationId' in params && params.automationId === automationId;
      const createAction = isEditorOpen
        ? StackActions.popTo
        : StackActions.push;
      return createAction('AutomationEditor', { automationId, stepId });
    });
}
