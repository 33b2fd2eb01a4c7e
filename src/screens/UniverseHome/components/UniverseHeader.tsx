import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components';
import type { UniverseSummary } from '../../../models/universes';

interface UniverseHeaderProps {
  /** Undefined while it loads, and after its deletion. */
  universe: UniverseSummary | undefined;
  onBack: () => void;
  onSearch: () => void;
  onOpenMenu: () => void;
}

export function UniverseHeader({
  universe,
  onBack,
  onSearch,
  onOpenMenu,
}: UniverseHeaderProps): ReactElement {
  const { t } = useTranslation();

  if (universe === undefined) {
    return <ScreenHeader onBack={onBack} />;
  }
  return (
    <ScreenHeader
      title={universe.name}
      subtitle={t('universes.objectCount', { count: universe.objectCount })}
      actions={[
        {
          icon: 'magnify',
          label: t('universes.home.search', { name: universe.name }),
          onPress: onSearch,
        },
        {
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: onOpenMenu,
        },
      ]}
      onBack={onBack}
    />
  );
}
