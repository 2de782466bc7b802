// Routes of expenses, payments and cash.

import CashEntryDetailScreen from '../../screens/money/cash/CashEntryDetailScreen';
import CashFormScreen from '../../screens/money/cash/CashFormScreen';
import CorrectionScreen from '../../screens/money/corrections/CorrectionScreen';
import RefundFormScreen from '../../screens/money/corrections/RefundFormScreen';
import ExpenseDetailScreen from '../../screens/money/expenses/ExpenseDetailScreen';
import ExpenseFormScreen from '../../screens/money/expenses/ExpenseFormScreen';
import FilteredExpensesScreen from '../../screens/money/lists/FilteredExpensesScreen';
import PaymentDetailScreen from '../../screens/money/payments/PaymentDetailScreen';
import PaymentFormScreen from '../../screens/money/payments/PaymentFormScreen';

export const MONEY_ROUTES = [
  { name: 'FilteredExpenses', component: FilteredExpensesScreen, path: 'spending' },
  {
    name: 'ExpenseDetail',
    component: ExpenseDetailScreen,
    path: 'expenses/:id',
    entity: 'expense',
  },
  {
    name: 'ExpenseForm',
    component: ExpenseFormScreen,
    path: 'edit/expense/:id?',
    entity: 'expense',
    isForm: true,
  },
  {
    name: 'PaymentDetail',
    component: PaymentDetailScreen,
    path: 'payments/:id',
    entity: 'payment',
  },
  {
    name: 'PaymentForm',
    component: PaymentFormScreen,
    path: 'edit/payment',
    entity: 'payment',
    isForm: true,
  },
  {
    name: 'PaymentCorrection',
    component: CorrectionScreen,
    path: 'edit/payment-correction/:id',
    entity: 'payment',
    isForm: true,
  },
  {
    name: 'RefundForm',
    component: RefundFormScreen,
    path: 'edit/refund/:id',
    entity: 'payment',
    isForm: true,
  },
  {
    name: 'CashEntryDetail',
    component: CashEntryDetailScreen,
    path: 'cash/:id',
    entity: 'cash_entry',
  },
  {
    name: 'CashForm',
    component: CashFormScreen,
    path: 'edit/cash',
    entity: 'cash_entry',
    isForm: true,
  },
  {
    name: 'CashCorrection',
    component: CorrectionScreen,
    path: 'edit/cash-correction/:id',
    entity: 'cash_entry',
    isForm: true,
  },
];
