import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAutomationName } from '../../../cards/automations/labels';
import { TRIGGER_ICONS } from '../../../cards/automations/useTriggerDescription';
import {
  AppText,
  Button,
  Card,
  EmptyPlaceholder,
  IconTile,
  ListRow,
  RowGroup,
  useStyles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { Automation } from '../../../models/automations/automation';
import { createStyles } from '../styles/ShortcutsScreen.styles';

interface LinkListProps {
  automations: Automation[];
  onCopy: (automationId: string) => void;
}

export function LinkList({ automations, onCopy }: LinkListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const findUniverse = useUniverseLookup();

  function renderRow(automation: Automation): ReactElement {
    const name = formatAutomationName(automation.name);
    return (
      <ListRow
        key={automation.id}
        leading={<IconTile icon={TRIGGER_ICONS.shortcut} color="neutral" />}
        title={name}
        subtitle={findUniverse(automation.universeId)?.name}
        trailingControl={
          <Button
            isCompact
            variant="tinted"
            icon="content-copy"
            label={t('shortcuts.copy')}
            aria-label={t('shortcuts.copyLinkOf', { name })}
            onPress={() => onCopy(automation.id)}
          />
        }
      />
    );
  }

  if (automations.length === 0) {
    return (
      <Card>
        <EmptyPlaceholder
          icon={TRIGGER_ICONS.shortcut}
          title={t('shortcuts.empty.title')}
          message={t('shortcuts.empty.message')}
          action={{
            label: t('shortcuts.empty.action'),
            onPress: () => openScreen('Automations'),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <RowGroup>{automations.map(renderRow)}</RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {t('shortcuts.privacy')}
      </AppText>
    </>
  );
}
