// Settling up: each person's agreed share of the contributions, and the transfers that reach it.

import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { calculateContributions } from './contributions';

/**
 * Splits `totalPaise` in proportion to `weights`, whose sum must be positive. Leftover paise go to
 * the largest remainders, and to the lowest index on a tie.
 */
export function splitByWeights(totalPaise, weights) {
  const totalWeight = sum(weights);
  // Dividing before multiplying keeps every product a safe integer.
  const paisePerWeight = Math.floor(totalPaise / totalWeight);
  const undividedPaise = totalPaise - paisePerWeight * totalWeight;
  const parts = weights.map((weight) => ({
    paise: paisePerWeight * weight + Math.floor((undividedPaise * weight) / totalWeight),
    remainder: (undividedPaise * weight) % totalWeight,
  }));
  const leftoverPaise = totalPaise - sumBy(parts, 'paise');
  const roundedUpParts = orderBy(parts, 'remainder', 'desc').slice(0, leftoverPaise);
  return parts.map((part) => part.paise + (roundedUpParts.includes(part) ? 1 : 0));
}

/**
 * Returns the `{ payer, recipient, amountPaise }` transfers that bring `balances`, which sum to 0,
 * to 0. Matching in the given order, not by size, means that recording one leaves the others as
 * they were. Each transfer settles at least one person, and the last settles two.
 */
export function proposeTransfers(balances) {
  const creditors = balances
    .filter(({ balancePaise }) => balancePaise > 0)
    .map((balance) => ({ ...balance }));
  const transfers = [];
  for (const { person: payer, balancePaise } of balances) {
    let debtPaise = -balancePaise;
    while (debtPaise > 0) {
      const [creditor] = creditors;
      const amountPaise = Math.min(debtPaise, creditor.balancePaise);
      transfers.push({ payer, recipient: creditor.person, amountPaise });
      debtPaise -= amountPaise;
      creditor.balancePaise -= amountPaise;
      if (creditor.balancePaise === 0) creditors.shift();
    }
  }
  return transfers;
}

/**
 * Returns `{ hasShares, balances, transfers }`. A balance is `{ person, contributionPaise,
 * sharePaise, balancePaise }`; a positive `balancePaise` is owed to that person. A trashed person
 * has no share. Both lists are empty until someone has a share.
 */
export const calculateSettlement = weakMapMemoize((records) => {
  const people = sortBy(calculateContributions(records).people, [
    'person.created_at',
    'person.name',
    'person.id',
  ]);
  const weights = people.map(({ person }) => (person.deleted_at ? 0 : person.share_weight));
  if (sum(weights) === 0) return { hasShares: false, balances: [], transfers: [] };

  const shares = splitByWeights(sumBy(people, 'contributionPaise'), weights);
  const balances = people.map(({ person, contributionPaise }, index) => ({
    person,
    contributionPaise,
    sharePaise: shares[index],
    balancePaise: contributionPaise - shares[index],
  }));
  return { hasShares: true, balances, transfers: proposeTransfers(balances) };
});
