import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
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

/** With larger text the purchase panel could fill a small screen, so it scrolls with the content. */
const MAX_FOOTER_FONT_SCALE = 1.3;
/** Breaks the message into two even lines at the default text size. */
const MAX_MESSAGE_WIDTH = 260;

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { universesQuery, initialEntitlement, goBack } = useUpgradeViewModel();
  const isFreePlan = initialEntitlement === 'free';
  const hasFullVersion = initialEntitlement === 'full';
  const { fontScale } = useWindowDimensions();
  const hasFooter = fontScale <= MAX_FOOTER_FONT_SCALE;
  const violation = route.params?.violation;

  return (
    <Screen
      isScrollable
      background="surface"
      header={<ScreenHeader isModal hasBorder={false} onBack={goBack} />}
      footer={isFreePlan && hasFooter && <PurchasePanel />}
    >
      <View style={styles.introduction}>
        <AsterismMark />
        <AppText role="heading" variant="number" style={styles.title}>
          {t('upgrade.title')}
        </AppText>
        <AppText
          color="textSecondary"
          style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
        >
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
      {isFreePlan && !hasFooter && (
        <View style={styles.inlinePanel}>
          <PurchasePanel />
        </View>
      )}
    </Screen>
  );
}
