import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryBoundary, useStyles } from '../../components';
import {
  listLayoutMemberIds,
  type LayoutBody,
} from '../../models/objectTypes/layout';
import type { EditorProps } from '../EditorProps';
import { CardsSkeleton } from '../shared/CardsSkeleton';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { AddMemberSheet } from '../shared/members/AddMemberSheet';
import { ArrangeMenu } from './components/ArrangeMenu';
import { ExportView } from './components/ExportView';
import { LayoutCanvas } from './components/LayoutCanvas';
import { LayoutToolbar } from './components/LayoutToolbar';
import { TextSheet } from './components/TextSheet';
import { createStyles } from './styles/LayoutEditor.styles';
import { useLayoutViewModel } from './viewmodel/useLayoutViewModel';

export function LayoutEditor(props: EditorProps<LayoutBody>): ReactElement {
  const { object } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const layout = useLayoutViewModel(props);

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<LayoutToolbar layout={layout} />}
    >
      {/* The opaque page covers this view. */}
      {layout.exportContent && <ExportView {...layout.exportContent} />}
      <View style={styles.page}>
        <QueryBoundary query={layout.members} skeleton={<CardsSkeleton />}>
          {() => <LayoutCanvas layout={layout} />}
        </QueryBoundary>
      </View>
      <ArrangeMenu layout={layout} />
      <TextSheet form={layout.textForm} />
      <AddMemberSheet
        {...layout.getModalProps('addObject')}
        title={t('layout.addObject')}
        universeId={object.universeId}
        excludedIds={[object.id, ...listLayoutMemberIds(object.body.items)]}
        onAdd={layout.addObjects}
      />
    </FullScreenLayout>
  );
}
