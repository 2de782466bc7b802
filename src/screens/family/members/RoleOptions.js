// The three roles, each with what it allows.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import RowCard from '../../../components/RowCard';
import SelectableRow from '../../../components/SelectableRow';
import { ROLES } from '../../../domain/permissions';

/** A radio group whose `value` is a role. */
export default function RoleOptions({ value, onChange }) {
  const { t } = useTranslation('family');
  return (
    <View role="radiogroup" aria-label={t('members.role')}>
      <RowCard>
        {ROLES.map((role) => (
          <SelectableRow
            key={role}
            role="radio"
            isChecked={role === value}
            aria-label={t(`roles.${role}.label`)}
            accessibilityHint={t(`roles.${role}.description`)}
            title={t(`roles.${role}.label`)}
            titleColor={role === value ? 'primary' : 'text'}
            onPress={() => onChange(role)}
          >
            <AppText variant="caption" color="textSecondary">
              {t(`roles.${role}.description`)}
            </AppText>
          </SelectableRow>
        ))}
      </RowCard>
    </View>
  );
}
