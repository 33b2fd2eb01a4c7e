import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  CountsCard,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  TextField,
  useStyles,
  type IconName,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { RestorePlan } from '../../../services/backup/RestoreService';
import { createStyles } from '../styles/RestoreScreen.styles';
import type { RestoreViewModel } from '../viewmodel/useRestoreViewModel';
import { RestoreWarnings } from './RestoreWarnings';

const RECORD_LISTS = [
  { name: 'customTypes', icon: 'shape-outline' },
  { name: 'automations', icon: 'lightning-bolt-outline' },
  { name: 'savedQueries', icon: 'bookmark-outline' },
] as const;

interface RestorePreviewProps {
  plan: RestorePlan;
  viewModel: RestoreViewModel;
}

export function RestorePreview({
  plan,
  viewModel,
}: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatNumber, formatDayAndTime } = useFormatters();
  const { getType } = useObjectTypes();
  const { contents } = plan;
  const totals = [
    { name: 'objects', count: contents.objectIds.size },
    { name: 'links', count: contents.links.length },
    { name: 'images', count: plan.images.length },
  ] as const;
  const typeCounts = [...contents.typeCounts].sort(
    ([, leftCount], [, rightCount]) => rightCount - leftCount,
  );

  return (
    <>
      <SectionHeader label={t('restore.destination')} />
      <Card>
        <TextField
          label={t('restore.universeName')}
          value={viewModel.universeName}
          error={viewModel.nameError}
          onChangeText={viewModel.changeName}
        />
      </Card>
      <RestoreWarnings plan={plan} />
      <SectionHeader
        label={t('restore.contents')}
        action={{
          label: t('restore.changeFile'),
          onPress: viewModel.chooseFile,
        }}
      />
      <CountsCard
        counts={totals.map(({ name, count }) => ({
          label: t(`restore.${name}`, { count }),
          count,
        }))}
      />
      <View style={styles.spaced}>
        <RowGroup inset="icon">
          <ListRow
            icon="clock-outline"
            title={t('restore.lastChanged')}
            value={formatDayAndTime(
              new Date(contents.lastUpdatedAt).toISOString(),
            )}
          />
          {RECORD_LISTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`restore.${name}`)}
              value={formatNumber(contents[name].length)}
            />
          ))}
        </RowGroup>
      </View>
      {typeCounts.length > 0 && (
        <>
          <SectionHeader label={t('restore.typesSection')} />
          <RowGroup>
            {typeCounts.map(([typeId, count]) => {
              const { name, icon, color } =
                contents.customTypes.find(({ id }) => id === typeId) ??
                getType(typeId);
              return (
                <ListRow
                  key={typeId}
                  leading={<IconTile icon={icon as IconName} color={color} />}
                  title={name}
                  value={formatNumber(count)}
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </>
  );
}
