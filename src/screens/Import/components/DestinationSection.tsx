import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  TextField,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/ImportScreen.styles';
import {
  NEW_UNIVERSE_OPTION,
  type DestinationForm,
} from '../viewmodel/useDestinationForm';

export function DestinationSection({
  form,
}: {
  form: DestinationForm;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { universe } = form;

  return (
    <>
      <SectionHeader label={t('fileImport.destination')} />
      <RowGroup inset="none">
        <ListRow
          leading={
            <IconTile icon={universe ? 'orbit' : 'plus'} color="primary" />
          }
          title={universe?.name ?? t('fileImport.newUniverse')}
          subtitle={
            universe &&
            t('universes.objectCount', { count: universe.objectCount })
          }
          hasChevron
          onPress={() => form.setIsPickerVisible(true)}
        />
        {universe === undefined && (
          <TextField
            label={t('fileImport.universeName')}
            value={form.name}
            error={form.nameError}
            onChangeText={form.changeName}
            returnKeyType="done"
            style={styles.nameField}
          />
        )}
      </RowGroup>
      <UniversePickerSheet
        isVisible={form.isPickerVisible}
        onClose={() => form.setIsPickerVisible(false)}
        title={t('fileImport.destination')}
        leadingOptions={[
          {
            value: NEW_UNIVERSE_OPTION,
            label: t('fileImport.newUniverse'),
            icon: 'plus',
          },
        ]}
        value={universe?.id ?? NEW_UNIVERSE_OPTION}
        onChange={form.selectOption}
      />
    </>
  );
}
