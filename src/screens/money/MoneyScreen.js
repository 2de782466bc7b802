// The Money tab: expenses, payments, cash and people.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PeoplePane from '../people/PeoplePane';
import SectionedTab from '../shared/SectionedTab';
import CashPane from './cash/CashPane';
import SpendingList from './lists/SpendingList';

function ExpensesPane() {
  return <SpendingList entity="expense" />;
}

function PaymentsPane() {
  return <SpendingList entity="payment" />;
}

const PANES = {
  expenses: ExpensesPane,
  payments: PaymentsPane,
  cash: CashPane,
  people: PeoplePane,
};

/** The route's `section` parameter selects the pane. */
export default function MoneyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchAction = {
    icon: 'magnify',
    label: t('actions.search'),
    onPress: () => navigation.navigate('Search'),
  };
  return <SectionedTab title={t('tabs.Money')} actions={[searchAction]} panes={PANES} />;
}
