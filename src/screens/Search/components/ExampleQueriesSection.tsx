import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../../components';
import type { IconName } from '../../../components/Icon';
import {
  BUILT_IN_EXAMPLES,
  type ExampleQuery,
} from '../../../services/query/exampleQueries';
import { useListExampleQueriesQuery } from '../../../store/queryApi';

const EXAMPLE_ICONS: Record<ExampleQuery['kind'], IconName> = {
  dueSoon: 'flag-outline',
  overdue: 'clock-alert-outline',
  upcomingEvents: 'calendar-clock-outline',
  upcomingField: 'calendar-outline',
};

interface ExampleQueriesSectionProps {
  universeId: string | null;
  onRun: (text: string) => void;
}

export function ExampleQueriesSection({
  universeId,
  onRun,
}: ExampleQueriesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: examples = BUILT_IN_EXAMPLES } =
    useListExampleQueriesQuery(universeId);

  return (
    <>
      <SectionHeader label={t('search.examples.title')} />
      <RowGroup inset="icon">
        {examples.map(({ kind, text, fieldLabel = '' }) => (
          <ListRow
            key={text}
            icon={EXAMPLE_ICONS[kind]}
            title={t(`search.examples.${kind}`, { fieldLabel })}
            hasChevron
            onPress={() => onRun(text)}
          />
        ))}
      </RowGroup>
    </>
  );
}
