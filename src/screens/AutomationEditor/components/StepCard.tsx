import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IconButton, useStyles } from '../../../components';
import type { StepProblem } from '../../../services/automations/stepProblems';
import { createStyles } from '../styles/StepCard.styles';
import { getProblemTone, ProblemLine } from './ProblemLine';

interface StepCardProps {
  name: string;
  stepNumber: number;
  problem: StepProblem | undefined;
  handle: ReactElement;
  onOpen: () => void;
  onOpenMenu: () => void;
  children: ReactNode;
}

export function StepCard({
  name,
  stepNumber,
  problem,
  handle,
  onOpen,
  onOpenMenu,
  children,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tone = problem && getProblemTone(problem);

  return (
    <View style={styles.row}>
      <View
        style={[styles.connector, stepNumber === 1 && styles.firstConnector]}
      />
      <View style={[styles.badge, tone && styles[tone]]}>
        <AppText
          variant="captionMedium"
          color={tone ?? 'primaryStrong'}
          maxFontSizeMultiplier={1.2}
        >
          {stepNumber}
        </AppText>
      </View>
      <Card onPress={onOpen} style={[styles.card, tone && styles[tone]]}>
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {children}
        {problem && <ProblemLine problem={problem} />}
      </Card>
      <View style={styles.controls}>
        <IconButton
          icon="dots-horizontal"
          size={20}
          color="textSecondary"
          label={t('automationEditor.stepActions', { stepNumber })}
          onPress={onOpenMenu}
        />
        {handle}
      </View>
    </View>
  );
}
