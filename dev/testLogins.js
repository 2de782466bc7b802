// The accounts of the seeded workspace. Each is tied to a person of the sample wedding.

export const TEST_LOGINS = [
  { role: 'admin', email: 'admin@example.com', personName: 'Rohan' },
  { role: 'editor', email: 'editor@example.com', personName: 'Papa' },
  { role: 'viewer', email: 'viewer@example.com', personName: 'Chachaji' },
];
