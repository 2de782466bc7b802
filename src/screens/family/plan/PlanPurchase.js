// The plan card with an Admin's purchase controls, and the outcome of the last attempt.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { SPACING } from '../../../constants/theme';
import { usePlan } from '../../../hooks/useFamilyStores';
import PlanCard from './PlanCard';
import { usePurchase } from './usePurchase';

/** `getWorkspaceId` creates the workspace when `workspaceId` is not known yet. */
export default function PlanPurchase({
  workspaceId,
  getWorkspaceId = () => workspaceId,
  expiresAt,
  isLapsed,
  isBuyDisabled,
}) {
  const { t } = useTranslation('family');
  const purchase = usePurchase(getWorkspaceId);
  const { offer, offerStatus, outcome, runningAction } = purchase;
  const unrecordedPurchase = usePlan(({ unrecordedPurchases }) =>
    unrecordedPurchases.find((other) => !workspaceId || other.workspaceId === workspaceId),
  );
  const cardProps = { expiresAt, isLapsed };

  if (unrecordedPurchase && !['buy', 'restore'].includes(runningAction))
    return (
      <>
        <PlanCard {...cardProps} />
        <Banner
          tone="warning"
          icon="progress-clock"
          title={t('plan.unrecordedTitle')}
          message={t('plan.unrecordedMessage')}
          action={{
            label: t('common:actions.retry'),
            isBusy: runningAction === 'resend',
            onPress: () => purchase.resendPurchase(unrecordedPurchase),
          }}
        />
      </>
    );

  return (
    <>
      {offerStatus === 'unavailable' ? (
        <PlanCard {...cardProps} note={t('plan.outcomes.unavailable')}>
          <Button
            variant="inverse"
            label={t('plan.request')}
            isBusy={runningAction === 'request'}
            onPress={purchase.handleRequest}
          />
        </PlanCard>
      ) : (
        <PlanCard {...cardProps} price={offer && t('plan.price', { price: offer.priceText })}>
          <Button
            variant="inverse"
            label={t(expiresAt ? 'plan.renew' : 'plan.buy')}
            isBusy={offerStatus === 'loading' || runningAction === 'buy'}
            isDisabled={isBuyDisabled}
            onPress={purchase.handleBuy}
          />
          <Button
            variant="textOnGradient"
            isCompact
            label={t('plan.restore')}
            isBusy={runningAction === 'restore'}
            onPress={purchase.handleRestore}
            style={styles.restore}
          />
        </PlanCard>
      )}
      {outcome && <Banner {...outcome} />}
    </>
  );
}

const styles = StyleSheet.create({
  restore: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
