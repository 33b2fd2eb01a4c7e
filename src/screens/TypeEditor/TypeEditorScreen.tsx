import type { ReactElement } from 'react';
import { QueryBoundary, Screen, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useListCustomTypesQuery } from '../../store/objectsApi';
import { TypeForm } from './components/TypeForm';

/** The form reads its initial values once, so it mounts after the types have loaded. */
export function TypeEditorScreen({
  route,
  navigation,
}: ScreenProps<'TypeEditor'>): ReactElement {
  const typesQuery = useListCustomTypesQuery();

  return typesQuery.data ? (
    <TypeForm params={route.params} allTypes={typesQuery.data} />
  ) : (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <QueryBoundary query={typesQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}
