// Routes of vendors and dues.

import DueDetailScreen from '../../screens/vendors/DueDetailScreen';
import DueFormScreen from '../../screens/vendors/DueFormScreen';
import VendorDetailScreen from '../../screens/vendors/VendorDetailScreen';
import VendorFormScreen from '../../screens/vendors/VendorFormScreen';

export const VENDOR_ROUTES = [
  { name: 'VendorDetail', component: VendorDetailScreen, path: 'vendors/:id', entity: 'vendor' },
  {
    name: 'VendorForm',
    component: VendorFormScreen,
    path: 'edit/vendor/:id?',
    entity: 'vendor',
    isForm: true,
  },
  { name: 'DueDetail', component: DueDetailScreen, path: 'dues/:id', entity: 'due' },
  { name: 'DueForm', component: DueFormScreen, path: 'edit/due/:id?', entity: 'due', isForm: true },
];
