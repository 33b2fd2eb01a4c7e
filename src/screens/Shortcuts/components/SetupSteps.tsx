import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  AppText,
  Card,
  Notice,
  SegmentedControl,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/ShortcutsScreen.styles';

const SYSTEMS = ['ios', 'android'] as const;
const STEP_KEYS = ['create', 'paste', 'run'] as const;

export function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [system, setSystem] = useState<(typeof SYSTEMS)[number]>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );

  return (
    <Card style={styles.setup}>
      <SegmentedControl
        label={t('shortcuts.system')}
        options={SYSTEMS.map(value => ({
          value,
          label: t(`shortcuts.${value}.name`),
        }))}
        value={system}
        onChange={setSystem}
      />
      {STEP_KEYS.map((key, index) => (
        <View key={key} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText
              variant="captionMedium"
              color="primaryStrong"
              allowFontScaling={false}
            >
              {t('common.number', { value: index + 1 })}
            </AppText>
          </View>
          <AppText style={styles.stepText}>
            {t(`shortcuts.${system}.steps.${key}`)}
          </AppText>
        </View>
      ))}
      <Notice
        tone="info"
        title={t(`shortcuts.${system}.limitTitle`)}
        message={t(`shortcuts.${system}.limitMessage`)}
      />
    </Card>
  );
}
