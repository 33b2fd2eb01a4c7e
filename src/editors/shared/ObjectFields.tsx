import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components';
import { listVisibleFields } from '../../models/fields';
import type { EditorProps } from '../EditorProps';
import { FieldsCard } from './fields/FieldsCard';
import { FieldsSheet } from './fields/FieldsSheet';
import { useFieldsBinding } from './fields/useFieldsBinding';
import type { FieldsBinding } from './fields/useFieldsCardViewModel';

function countFields({ definitions, values }: FieldsBinding): number {
  return listVisibleFields(definitions, values).length;
}

/** Renders nothing for an object without fields. */
export function ObjectFieldsCard(props: EditorProps): ReactElement | null {
  const binding = useFieldsBinding(props);
  return countFields(binding) > 0 ? <FieldsCard {...binding} /> : null;
}

export function ObjectFieldsButton({
  style,
  ...props
}: EditorProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const binding = useFieldsBinding(props);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = countFields(binding);

  return (
    <>
      <Button
        variant="text"
        isCompact
        label={count > 0 ? t('fields.count', { count }) : t('fields.title')}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <FieldsSheet
        {...binding}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
