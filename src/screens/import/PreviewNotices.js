// States what the import assumed and what it will create, with the way to change each assumption.

import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { listNewLinks } from '../../services/import/importPreview';
import { formatDate } from '../../utils/dateFormats';
import { shortenCell } from './cellSummary';
import { useChooseDefault } from './useChooseDefault';

const MAX_LISTED_NAME_COUNT = 6;
const INFORMATIVE_CODES = ['dayFirst', 'selfFunded', 'negativeIsRefund'];

/** `notices` come from `buildPreview`, and `entries` are the ticked ones. */
export default function PreviewNotices({ notices, entries, settings, onChange }) {
  const { t } = useTranslation('import');
  const chooseDefault = useChooseDefault(settings, onChange);
  const newLinksByEntity = useMemo(() => groupBy(listNewLinks(entries), 'entity'), [entries]);
  const actionHandlers = {
    dayFirst: () => onChange({ isMonthFirst: true }),
    monthFirst: () => onChange({ isMonthFirst: false }),
    swappedDates: () => onChange({ isMonthFirst: false }),
    negativeIsRefund: () => onChange({ isSpendingNegative: true }),
    negativeIsSpending: () => onChange({ isSpendingNegative: false }),
    noCategory: () => chooseDefault('category'),
    noDate: () => chooseDefault('date'),
    datedToday: () => chooseDefault('date'),
  };

  function formatNames(names) {
    const list = names.slice(0, MAX_LISTED_NAME_COUNT).map(shortenCell).join(', ');
    const count = names.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('notices.andMore', { list, count }) : list;
  }

  function renderNotice({ code, names = [], date, ...values }) {
    const onPress = actionHandlers[code];
    return (
      <Banner
        key={code}
        tone={INFORMATIVE_CODES.includes(code) ? 'primary' : 'warning'}
        message={t(`notices.${code}`, {
          ...values,
          names: formatNames(names),
          date: date && formatDate(date),
        })}
        action={onPress && { label: t(`noticeActions.${code}`), onPress }}
      />
    );
  }

  const newLinkLines = Object.entries(newLinksByEntity).map(([entity, links]) =>
    t(`notices.new.${entity}`, {
      count: links.length,
      names: formatNames(links.map(({ name }) => name)),
    }),
  );

  return (
    <>
      {uniqBy(notices, 'code').map(renderNotice)}
      {newLinkLines.length > 0 && (
        <Banner icon="plus-circle-outline" message={newLinkLines.join('\n')} />
      )}
    </>
  );
}
