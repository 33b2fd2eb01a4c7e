import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '../../../components';
import { AppearanceRow } from './AppearanceRow';
import { TutorialsRow } from './TutorialsRow';
import { ShortcutsRow } from './ShortcutsRow';

export function AppSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader label={t('settings.appSection')} />
      <RowGroup inset="icon">
        <TutorialsRow />
        <AppearanceRow />
        <ShortcutsRow />
      </RowGroup>
    </>
  );
}
