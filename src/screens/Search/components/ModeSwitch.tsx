import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  SegmentedControl,
  useIsKeyboardVisible,
  useStyles,
} from '../../../components';
import type { SearchMode } from '../../../models/recentSearches';
import { createStyles } from '../styles/panel.styles';
import { PanelSection } from './PanelSection';

/** In a shorter window the keyboard would leave no space for results. */
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 700;

interface ModeSwitchProps {
  mode: SearchMode;
  onChange: (mode: SearchMode) => void;
}

export function ModeSwitch({
  mode,
  onChange,
}: ModeSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();

  if (isKeyboardVisible && height < MIN_WINDOW_HEIGHT_WITH_KEYBOARD) {
    return null;
  }
  return (
    <PanelSection style={styles.firstSection}>
      <SegmentedControl
        label={t('search.mode.label')}
        options={[
          { value: 'text', label: t('search.mode.text'), icon: 'magnify' },
          {
            value: 'query',
            label: t('search.mode.query'),
            icon: 'code-braces',
          },
        ]}
        value={mode}
        onChange={onChange}
      />
    </PanelSection>
  );
}
