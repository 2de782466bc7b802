import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { NONE_FILTER_VALUE } from '../../domain/spendingList';
import { createGiftMatcher, listGuestGifts, listLatestGifts } from '../giftSearch';

const builder = createWeddingBuilder();
const reception = builder.createRecord('event', { name: 'Reception' });
const gifts = [
  { guest: 'R. K. Agarwal', relation: 'Mama', amount_paise: 5_100_00, event_id: reception.id },
  { guest: 'ज़ोया ख़ान', amount_paise: 2_100_00 },
  { guest: 'Renée (office)', type: 'gold', description: 'Gold coin' },
].map((values) => builder.createRecord('gift', values));

test.each([
  ['nothing', {}, [0, 1, 2]],
  ['words in any order', { query: 'mama AGAR' }, [0]],
  ['Devanagari without the nukta', { query: 'जोया' }, [1]],
  ['a name without its accent', { query: 'renee (' }, [2]],
  ['a description', { query: 'coin' }, [2]],
  ['an amount', { query: '₹2,100' }, [1]],
  ['an event', { eventId: reception.id }, [0]],
  ['no event and a type', { eventId: NONE_FILTER_VALUE, type: 'cash' }, [1]],
])('gifts are filtered by %s', (title, filters, expectedIndexes) => {
  const isMatch = createGiftMatcher({ query: '', eventId: null, type: null, ...filters });

  expect(gifts.filter(isMatch)).toEqual(expectedIndexes.map((index) => gifts[index]));
});

test('a guest is recognised whatever the case, spacing and full stops', () => {
  expect(listGuestGifts(gifts, ' rk  agarwal')).toEqual([gifts[0]]);
});

test('a shared surname is not the same guest', () => {
  expect(listGuestGifts(gifts, 'Agarwal')).toEqual([]);
});

test('the latest gifts are found in any input order', () => {
  expect(listLatestGifts([gifts[1], gifts[2], gifts[0]], 2)).toEqual([gifts[2], gifts[1]]);
});
