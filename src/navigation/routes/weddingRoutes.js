// Routes of the wedding and its categories.

import CategoriesScreen from '../../screens/categories/CategoriesScreen';
import CategoryDetailScreen from '../../screens/categories/CategoryDetailScreen';
import CategoryFormScreen from '../../screens/categories/CategoryFormScreen';
import WeddingFormScreen from '../../screens/onboarding/WeddingFormScreen';
import WeddingSetupScreen from '../../screens/onboarding/WeddingSetupScreen';

export const WEDDING_ROUTES = [
  { name: 'WeddingSetup', component: WeddingSetupScreen, isForm: true, isStandalone: true },
  {
    name: 'WeddingForm',
    component: WeddingFormScreen,
    path: 'edit/wedding',
    entity: 'workspace',
    isForm: true,
  },
  { name: 'Categories', component: CategoriesScreen, path: 'categories' },
  {
    name: 'CategoryDetail',
    component: CategoryDetailScreen,
    path: 'categories/:id',
    entity: 'category',
  },
  {
    name: 'CategoryForm',
    component: CategoryFormScreen,
    path: 'edit/category/:id?',
    entity: 'category',
    isForm: true,
  },
];
