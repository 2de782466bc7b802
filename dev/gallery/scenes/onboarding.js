// Gallery scenes of the first run.

const FILL_SETUP = [
  'Start on this device',
  { label: 'Total budget', text: '4500000' },
  { label: 'Wedding name', text: 'Meera & Arjun' },
  { label: 'Your name', text: 'Rohan' },
];

export default [
  {
    name: 'onboarding-launch',
    buildWedding: null,
    prepareServices: (services) =>
      Object.assign(services.keyValueStorage, { getAllKeys: () => new Promise(() => {}) }),
  },
  { name: 'onboarding-welcome', buildWedding: null },
  { name: 'onboarding-setup-empty', buildWedding: null, steps: ['Start on this device'] },
  { name: 'onboarding-setup', buildWedding: null, steps: FILL_SETUP, height: 1550 },
  {
    name: 'onboarding-setup-category',
    buildWedding: null,
    steps: [...FILL_SETUP, { role: 'button', name: 'Catering' }],
  },
];
