import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles, useTheme } from '../../../components';
import type { Workflow } from '../../../models/automations/automation';
import { listActiveParameters } from '../../../services/automations/stepProblems';
import { findStepDefinition } from '../../../services/automations/steps';
import { TONE_COLORS } from '../../../theme';
import { createStyles } from '../styles/StepSummary.styles';
import type { ParameterContext } from '../types';
import {
  useParameterTokens,
  type ParameterToken,
} from '../viewmodel/useParameterTokens';

interface StepSummaryProps {
  workflow: Workflow;
  stepId: string;
}

const MAX_TOKEN_COUNT = 5;

function Token({ label, icon, iconColor, tone }: ParameterToken): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONE_COLORS[tone ?? 'neutral'];

  return (
    <View style={[styles.token, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <AppText
        variant="secondaryMedium"
        color={tone ? foreground : 'text'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

function ParameterSummary(context: ParameterContext): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tokens = useParameterTokens(context);
  const { prefix } = context.descriptor;

  return (
    <>
      {tokens.slice(0, MAX_TOKEN_COUNT).map((token, index) => (
        <View key={index} style={styles.group}>
          {index === 0 && prefix && (
            <AppText variant="secondary" color="textSecondary">
              {t(`steps.prefixes.${prefix}`)}
            </AppText>
          )}
          <Token {...token} />
        </View>
      ))}
      {tokens.length > MAX_TOKEN_COUNT && (
        <Token
          label={t('automationEditor.moreValues', {
            count: tokens.length - MAX_TOKEN_COUNT,
          })}
        />
      )}
    </>
  );
}

function StepSummaryView({
  workflow,
  stepId,
}: StepSummaryProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const step = workflow.steps.find(({ id }) => id === stepId);
  const definition = step && findStepDefinition(step.kind);
  if (!step || !definition?.parameters.length) {
    return null;
  }
  return (
    <View style={styles.summary}>
      {listActiveParameters(definition, step).map(descriptor => (
        <ParameterSummary
          key={descriptor.key}
          workflow={workflow}
          stepIndex={workflow.steps.indexOf(step)}
          descriptor={descriptor}
        />
      ))}
    </View>
  );
}

/** A step's parameters as chips. */
export const StepSummary = memo(StepSummaryView);
