// The category of an expense, as two rows of tiles.

import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import FieldGroup from '../../../components/forms/FieldGroup';
import { useField } from '../../../components/forms/useField';
import Tile from '../../../components/Tile';
import TileRow from '../../../components/TileRow';
import { CATEGORY_APPEARANCE } from '../../../constants/appearance';
import { useRecordPicker } from '../../../hooks/useRecordPicker';
import { listSortedRecords } from '../../../utils/recordOptions';

const COLUMN_COUNT = 4;
const CATEGORY_TILE_COUNT = 2 * COLUMN_COUNT - 1;

function listVisibleCategories(records, selectedId) {
  const categories = listSortedRecords(records, 'category').slice(0, CATEGORY_TILE_COUNT);
  const selected = records.getRecord('category', selectedId);
  if (!selected || categories.includes(selected)) return categories;
  return [...categories.slice(0, CATEGORY_TILE_COUNT - 1), selected];
}

/** The last tile opens every category, and one chosen there replaces the tile before it. */
export default function CategoryGridField({ records }) {
  const { t } = useTranslation('expenses');
  const { pickRecord } = useRecordPicker();
  const { value, setValue, error } = useField('category_id');

  async function handleMore() {
    const choice = await pickRecord('category', { selectedId: value });
    if (choice) setValue(choice.value);
  }

  const tiles = [
    ...listVisibleCategories(records, value).map(({ id, name, appearance }) => (
      <Tile
        key={id}
        role="radio"
        aria-checked={id === value}
        {...CATEGORY_APPEARANCE[appearance]}
        label={name}
        isSelected={id === value}
        onPress={() => setValue(id)}
      />
    )),
    <Tile
      key="more"
      icon="dots-horizontal"
      color="neutral"
      label={t('category.more')}
      aria-label={t('category.moreLabel')}
      onPress={handleMore}
    />,
  ];
  return (
    <FieldGroup label={t('common:entities.category')} error={error && t('category.required')}>
      {chunk(tiles, COLUMN_COUNT).map((rowTiles, rowIndex) => (
        <TileRow key={rowIndex}>{rowTiles}</TileRow>
      ))}
    </FieldGroup>
  );
}
