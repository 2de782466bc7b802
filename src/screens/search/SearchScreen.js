// Searches every record of the wedding.

import sumBy from 'lodash/sumBy';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import ListRow from '../../components/ListRow';
import ListSectionHeader from '../../components/ListSectionHeader';
import LoadingState from '../../components/LoadingState';
import RecordList from '../../components/RecordList';
import SearchField from '../../components/SearchField';
import { SPACING } from '../../constants/theme';
import { useRecords } from '../../hooks/useWorkspace';
import { searchRecords } from '../../services/search/searchRecords';
import { summarizeResult } from './resultSummary';
import SearchResultRow from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

const COLLAPSED_ROW_COUNT = 4;

// Among several groups, a long one ends in a row that shows the rest.
function buildSections(groups) {
  return groups.map(({ entity, records }) => {
    const isCollapsed = groups.length > 1 && records.length > COLLAPSED_ROW_COUNT + 1;
    const showAllItem = { id: `all/${entity}`, entity, matchCount: records.length };
    const items = isCollapsed ? [...records.slice(0, COLLAPSED_ROW_COUNT), showAllItem] : records;
    return { key: entity, items };
  });
}

function NoResults({ query, isIndexReady, onClear }) {
  const { t } = useTranslation('search');
  if (query === '')
    return <EmptyState icon="magnify" title={t('start.title')} message={t('start.message')} />;
  if (!isIndexReady) return <LoadingState message={t('searching')} />;
  return (
    <EmptyState
      icon="magnify-close"
      title={t('common:noMatch.title')}
      message={t('noMatchMessage')}
      action={{ label: t('searchAgain'), variant: 'tonal', onPress: onClear }}
    />
  );
}

/** Results are grouped by entity, and a chip narrows them to one. */
export default function SearchScreen() {
  const { t } = useTranslation('search');
  const records = useRecords();
  const searchIndex = useSearchIndex(records);
  const [text, setText] = useState('');
  const [chosenEntity, setChosenEntity] = useState('all');
  const query = useDeferredValue(text.trim());

  const groups = useMemo(() => searchRecords(searchIndex ?? [], query), [searchIndex, query]);
  const chosenGroup = groups.find(({ entity }) => entity === chosenEntity);
  const sections = useMemo(
    () => buildSections(chosenGroup ? [chosenGroup] : groups),
    [groups, chosenGroup],
  );
  const filter = chosenGroup?.entity ?? 'all';
  const filterOptions = [
    { value: 'all', label: t('common:allCount', { count: sumBy(groups, 'records.length') }) },
    ...groups.map((group) => ({
      value: group.entity,
      label: `${t(`groups.${group.entity}`)} ${group.records.length}`,
    })),
  ];

  function handleChange(nextText) {
    setText(nextText);
    if (nextText === '') setChosenEntity('all');
  }

  function renderRow(item) {
    if (item.matchCount)
      return (
        <ListRow
          hasChevron
          title={t('showAll', { count: item.matchCount })}
          titleColor="primary"
          onPress={() => setChosenEntity(item.entity)}
        />
      );
    return <SearchResultRow record={item} {...summarizeResult(records, item)} />;
  }

  return (
    <StackScreen title={t('common:actions.search')}>
      <View style={styles.controls}>
        <SearchField autoFocus label={t('label')} value={text} onChange={handleChange} />
        {groups.length > 1 && (
          <ChoiceChips
            isScrollable
            label={t('filterLabel')}
            options={filterOptions}
            value={filter}
            onChange={setChosenEntity}
          />
        )}
      </View>
      <RecordList
        // New results start at the top.
        key={`${filter}/${query}`}
        sections={sections}
        renderSectionHeader={({ key }) => <ListSectionHeader title={t(`groups.${key}`)} />}
        renderRow={renderRow}
        empty={
          <NoResults
            query={query}
            isIndexReady={searchIndex !== null}
            onClear={() => handleChange('')}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
});
