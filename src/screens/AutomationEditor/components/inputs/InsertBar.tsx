import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, ChipRow } from '../../../../components';
import type { ChipOption } from '../../types';

export function InsertBar({
  options,
}: {
  options: readonly ChipOption[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (options.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <AppText variant="secondary" color="textSecondary">
        {t('automationEditor.insert')}
      </AppText>
      {options.map(({ id, label, icon, iconColor, onSelect }) => (
        <Chip
          key={id}
          label={label}
          aria-label={t('automationEditor.insertNamed', { label })}
          icon={icon}
          iconColor={iconColor}
          onPress={onSelect}
        />
      ))}
    </ChipRow>
  );
}
