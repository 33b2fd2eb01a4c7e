import type { ReactElement } from 'react';
import { StatusLine } from '../../../cards/automations/StatusLine';
import {
  describeProblem,
  type StepProblem,
} from '../../../services/automations/stepProblems';

export function getProblemTone({ kind }: StepProblem): 'warning' | 'error' {
  return kind === 'incomplete' ? 'warning' : 'error';
}

export function ProblemLine({
  problem,
}: {
  problem: StepProblem;
}): ReactElement {
  const tone = getProblemTone(problem);
  return (
    <StatusLine
      icon="alert-circle-outline"
      color={tone}
      textColor={tone}
      text={describeProblem(problem)}
    />
  );
}
