import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { FIELD_KIND_ICONS } from '../../../editors/shared/fields/fieldKinds';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { ParameterKey } from '../../../models/automations/ParameterDescriptor';
import { listFixedStrings } from '../../../models/automations/parameters';
import { isGeneratedFieldKey } from '../../../models/fields';
import { BUILT_IN_LINK_KINDS } from '../../../models/links';
import type { BoardBody } from '../../../models/objectTypes/board';
import {
  getShapeTitle,
  type DiagramBody,
} from '../../../models/objectTypes/diagram';
import {
  createFieldOptionsRequest,
  type FieldOption,
} from '../../../services/automations/fieldOptions';
import { traceObjects } from '../../../services/automations/stepSources';
import { useListStepFieldOptionsQuery } from '../../../store/automationsApi';
import { useListMemberObjectsQuery } from '../../../store/membersApi';
import { isTypeColor } from '../../../theme';
import type { FixedOption, ParameterContext, StepPosition } from '../types';

/** Returns the bodies of the objects of type `typeId` that the parameter's owner is known to hold. */
export function useOwnerBodies<Body>(
  { workflow, stepIndex, descriptor }: ParameterContext,
  typeId: string,
): Body[] {
  const origin =
    'ownerKey' in descriptor
      ? traceObjects(workflow, stepIndex, descriptor.ownerKey)
      : {};
  const ownerIds = (origin.typeIds?.includes(typeId) && origin.objectIds) || [];
  const { currentData: owners = [] } = useListMemberObjectsQuery(
    ownerIds.length > 0 ? ownerIds : skipToken,
  );
  return owners
    .filter(owner => owner.typeId === typeId)
    .map(owner => owner.body as Body);
}

/** `key` names a `field` parameter. Returns undefined while the fields load, and for a null `key`. */
export function useFieldOptions(
  { workflow, stepIndex }: StepPosition,
  key: ParameterKey | null,
): FieldOption[] | undefined {
  return useListStepFieldOptionsQuery(
    key === null
      ? skipToken
      : createFieldOptionsRequest(workflow, stepIndex, key),
  ).data;
}

/** Lists the fixed values of a parameter that is chosen from a list. Other kinds have none. */
export function useFixedOptions(context: ParameterContext): FixedOption[] {
  const { t } = useTranslation();
  const { workflow, stepIndex, descriptor } = context;
  const { builtInTypes, listCustomTypes, getType } = useObjectTypes();
  const boards = useOwnerBodies<BoardBody>(context, 'board');
  const diagrams = useOwnerBodies<DiagramBody>(context, 'diagram');
  const fields =
    useFieldOptions(
      context,
      descriptor.kind === 'field' ? descriptor.key : null,
    ) ?? [];

  /** Adds the field or relation name that the user typed, if any. */
  function addCustomName(options: FixedOption[]): FixedOption[] {
    const names = listFixedStrings(
      workflow.steps[stepIndex].params[descriptor.key],
    ).filter(
      name =>
        !isGeneratedFieldKey(name) &&
        options.every(({ value }) => value !== name),
    );
    return [...options, ...names.map(name => ({ value: name, label: name }))];
  }

  function describeField({
    key,
    label,
    kind,
    typeId,
    tableTitle,
  }: FieldOption): FixedOption {
    const isAmbiguous = fields.some(
      field => field.key !== key && field.label === label,
    );
    const ownerName = tableTitle ?? (typeId && getType(typeId).name);
    return {
      value: key,
      label: isAmbiguous ? joinDetails([label, ownerName]) : label,
      icon: FIELD_KIND_ICONS[kind],
    };
  }

  switch (descriptor.kind) {
    case 'choice':
      return descriptor.options.map(({ value, labelKey }) => ({
        value,
        label: t(labelKey),
        ...(isTypeColor(value) && { icon: 'circle', iconColor: value }),
      }));
    case 'type':
      return [...builtInTypes, ...listCustomTypes(workflow.universeId)].map(
        ({ id, name, icon, color }) => ({
          value: id,
          label: name,
          icon,
          iconColor: color,
        }),
      );
    case 'field':
      return addCustomName(fields.map(describeField));
    case 'relation':
      return addCustomName(
        BUILT_IN_LINK_KINDS.map(value => ({
          value,
          label: t(`links.kinds.outgoing.${value}`),
        })),
      );
    case 'column':
      return boards
        .flatMap(board => board.columns)
        .map(({ id, name }) => ({ value: id, label: name }));
    case 'shapes':
      return diagrams
        .flatMap(diagram => diagram.shapes)
        .map(shape => ({
          value: shape.id,
          label: getShapeTitle(shape) || t(`diagram.kinds.${shape.kind}`),
        }));
    default:
      return [];
  }
}
