import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Divider,
  ListRow,
  Pill,
  Touchable,
  useStyles,
} from '../../../components';
import { FIELD_KIND_ICONS } from '../../../editors/shared/fields/fieldKinds';
import type { FieldDefinition } from '../../../models/fields';
import { createStyles } from '../../../editors/shared/fields/styles/SortableRows.styles';

interface FieldDefinitionRowProps {
  field: FieldDefinition;
  handle: ReactElement;
  hasDivider: boolean;
  onOpenMenu: () => void;
  onOpenKinds: () => void;
}

export function FieldDefinitionRow({
  field: { label, kind, options },
  handle,
  hasDivider,
  onOpenMenu,
  onOpenKinds,
}: FieldDefinitionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const kindName = t(`fields.kinds.${kind}`);
  const optionsText =
    options.join(t('fields.listSeparator')) || t('typeEditor.options.none');

  return (
    <View>
      {hasDivider && (
        <View style={styles.divider}>
          <Divider inset="icon" />
        </View>
      )}
      <ListRow
        aria-label={t('fields.menu', { label })}
        icon={FIELD_KIND_ICONS[kind]}
        title={label}
        subtitle={kind === 'select' && optionsText}
        onPress={onOpenMenu}
        trailingControl={
          <View style={styles.controls}>
            <Touchable
              feedback="fade"
              aria-label={t('typeEditor.kindOfField', {
                label,
                kind: kindName,
              })}
              onPress={onOpenKinds}
              style={styles.kind}
            >
              <Pill label={kindName} hasChevron />
            </Touchable>
            {handle}
          </View>
        }
      />
    </View>
  );
}
