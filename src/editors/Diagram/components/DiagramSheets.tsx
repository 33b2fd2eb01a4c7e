import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, BottomSheet, type ModalProps } from '../../../components';
import { describeElement } from '../viewmodel/describeElement';
import {
  listGestureActions,
  listSelectionActions,
} from '../viewmodel/diagramActions';
import type {
  DiagramSheetName,
  DiagramViewModel,
} from '../viewmodel/useDiagramViewModel';
import { ArrangeForm } from './ArrangeForm';
import { ElementListSheet } from './ElementListSheet';
import { ConnectorStyleForm, ShapeStyleForm } from './StyleForms';
import { TextSheet } from './TextSheet';

export function DiagramSheets({
  viewModel,
}: {
  viewModel: DiagramViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { body, edits, modals, selection } = viewModel;
  const { shape, connector } = selection;
  const element = shape ?? connector;

  /** The sheet also closes when a sync removes its element. */
  function getElementSheetProps(name: DiagramSheetName): ModalProps {
    const props = modals.getModalProps(name);
    return {
      ...props,
      isVisible: props.isVisible && element !== undefined,
      onHidden: element ? undefined : props.onClose,
    };
  }

  return (
    <>
      <ElementListSheet
        {...modals.getModalProps('list')}
        title={t('diagram.listTitle')}
        emptyTitle={t('diagram.empty.title')}
        elements={viewModel.elements}
        onPick={elementId => {
          viewModel.changeMode('select');
          selection.revealElement(elementId);
          modals.openModal('menu');
        }}
      />
      <ActionSheet
        {...getElementSheetProps('menu')}
        title={element ? describeElement(element, t).title : ''}
        actions={[
          ...listGestureActions(viewModel, t),
          ...listSelectionActions(viewModel, t),
        ]}
      />
      <ElementListSheet
        {...modals.getModalProps('target')}
        title={t('diagram.actions.connect')}
        emptyTitle={t('diagram.noTargets')}
        elements={body.shapes.filter(({ id }) => id !== shape?.id)}
        onPick={targetId => shape && edits.connectShapes(shape.id, targetId)}
      />
      <TextSheet
        {...getElementSheetProps('text')}
        onClose={viewModel.closeTextSheet}
        selection={selection}
        edits={edits}
      />
      <BottomSheet
        {...getElementSheetProps('style')}
        title={t('diagram.tools.style')}
      >
        {shape && (
          <ShapeStyleForm
            style={shape.style}
            onChange={changes => edits.styleShape(shape.id, changes)}
          />
        )}
        {connector && (
          <ConnectorStyleForm
            style={connector}
            onChange={changes => edits.styleEdge(connector.id, changes)}
          />
        )}
      </BottomSheet>
      <BottomSheet
        {...getElementSheetProps('arrange')}
        title={t('diagram.actions.arrange')}
      >
        {shape && (
          <ArrangeForm
            frame={shape}
            onChange={frame => edits.setFrame(shape.id, frame)}
          />
        )}
      </BottomSheet>
    </>
  );
}
