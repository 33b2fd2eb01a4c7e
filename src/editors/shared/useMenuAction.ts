import { createContext, useContext, useEffect } from 'react';
import type { SheetAction } from '../../components/ActionSheet';
import { useLatestCallback } from '../../hooks/useLatestCallback';

export const MenuActionContext = createContext<
  ((action: SheetAction | null) => void) | null
>(null);

/** Adds the editor's own action to the header's menu. An editor has at most one. */
export function useMenuAction({
  icon,
  label,
  disabled,
  onPress,
}: SheetAction): void {
  const setMenuAction = useContext(MenuActionContext);
  const handlePress = useLatestCallback(onPress);

  useEffect(() => {
    setMenuAction?.({ icon, label, disabled, onPress: handlePress });
    return () => setMenuAction?.(null);
  }, [disabled, handlePress, icon, label, setMenuAction]);
}
