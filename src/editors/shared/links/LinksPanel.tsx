import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../components';
import { LinksCard } from './LinksCard';
import type { LinksPanelProps } from './types';
import { usePageRelationHandlers } from './viewmodel/usePageRelationHandlers';

/** The links and backlinks of an object, as a section of a scrolling page. */
export function LinksPanel(props: LinksPanelProps): ReactElement {
  const { t } = useTranslation();
  const handlers = usePageRelationHandlers();

  return (
    <View>
      <SectionHeader label={t('links.title.outgoing')} />
      <LinksCard {...props} {...handlers} />
    </View>
  );
}
