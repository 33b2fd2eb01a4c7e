import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components';
import { truncateOutput } from '../../../services/automations/runReports';

const MAX_HEADLINE_LENGTH = 40;
const COLLAPSED_LINE_COUNT = 8;
const MAX_UNCOLLAPSED_LENGTH = 400;

export function OutputText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (text === '') {
    return (
      <AppText color="textSecondary">
        {t('automations.result.noOutput')}
      </AppText>
    );
  }
  const shownText = truncateOutput(text);
  const lineCount = shownText.split('\n').length;
  const isHeadline = lineCount === 1 && text.length <= MAX_HEADLINE_LENGTH;
  const isCollapsed =
    !isExpanded &&
    (lineCount > COLLAPSED_LINE_COUNT || text.length > MAX_UNCOLLAPSED_LENGTH);

  return (
    <>
      <AppText
        selectable
        testID="run-output"
        variant={isHeadline ? 'title' : 'body'}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {shownText}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('automations.result.showMore')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
