import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  AsterismMark,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
  useStyles,
} from '../../components';
import { FREE_OBJECT_LIMIT, FREE_UNIVERSE_LIMIT } from '../../models/limits';
import type { ScreenProps } from '../../navigation/types';
import { AccountNotice } from './components/AccountNotice';
import { BenefitList } from './components/BenefitList';
import { PurchasePanel } from './components/PurchasePanel';
import { UsageCard } from './components/UsageCard';
import { createStyles } from './styles/UpgradeScreen.styles';
import { useUpgradeViewModel } from './viewmodel/useUpgradeViewModel';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { universesQuery, initialEntitlement, goBack } = useUpgradeViewModel();
  const isFreePlan = initialEntitlement === 'free';
  const hasFullVersion = initialEntitlement === 'full';
  const violation = route.params?.violation;

  return (
    <Screen
      isScrollable
      background="surface"
      header={<ScreenHeader isModal hasBorder={false} onBack={goBack} />}
      footer={isFreePlan && <PurchasePanel />}
    >
      <View style={styles.introduction}>
        <AsterismMark />
        <AppText role="heading" variant="number" style={styles.title}>
          {t('upgrade.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {hasFullVersion
            ? t('upgrade.fullVersion')
            : t('upgrade.freePlan', {
                universeLimit: FREE_UNIVERSE_LIMIT,
                objectLimit: FREE_OBJECT_LIMIT,
              })}
        </AppText>
      </View>
      {hasFullVersion && <AccountNotice />}
      {isFreePlan && (
        <View style={styles.usage}>
          {violation && (
            <Notice
              tone="warning"
              title={t(`upgrade.violation.${violation.resource}`, {
                requiredCount: violation.requiredCount,
              })}
              message={t('upgrade.violation.message')}
            />
          )}
          <QueryBoundary
            query={universesQuery}
            skeleton={<SkeletonRows rowCount={FREE_UNIVERSE_LIMIT} />}
          >
            {universes => <UsageCard universes={universes} />}
          </QueryBoundary>
        </View>
      )}
      <BenefitList />
    </Screen>
  );
}
