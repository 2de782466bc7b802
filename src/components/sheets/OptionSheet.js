// Lets the user choose one option from a list, with search when the list is long.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { normalizeText } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';
import SearchField from '../SearchField';
import SheetContent from './SheetContent';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/**
 * `options` are `{ value, label, subtitle?, icon?, color? }`; closes with the chosen one.
 * `createLabel` adds a button that closes with `{ isCreate: true, query }`.
 * The return key chooses the only match of a search, which a dialog focuses on opening.
 */
export default function OptionSheet({
  title,
  options,
  selectedValue,
  createLabel,
  isDialog,
  onClose,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label }) =>
    normalizeText(label).includes(normalizeText(query)),
  );

  function renderOption({ item: option }) {
    const isSelected = option.value === selectedValue;
    const selectionProps =
      selectedValue === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
    return (
      <ListRow
        {...selectionProps}
        aria-label={option.label}
        leading={
          option.icon && <IconDisc icon={option.icon} color={option.color ?? 'indigo'} size={36} />
        }
        title={option.label}
        titleColor={isSelected ? 'primary' : 'text'}
        subtitle={option.subtitle}
        indicator={isSelected && <Icon name="check" color="primary" />}
        onPress={() => onClose(option)}
      />
    );
  }

  return (
    <SheetContent title={title} onClose={onClose} isScrollable={false}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.block}>
          <SearchField
            label={t('actions.search')}
            value={query}
            onChange={setQuery}
            autoFocus={isDialog}
            onSubmitEditing={() => matches.length === 1 && onClose(matches[0])}
          />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={renderOption}
        keyExtractor={({ value }) => String(value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.block}>
            {t(query ? 'noMatch.title' : 'noOptions')}
          </AppText>
        }
      />
      {Boolean(createLabel) && (
        <View style={styles.block}>
          <Button
            variant="tonal"
            icon="plus"
            label={createLabel}
            onPress={() => onClose({ isCreate: true, query })}
          />
        </View>
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs },
});
