// The routes that open and create records.

// Each takes an `id` parameter.
export const DETAIL_ROUTE_BY_ENTITY = {
  person: 'PersonDetail',
  category: 'CategoryDetail',
  event: 'EventDetail',
  vendor: 'VendorDetail',
  due: 'DueDetail',
  payment: 'PaymentDetail',
  expense: 'ExpenseDetail',
  cash_entry: 'CashEntryDetail',
  reimbursement: 'ReimbursementDetail',
  gold_purchase: 'GoldDetail',
  shopping_list: 'ShoppingListDetail',
  shopping_item: 'ShoppingItemDetail',
  gift: 'GiftDetail',
  task: 'TaskDetail',
  attachment: 'AttachmentViewer',
};

export const FORM_ROUTE_BY_ENTITY = {
  expense: 'ExpenseForm',
  payment: 'PaymentForm',
  cash_entry: 'CashForm',
  gift: 'GiftForm',
};
