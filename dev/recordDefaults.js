// Default values for the required fields of each entity, so that a test states only what matters.

const DEFAULT_AMOUNT_PAISE = 10_000_00;

// The required id fields of each entity, with the entity that each refers to.
const REQUIRED_REFERENCES = {
  vendor: { category_id: 'category' },
  due: { vendor_id: 'vendor' },
  payment: { vendor_id: 'vendor' },
  advance_confirmation: { vendor_id: 'vendor' },
  expense: { category_id: 'category' },
  reimbursement: { payer_id: 'person', recipient_id: 'person' },
  gold_purchase: { category_id: 'category' },
  shopping_list: { category_id: 'category' },
  shopping_item: { list_id: 'shopping_list' },
  attachment: { owner_id: 'expense' },
};

function getScalarDefaults(entity, today) {
  const entry = { amount_paise: DEFAULT_AMOUNT_PAISE, date: today };
  return {
    person: { name: 'Papa' },
    category: { name: 'Invitations' },
    event: { name: 'Sangeet' },
    vendor: { name: 'Sharma Caterers' },
    due: { label: 'Instalment', amount_paise: DEFAULT_AMOUNT_PAISE, due_date: today },
    payment: { ...entry, mode: 'upi' },
    expense: { ...entry, mode: 'upi', description: 'Sweets' },
    cash_entry: { ...entry, kind: 'withdrawal' },
    reimbursement: entry,
    gold_purchase: {
      item: 'Necklace',
      grams: 10,
      purity: '22K',
      rate_paise_per_g: 6_500_00,
      date: today,
      mode: 'upi',
    },
    shopping_list: { name: 'Trousseau' },
    shopping_item: { name: 'Saree' },
    gift: { ...entry, guest: 'Verma family', type: 'cash' },
    task: { title: 'Book the band' },
    attachment: {
      owner_type: 'expense',
      name: 'Receipt.jpg',
      mime: 'image/jpeg',
      size_bytes: 1024,
    },
  }[entity];
}

/**
 * Returns `values` with every missing required field of `entity` filled in. A missing reference
 * points to the first untrashed record that the values do not name yet, created if there is none.
 */
export function fillRecordDefaults(builder, entity, values) {
  const fields = { ...getScalarDefaults(entity, builder.today), ...values };
  if (entity === 'gift' && fields.type !== 'cash') {
    fields.amount_paise = values.amount_paise ?? null;
    fields.description = values.description === undefined ? 'Silver bowl' : values.description;
  }
  for (const [field, target] of Object.entries(REQUIRED_REFERENCES[entity] ?? {})) {
    if (fields[field] !== undefined) continue;
    const namedIds = Object.values(fields);
    const existing = builder.records.listActive(target).find(({ id }) => !namedIds.includes(id));
    fields[field] = (existing ?? builder.createRecord(target)).id;
  }
  return fields;
}
