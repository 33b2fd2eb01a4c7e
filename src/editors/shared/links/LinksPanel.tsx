import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../components';
import { useGetRelationSummaryQuery } from '../../../store/linksApi';
import { LinksCard } from './LinksCard';
import type { LinksPanelProps } from './types';
import { useGraphAction } from './viewmodel/useGraphAction';
import { usePageRelationHandlers } from './viewmodel/usePageRelationHandlers';

/** The links and backlinks of an object, as a section of a scrolling page. */
export function LinksPanel(props: LinksPanelProps): ReactElement {
  const { t } = useTranslation();
  const handlers = usePageRelationHandlers();
  const graphAction = useGraphAction(props);
  const { data } = useGetRelationSummaryQuery(props.object.id);
  const hasOnlyBacklinks =
    data?.outgoing.totalCount === 0 && data.incoming.totalCount > 0;

  return (
    <View>
      <SectionHeader
        label={t(`links.title.${hasOnlyBacklinks ? 'incoming' : 'outgoing'}`)}
        action={graphAction}
      />
      <LinksCard
        {...props}
        {...handlers}
        hasBacklinksHeader={!hasOnlyBacklinks}
      />
    </View>
  );
}
