// The three roles, each with what it allows.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowCard from '../../../components/RowCard';
import { ROLES } from '../../../domain/permissions';

/** A radio group whose `value` is a role. */
export default function RoleOptions({ value, onChange }) {
  const { t } = useTranslation('family');
  return (
    <View role="radiogroup" aria-label={t('members.role')}>
      <RowCard>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            aria-label={t(`roles.${role}.label`)}
            accessibilityHint={t(`roles.${role}.description`)}
            leading={
              role === value ? (
                <Icon name="radiobox-marked" size={24} color="primary" />
              ) : (
                <Icon name="radiobox-blank" size={24} color="textSecondary" />
              )
            }
            title={t(`roles.${role}.label`)}
            titleColor={role === value ? 'primary' : 'text'}
            onPress={() => onChange(role)}
          >
            <AppText variant="caption" color="textSecondary">
              {t(`roles.${role}.description`)}
            </AppText>
          </ListRow>
        ))}
      </RowCard>
    </View>
  );
}
