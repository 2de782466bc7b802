// One person's share weight in the shares form, beside what it comes to.

import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import NumberField from '../../components/forms/NumberField';
import ListRow from '../../components/ListRow';
import { formatRupees } from '../../domain/money';
import { joinDetails } from '../../utils/text';

/** `fraction` is the person's part of all weights. Takes the props of NumberField. */
export default function ShareRow({ person, color, fraction, sharePaise, ...fieldProps }) {
  const { t } = useTranslation('people');
  return (
    <ListRow
      leading={<Avatar name={person.name} color={color} />}
      title={person.name}
      subtitle={
        fraction > 0
          ? joinDetails(`${round(100 * fraction, 1)}%`, formatRupees(sharePaise))
          : t('shares.none')
      }
      trailing={
        <View style={styles.field}>
          <NumberField
            label={t('shares.weight')}
            aria-label={t('shares.weightOf', { name: person.name })}
            placeholder="0"
            selectTextOnFocus
            {...fieldProps}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { width: 104 },
});
