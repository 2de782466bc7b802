// The cash in hand, with the buttons that add an entry and the below-zero warning.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import GradientCard from '../../../components/GradientCard';
import HeadlineAmount from '../../../components/HeadlineAmount';
import { SPACING } from '../../../constants/theme';
import { CASH_ENTRY_KINDS } from '../../../domain/entities/cashEntry';
import { usePermissions } from '../../../hooks/usePermissions';

const ICON_BY_KIND = { withdrawal: 'arrow-down', deposit: 'arrow-up', spend: 'minus' };

/** A Viewer sees no buttons. */
export default function CashHeader({ balancePaise }) {
  const { t } = useTranslation('cash');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  return (
    <>
      <GradientCard>
        <HeadlineAmount label={t('common:totals.cashInHand')} paise={balancePaise} />
        {canEdit && (
          <ChipRow>
            {CASH_ENTRY_KINDS.map((kind) => (
              <Button
                key={kind}
                isCompact
                variant="onGradient"
                icon={ICON_BY_KIND[kind]}
                label={t(`actions.${kind}`)}
                style={styles.button}
                onPress={() => navigation.navigate('CashForm', { kind })}
              />
            ))}
          </ChipRow>
        )}
      </GradientCard>
      {balancePaise < 0 && (
        <Banner
          tone="warning"
          title={t('belowZero.ledgerTitle')}
          message={t('belowZero.ledgerMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
