import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ObjectPickerSheet } from '../../../../cards/picker/ObjectPickerSheet';
import { useStyles } from '../../../../components';
import { useFieldFormatter } from '../../../../hooks/useFieldFormatter';
import { useObjectTypes } from '../../../../hooks/useObjectTypes';
import { isLinkValue } from '../../../../models/fields';
import { createStyles } from '../styles/ValueInput.styles';
import { TrailingButton } from './TrailingButton';
import { ValueButton } from './ValueButton';
import type { ScalarInputProps } from './ValueInputProps';

export function LinkValueInput({
  field: { label },
  value,
  onChange,
  align,
  onOpenObject,
}: ScalarInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { getType } = useObjectTypes();
  const { formatFieldValue, findLinkTarget } = useFieldFormatter([value]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasLink = isLinkValue(value);
  const target = hasLink ? findLinkTarget(value) : null;

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ValueButton
          label={label}
          text={formatFieldValue(value)}
          align={align}
          valueColor={target ? 'primaryStrong' : 'textSecondary'}
          leadingIcon={target ? getType(target.typeId) : undefined}
          trailingIcon={hasLink ? undefined : 'chevron-right'}
          onPress={() =>
            target && onOpenObject
              ? onOpenObject(target.id)
              : setIsPickerVisible(true)
          }
        />
      </View>
      {hasLink && (
        <TrailingButton
          icon="close"
          label={t('fields.clearField', { label })}
          onPress={() => onChange(null)}
        />
      )}
      <ObjectPickerSheet
        isVisible={isPickerVisible}
        title={label}
        onPick={([object]) => onChange({ objectId: object.id })}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
