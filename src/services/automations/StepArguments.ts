import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import type { Step } from '../../models/automations/automation';
import type {
  ParameterDescriptor,
  ParameterKey,
} from '../../models/automations/ParameterDescriptor';
import {
  isEmptyParameter,
  listFixedStrings,
  type Parameter,
  type Reference,
} from '../../models/automations/parameters';
import {
  createTextValue,
  type ObjectIdentity,
  type ObjectItem,
  type StepValue,
  type ValueItem,
} from '../../models/automations/values';
import { UserFacingError } from '../../models/errors';
import { convertToItems } from './fieldItems';
import { buildQueryText, buildText, type ResolvedPart } from './textParts';
import type { ValueConverter } from './ValueConverter';

interface ArgumentSources {
  params: Step['params'];
  descriptors: readonly ParameterDescriptor[];
  /** The objects that fixed values link to. */
  objectsById: ReadonlyMap<string, ObjectIdentity>;
  resolveReference: (reference: Reference) => StepValue;
  converter: ValueConverter;
}

/** The values of one step's parameters in one run. A getter throws `UserFacingError` for a value that does not fit. */
export class StepArguments {
  private readonly sources: ArgumentSources;

  constructor(sources: ArgumentSources) {
    this.sources = sources;
  }

  /** Whether the user filled in an optional parameter. */
  hasParameter(key: ParameterKey): boolean {
    return !isEmptyParameter(this.sources.params[key]);
  }

  /** Text that consists of one reference has that reference's items. */
  getValue(key: ParameterKey): StepValue {
    return this.resolveValue(this.sources.params[key]);
  }

  listParts(key: ParameterKey): ResolvedPart[] {
    return this.resolveParts(this.sources.params[key]);
  }

  getText(key: ParameterKey): string {
    return buildText(this.listParts(key), this.sources.converter);
  }

  /** One text for each item of the value. */
  listTexts(key: ParameterKey): string[] {
    return this.getValue(key).map(item =>
      this.sources.converter.formatItem(item),
    );
  }

  getQueryText(key: ParameterKey): string {
    return buildQueryText(this.listParts(key), this.sources.converter);
  }

  /** Returns a choice, type id, field key, column id or relation. It is empty for an omitted parameter. */
  getOption<Option extends string = string>(key: ParameterKey): Option {
    return (listFixedStrings(this.sources.params[key]).at(0) ?? '') as Option;
  }

  getNumber(key: ParameterKey): number {
    const number = this.sources.converter.convertToNumber(this.getItem(key));
    const descriptor = this.findDescriptor(key);
    if (descriptor?.kind !== 'number') {
      return number;
    }
    const { min, max } = descriptor;
    if (!Number.isInteger(number) || number < min || number > max) {
      throw new UserFacingError(
        `Number is out of range: key=${key}, min=${min}, max=${max}`,
        'steps.errors.outOfRange',
        { label: i18n.t(`steps.parameters.${key}`), min, max },
      );
    }
    return number;
  }

  getDate(key: ParameterKey): string {
    return this.sources.converter.convertToDate(this.getItem(key));
  }

  /** Returns each object once. All have a type that the parameter accepts. */
  listObjects(key: ParameterKey): ObjectItem[] {
    const { converter } = this.sources;
    const descriptor = this.findDescriptor(key);
    const typeIds =
      descriptor?.kind === 'objects' ? descriptor.typeIds : undefined;
    const objects = this.getValue(key).map(item => {
      if (item.kind !== 'object') {
        throw converter.createKindError(item, 'link');
      }
      if (typeIds && !typeIds.some(typeId => typeId === item.typeId)) {
        throw new UserFacingError(
          `Object has the wrong type: key=${key}, typeId=${item.typeId}`,
          'steps.errors.wrongType',
          {
            title: converter.formatItem(item),
            label: i18n.t(`steps.parameters.${key}`),
          },
        );
      }
      return item;
    });
    return [...indexById(objects).values()];
  }

  listObjectIds(key: ParameterKey): string[] {
    return this.listObjects(key).map(({ id }) => id);
  }

  /** By column id. */
  getCells(key: ParameterKey): Map<string, StepValue> {
    const parameter = this.sources.params[key];
    const cells = parameter?.source === 'cells' ? parameter.cells : {};
    return new Map(
      Object.entries(cells).map(([id, cell]) => [id, this.resolveValue(cell)]),
    );
  }

  private findDescriptor(key: ParameterKey): ParameterDescriptor | undefined {
    return this.sources.descriptors.find(descriptor => descriptor.key === key);
  }

  /** A value without exactly one item becomes text, so that a failed conversion quotes all of it. */
  private getItem(key: ParameterKey): ValueItem {
    const value = this.getValue(key);
    return value.length === 1
      ? value[0]
      : { kind: 'text', text: this.sources.converter.formatLines(value) };
  }

  private resolveValue(parameter: Parameter | undefined): StepValue {
    const parts = this.resolveParts(parameter);
    const [firstPart, ...otherParts] = parts.filter(
      part => typeof part !== 'string' || part.trim() !== '',
    );
    return typeof firstPart === 'object' && otherParts.length === 0
      ? firstPart
      : createTextValue(buildText(parts, this.sources.converter));
  }

  private resolveParts(parameter: Parameter | undefined): ResolvedPart[] {
    const { objectsById, resolveReference } = this.sources;
    switch (parameter?.source) {
      case 'previous':
      case 'step':
      case 'trigger':
        return [resolveReference(parameter)];
      case 'fixed':
        return typeof parameter.value === 'string'
          ? [parameter.value]
          : [convertToItems(parameter.value, 'text', objectsById)];
      case 'text':
        return parameter.parts
          .filter(part => part !== '')
          .map(part =>
            typeof part === 'string' ? part : resolveReference(part),
          );
      default:
        return [];
    }
  }
}
