import { useState } from 'react';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePreference } from '../../../hooks/usePreference';
import {
  appearancePreference,
  type Appearance,
} from '../../../models/preferences';

interface AppearanceViewModel {
  appearance: Appearance;
  isSheetVisible: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  selectAppearance: (appearance: Appearance) => void;
}

export function useAppearanceViewModel(): AppearanceViewModel {
  const runAction = useActionRunner();
  const { value, setValue } = usePreference(appearancePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return {
    appearance: value,
    isSheetVisible,
    openSheet: () => setIsSheetVisible(true),
    closeSheet: () => setIsSheetVisible(false),
    selectAppearance: appearance => runAction(() => setValue(appearance)),
  };
}
