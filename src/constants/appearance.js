// The icon and theme colour that identify each kind of record on every screen.

export const CATEGORY_APPEARANCE = {
  catering: { icon: 'silverware-fork-knife', color: 'orange' },
  jewellery: { icon: 'necklace', color: 'gold' },
  venue: { icon: 'castle', color: 'indigo' },
  decor: { icon: 'flower', color: 'pink' },
  clothes: { icon: 'hanger', color: 'purple' },
  photos: { icon: 'camera', color: 'teal' },
  travel: { icon: 'bus', color: 'blue' },
  gifts: { icon: 'gift', color: 'coral' },
  music: { icon: 'music', color: 'green' },
  makeup: { icon: 'lipstick', color: 'pink' },
  rituals: { icon: 'candle', color: 'brown' },
  invitations: { icon: 'email-heart-outline', color: 'coral' },
  hotel: { icon: 'bed', color: 'teal' },
  sweets: { icon: 'cupcake', color: 'brown' },
  lighting: { icon: 'string-lights', color: 'gold' },
  other: { icon: 'shape', color: 'neutral' },
};

export const ENTITY_APPEARANCE = {
  workspace: { icon: 'ring', color: 'indigo' },
  person: { icon: 'account', color: 'blue' },
  category: { icon: 'shape-outline', color: 'indigo' },
  event: { icon: 'party-popper', color: 'purple' },
  vendor: { icon: 'storefront', color: 'indigo' },
  due: { icon: 'currency-inr', color: 'orange' },
  payment: { icon: 'bank-transfer-out', color: 'orange' },
  advance_confirmation: { icon: 'shield-check', color: 'green' },
  expense: { icon: 'receipt-text', color: 'indigo' },
  cash_entry: { icon: 'cash-multiple', color: 'green' },
  reimbursement: { icon: 'swap-horizontal', color: 'green' },
  gold_purchase: { icon: 'gold', color: 'gold' },
  shopping_list: { icon: 'shopping', color: 'purple' },
  shopping_item: { icon: 'shopping-outline', color: 'purple' },
  gift: { icon: 'gift', color: 'pink' },
  task: { icon: 'checkbox-marked-circle-outline', color: 'teal' },
  attachment: { icon: 'paperclip', color: 'blue' },
};

export const REVERSAL_APPEARANCE = { icon: 'undo-variant', color: 'neutral' };

export const NONE_APPEARANCE = { icon: 'minus', color: 'neutral' };

export const MODE_ICONS = {
  cash: 'cash',
  upi: 'cellphone',
  bank: 'bank-outline',
  card: 'credit-card-outline',
  cheque: 'checkbook',
};

export const AVATAR_COLORS = [
  'indigo',
  'pink',
  'teal',
  'orange',
  'purple',
  'green',
  'blue',
  'gold',
  'coral',
  'brown',
];
