import type { TFunction } from 'i18next';
import type { IconName, ToolbarItem } from '../../../components';
import type { SelectionAction } from '../../../components/viewport';
import type { DiagramMode, DiagramViewModel } from './useDiagramViewModel';

export function listToolbarItems(
  viewModel: DiagramViewModel,
  t: TFunction,
): ToolbarItem[] {
  function createModeItem(mode: DiagramMode, icon: IconName): ToolbarItem {
    const isSelected = viewModel.mode === mode;
    return {
      icon,
      label: t(`diagram.tools.${mode}`),
      isSelected,
      onPress: () => viewModel.changeMode(isSelected ? 'select' : mode),
    };
  }

  return [
    createModeItem('select', 'cursor-default-outline'),
    createModeItem('shape', 'shape-outline'),
    {
      ...createModeItem('connect', 'vector-line'),
      disabled: viewModel.body.shapes.length < 2,
    },
    {
      icon: 'format-text',
      label: t('diagram.tools.text'),
      onPress: () => viewModel.addShape('text'),
    },
    {
      icon: 'format-color-fill',
      label: t('diagram.tools.style'),
      disabled: viewModel.selection.frame === null,
      onPress: () => viewModel.openEditingSheet('style'),
    },
  ];
}

/** The actions of the floating bar. */
export function listSelectionActions(
  { selection, edits, openEditingSheet }: DiagramViewModel,
  t: TFunction,
): SelectionAction[] {
  const { shape, connector } = selection;
  const editActions: SelectionAction[] = [
    {
      icon: 'pencil-outline',
      label: t(
        shape ? 'diagram.actions.editText' : 'diagram.actions.editLabel',
      ),
      onPress: () => openEditingSheet('text'),
    },
    {
      icon: 'palette-outline',
      label: t('diagram.actions.style'),
      onPress: () => openEditingSheet('style'),
    },
  ];

  if (shape) {
    return [
      ...editActions,
      {
        icon: 'content-copy',
        label: t('diagram.actions.duplicateShape'),
        onPress: () => selection.revealElement(edits.duplicateShape(shape.id)),
      },
      {
        icon: 'trash-can-outline',
        label: t('diagram.actions.deleteShape'),
        isDestructive: true,
        onPress: () => edits.deleteShape(shape.id),
      },
    ];
  }
  if (connector) {
    return [
      ...editActions,
      {
        icon: 'swap-horizontal',
        label: t('diagram.actions.reverse'),
        disabled: connector.hasOpposite,
        onPress: () => edits.reverseEdge(connector),
      },
      {
        icon: 'trash-can-outline',
        label: t('diagram.actions.deleteConnector'),
        isDestructive: true,
        onPress: () => edits.deleteEdge(connector.id),
      },
    ];
  }
  return [];
}

/** The equivalents of the drag gestures, for the menu of a listed shape. */
export function listGestureActions(
  { selection, modals, openEditingSheet }: DiagramViewModel,
  t: TFunction,
): SelectionAction[] {
  return selection.shape
    ? [
        {
          icon: 'vector-line',
          label: t('diagram.actions.connect'),
          onPress: () => modals.openModal('target'),
        },
        {
          icon: 'arrow-all',
          label: t('diagram.actions.arrange'),
          onPress: () => openEditingSheet('arrange'),
        },
      ]
    : [];
}
