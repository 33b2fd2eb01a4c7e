import type { Step } from '../src/models/automations/automation';
import {
  createFixedParameter,
  createTextParameter,
  type Parameter,
} from '../src/models/automations/parameters';
import { findStepDefinition } from '../src/services/automations/steps';

type ParameterInput = Parameter | string | number | boolean | null;

/** A step's kind and parameters. A primitive stands for a fixed value or plain text. */
export type StepInput = [
  kind: string,
  params?: Partial<Record<string, ParameterInput>>,
];

function buildParameter(input: ParameterInput, isText: boolean): Parameter {
  if (typeof input === 'object' && input !== null) {
    return input;
  }
  return isText
    ? createTextParameter(String(input))
    : createFixedParameter(input);
}

/** Builds steps for samples, tests and benchmarks. Their ids are `step-1`, `step-2` and so on. */
export function buildSteps(inputs: readonly StepInput[]): Step[] {
  return inputs.map(([kind, values = {}], index) => {
    const { category = '', parameters = [] } = findStepDefinition(kind) ?? {};
    const params: Step['params'] = {};
    for (const descriptor of parameters) {
      const { key, defaultValue } = descriptor;
      const input = key in values ? values[key] : defaultValue;
      if (input !== undefined) {
        params[key] = buildParameter(
          input,
          ['text', 'query'].includes(descriptor.kind),
        );
      }
    }
    return { id: `step-${index + 1}`, kind, category, params };
  });
}
