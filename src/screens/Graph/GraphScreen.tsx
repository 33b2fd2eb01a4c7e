import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyPlaceholder,
  QueryBoundary,
  Screen,
  ScreenHeader,
  useStyles,
  type IconAction,
} from '../../components';
import { LinkPickerSheet } from '../../editors/shared/links/LinkPickerSheet';
import { useOpenNewObject } from '../../hooks/useOpenNewObject';
import type { ScreenProps } from '../../navigation/types';
import { GraphCanvas } from './components/GraphCanvas';
import { GraphFooter } from './components/GraphFooter';
import { createStyles } from './styles/GraphScreen.styles';
import { useGraphViewModel } from './viewmodel/useGraphViewModel';

export function GraphScreen({ route }: ScreenProps<'Graph'>): ReactElement {
  const { t } = useTranslation();
  const openNewObject = useOpenNewObject();
  const styles = useStyles(createStyles);
  const viewModel = useGraphViewModel(route.params);
  const { layout } = viewModel;
  const hasLinks = layout !== null && layout.nodes.length > 1;
  const fitAction: IconAction = {
    icon: 'fit-to-screen-outline',
    label: t('graph.fit'),
    onPress: viewModel.viewport.fitToContent,
  };

  function renderContent(): ReactElement {
    if (layout === null) {
      return (
        <EmptyPlaceholder
          icon="trash-can-outline"
          color="neutral"
          title={t('graph.missing.title')}
          message={t('graph.missing.message')}
        />
      );
    }
    if (!hasLinks) {
      return (
        <EmptyPlaceholder
          icon="graph-outline"
          title={t('graph.empty.title')}
          message={t('graph.empty.message')}
          action={{
            label: t('links.add'),
            icon: 'plus',
            onPress: () => viewModel.openModal('linkPicker'),
          }}
        />
      );
    }
    return (
      <>
        <GraphCanvas layout={layout} viewModel={viewModel} />
        <GraphFooter
          center={layout.nodes[0]}
          depth={viewModel.depth}
          onChangeDepth={viewModel.setDepth}
        />
      </>
    );
  }

  return (
    <Screen
      isFullWidth
      background={hasLinks ? 'surface' : 'background'}
      header={
        <ScreenHeader
          title={t('graph.title')}
          actions={hasLinks ? [fitAction] : []}
          onBack={viewModel.goBack}
        />
      }
    >
      <QueryBoundary
        query={viewModel.query}
        skeleton={<View style={styles.skeleton} />}
      >
        {renderContent}
      </QueryBoundary>
      {layout && (
        <LinkPickerSheet
          onOpenNewObject={openNewObject}
          {...viewModel.getModalProps('linkPicker')}
          object={layout.nodes[0].object}
          ensureStored={() => Promise.resolve()}
        />
      )}
    </Screen>
  );
}
