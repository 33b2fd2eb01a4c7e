import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTriggerDescription } from '../../../cards/automations/useTriggerDescription';
import { ObjectCard } from '../../../cards/ObjectCard';
import { Button, ListRow, RowGroup, SectionHeader } from '../../../components';
import type { Automation } from '../../../models/automations/automation';
import type { TemplatePayload } from '../../../models/templates';
import { TemplateGrid } from './TemplateGrid';

const INITIAL_CARD_COUNT = 6;
/** In points, at the default text size. */
const CARD_HEIGHT = 148;

function AutomationSummary({
  automation,
}: {
  automation: Automation;
}): ReactElement {
  const { icon, text } = useTriggerDescription(automation.trigger);
  return <ListRow icon={icon} title={automation.name} subtitle={text} />;
}

export function TemplateContents({
  payload,
}: {
  payload: TemplatePayload;
}): ReactElement {
  const { t } = useTranslation();
  const height = CARD_HEIGHT * useWindowDimensions().fontScale;
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  // A row or an event shows on the card of its table or calendar.
  const objects = payload.objects.filter(
    ({ containerId }) => containerId === null,
  );

  return (
    <>
      <SectionHeader
        label={t('templates.preview.objects')}
        detail={t('templates.objectCount', { count: payload.objects.length })}
      />
      <TemplateGrid>
        {objects.slice(0, cardCount).map(object => (
          <ObjectCard key={object.id} object={object} style={{ height }} />
        ))}
      </TemplateGrid>
      {cardCount < objects.length && (
        <Button
          variant="text"
          label={t('templates.preview.showAll')}
          onPress={() => setCardCount(objects.length)}
        />
      )}
      <SectionHeader label={t('templates.preview.automations')} />
      <RowGroup inset="icon">
        {payload.automations.map(automation => (
          <AutomationSummary key={automation.id} automation={automation} />
        ))}
      </RowGroup>
      <SectionHeader label={t('templates.preview.savedQueries')} />
      <RowGroup inset="icon">
        {payload.savedQueries.map(({ id, name }) => (
          <ListRow key={id} icon="bookmark-outline" title={name} />
        ))}
      </RowGroup>
    </>
  );
}
