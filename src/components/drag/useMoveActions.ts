import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';
import type { IconName } from '../Icon';

export interface MoveAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

type MoveAccessibilityProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns a function that lists the menu equivalents of dragging an item. */
export function useMoveActions(
  itemCount: number,
  onMove: (fromIndex: number, toIndex: number) => void,
): (index: number) => MoveAction[] {
  const { t } = useTranslation();
  const lastIndex = itemCount - 1;

  return index => {
    const createAction = (
      label: string,
      icon: IconName,
      toIndex: number,
    ): MoveAction => ({
      label,
      icon,
      onPress: () => {
        onMove(index, toIndex);
        AccessibilityInfo.announceForAccessibility(
          t('drag.moved', { position: toIndex + 1, total: itemCount }),
        );
      },
    });

    return [
      index > 1 && createAction(t('drag.moveToTop'), 'arrow-collapse-up', 0),
      index > 0 && createAction(t('drag.moveUp'), 'arrow-up', index - 1),
      index < lastIndex &&
        createAction(t('drag.moveDown'), 'arrow-down', index + 1),
      index < lastIndex - 1 &&
        createAction(t('drag.moveToBottom'), 'arrow-collapse-down', lastIndex),
    ].filter(action => action !== false);
  };
}

/** Returns the props that offer `actions` to screen readers on a control. */
export function createMoveAccessibilityProps(
  actions: MoveAction[],
): MoveAccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
