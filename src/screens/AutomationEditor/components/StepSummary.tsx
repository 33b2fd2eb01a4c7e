import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles, useTheme } from '../../../components';
import type { FieldFormatter } from '../../../hooks/useFieldFormatter';
import { listActiveParameters } from '../../../services/automations/stepProblems';
import { findStepDefinition } from '../../../services/automations/steps';
import { TONE_COLORS } from '../../../theme';
import { createStyles } from '../styles/StepSummary.styles';
import type { FixedOption, ParameterContext, StepPosition } from '../types';
import { useFixedOptions } from '../viewmodel/useFixedOptions';
import {
  OPTION_KINDS,
  useParameterTokens,
  type ParameterToken,
} from '../viewmodel/useParameterTokens';

interface StepSummaryProps extends StepPosition {
  /** Shared by all steps, so that their objects load in one read. */
  formatter: FieldFormatter;
}

type ParameterSummaryProps = StepSummaryProps & ParameterContext;

const MAX_TOKEN_COUNT = 5;

function Token({
  label,
  icon,
  iconColor,
  tone,
  isCode,
}: ParameterToken & { isCode?: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONE_COLORS[tone ?? 'neutral'];

  return (
    <View style={[styles.token, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <AppText
        variant={isCode ? 'code' : 'secondaryMedium'}
        color={tone ? foreground : 'text'}
        numberOfLines={isCode ? 3 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

function ParameterSummary({
  options = [],
  formatter,
  ...context
}: ParameterSummaryProps & { options?: FixedOption[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tokens = useParameterTokens(context, options, formatter);
  const { kind, prefix } = context.descriptor;

  return (
    <>
      {tokens.slice(0, MAX_TOKEN_COUNT).map((token, index) => (
        <View key={index} style={styles.group}>
          {index === 0 && prefix && (
            <AppText variant="secondary" color="textSecondary">
              {t(`steps.prefixes.${prefix}`)}
            </AppText>
          )}
          <Token {...token} isCode={kind === 'query' && !token.tone} />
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

/** A component of its own, so that the other kinds of parameter start no reads for options. */
function OptionSummary(props: ParameterSummaryProps): ReactElement {
  const options = useFixedOptions(props);
  return <ParameterSummary {...props} options={options} />;
}

/** A step's parameters as chips. */
export function StepSummary({
  workflow,
  stepIndex,
  formatter,
}: StepSummaryProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const step = workflow.steps[stepIndex];
  const definition = findStepDefinition(step.kind);
  if (!definition?.parameters.length) {
    return null;
  }
  return (
    <View style={styles.summary}>
      {listActiveParameters(definition, step).map(descriptor => {
        const Summary = OPTION_KINDS.includes(descriptor.kind)
          ? OptionSummary
          : ParameterSummary;
        return (
          <Summary
            key={descriptor.key}
            workflow={workflow}
            stepIndex={stepIndex}
            descriptor={descriptor}
            formatter={formatter}
          />
        );
      })}
    </View>
  );
}
