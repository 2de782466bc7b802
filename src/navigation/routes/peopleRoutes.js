// Routes of people and settling up.

import CorrectionScreen from '../../screens/money/corrections/CorrectionScreen';
import ContributionEntriesScreen from '../../screens/people/ContributionEntriesScreen';
import PersonDetailScreen from '../../screens/people/PersonDetailScreen';
import PersonFormScreen from '../../screens/people/PersonFormScreen';
import ReimbursementDetailScreen from '../../screens/people/ReimbursementDetailScreen';
import ReimbursementFormScreen from '../../screens/people/ReimbursementFormScreen';
import SharesFormScreen from '../../screens/people/SharesFormScreen';

export const PEOPLE_ROUTES = [
  { name: 'PersonDetail', component: PersonDetailScreen, path: 'people/:id', entity: 'person' },
  {
    name: 'PersonForm',
    component: PersonFormScreen,
    path: 'edit/person/:id?',
    entity: 'person',
    isForm: true,
  },
  {
    name: 'SharesForm',
    component: SharesFormScreen,
    path: 'edit/shares',
    entity: 'person',
    isForm: true,
  },
  { name: 'ContributionEntries', component: ContributionEntriesScreen, path: 'contributions/:id' },
  {
    name: 'ReimbursementDetail',
    component: ReimbursementDetailScreen,
    path: 'repayments/:id',
    entity: 'reimbursement',
  },
  {
    name: 'ReimbursementForm',
    component: ReimbursementFormScreen,
    path: 'edit/repayment',
    entity: 'reimbursement',
    isForm: true,
  },
  {
    name: 'ReimbursementCorrection',
    component: CorrectionScreen,
    path: 'edit/repayment-correction/:id',
    entity: 'reimbursement',
    isForm: true,
  },
];
