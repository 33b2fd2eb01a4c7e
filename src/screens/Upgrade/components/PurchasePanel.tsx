import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Notice, useStyles } from '../../../components';
import { createStyles } from '../styles/PurchasePanel.styles';
import { usePurchaseViewModel } from '../viewmodel/usePurchaseViewModel';

const TONES_BY_OUTCOME = {
  pending: 'info',
  cancelled: 'info',
  notFound: 'info',
  unavailable: 'warning',
  failed: 'error',
} as const;

export function PurchasePanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = usePurchaseViewModel();
  const {
    activeRequest,
    displayPrice,
    hasPendingPurchase,
    isPriceLoading,
    outcome,
  } = viewModel;
  const isOffered = displayPrice !== null || isPriceLoading;

  return (
    <>
      {outcome !== null && outcome !== 'paid' && (
        <Notice
          tone={TONES_BY_OUTCOME[outcome]}
          title={t(`upgrade.outcomes.${outcome}.title`)}
          message={t(`upgrade.outcomes.${outcome}.message`)}
        />
      )}
      {isOffered && (
        <View style={styles.offer}>
          {displayPrice === null ? (
            <View style={styles.priceSkeleton} />
          ) : (
            <AppText variant="number">{displayPrice}</AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {t('upgrade.terms')}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        {isOffered ? (
          <Button
            label={t('upgrade.purchase')}
            isLoading={activeRequest === 'purchase'}
            disabled={
              displayPrice === null ||
              hasPendingPurchase ||
              activeRequest === 'restore'
            }
            onPress={viewModel.purchaseProduct}
          />
        ) : (
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={viewModel.reloadPrice}
          />
        )}
        <Button
          variant="text"
          isCompact
          label={t('upgrade.restore')}
          isLoading={activeRequest === 'restore'}
          disabled={activeRequest === 'purchase'}
          onPress={viewModel.restorePurchase}
        />
      </View>
    </>
  );
}
