import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIGGER_ICONS } from '../../../cards/automations/useTriggerDescription';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import { BottomSheet, OptionSheet, type IconAction } from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { TriggerKind } from '../../../models/automations/automation';
import { DropTargetSheets } from './DropTargetSheets';
import { ScheduleForm } from './ScheduleForm';
import type { TriggerRowProps, TriggerViewModel } from './useTriggerViewModel';

const TRIGGER_KINDS = Object.keys(TRIGGER_ICONS) as TriggerKind[];

export function TriggerSheets({
  automation: { trigger, universeId },
  viewModel,
  onChange,
}: TriggerRowProps & { viewModel: TriggerViewModel }): ReactElement {
  const { getModalProps } = viewModel;
  const { t } = useTranslation();
  const { builtInTypes, listCustomTypes } = useObjectTypes();
  const types = [...listCustomTypes(universeId), ...builtInTypes];
  const scheduleModalProps = getModalProps('schedule');
  const shortcutsAction: IconAction = {
    icon: 'link-variant',
    label: t('shortcuts.title'),
    onPress: viewModel.openShortcuts,
  };

  return (
    <>
      <OptionSheet
        {...getModalProps('kind')}
        title={t('triggers.title')}
        subtitle={t('triggers.subtitle')}
        action={trigger.kind === 'shortcut' ? shortcutsAction : undefined}
        options={TRIGGER_KINDS.map(kind => ({
          value: kind,
          icon: TRIGGER_ICONS[kind],
          label: t(`triggers.kinds.${kind}.name`),
          description: t(`triggers.kinds.${kind}.description`),
        }))}
        value={trigger.kind}
        onChange={viewModel.selectKind}
      />
      <ObjectPickerSheet
        {...getModalProps('objectButton')}
        title={t('triggers.choose.object')}
        onPick={([{ id }]) => onChange({ kind: 'objectButton', objectId: id })}
      />
      <OptionSheet
        {...getModalProps('typeButton')}
        title={t('triggers.choose.type')}
        subtitle={t('triggers.choose.typeSubtitle')}
        options={types.map(({ id, name, icon, color }) => ({
          value: id,
          label: name,
          icon,
          iconColor: color,
        }))}
        value={trigger.kind === 'typeButton' ? trigger.typeId : null}
        onChange={typeId => onChange({ kind: 'typeButton', typeId })}
      />
      <DropTargetSheets viewModel={viewModel} onChange={onChange} />
      <BottomSheet
        {...scheduleModalProps}
        title={t('triggers.kinds.schedule.name')}
      >
        <ScheduleForm
          initialSchedule={trigger.kind === 'schedule' ? trigger : undefined}
          onSubmit={schedule => {
            scheduleModalProps.onClose();
            viewModel.saveSchedule(schedule);
          }}
        />
      </BottomSheet>
    </>
  );
}
