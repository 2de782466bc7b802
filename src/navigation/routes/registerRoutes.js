// Routes of the gold register, the shopping lists and the gift book.

import GiftDetailScreen from '../../screens/registers/gifts/GiftDetailScreen';
import GiftFormScreen from '../../screens/registers/gifts/GiftFormScreen';
import GiftsScreen from '../../screens/registers/gifts/GiftsScreen';
import GoldDetailScreen from '../../screens/registers/gold/GoldDetailScreen';
import GoldFormScreen from '../../screens/registers/gold/GoldFormScreen';
import GoldScreen from '../../screens/registers/gold/GoldScreen';
import ShoppingItemDetailScreen from '../../screens/registers/shopping/ShoppingItemDetailScreen';
import ShoppingItemFormScreen from '../../screens/registers/shopping/ShoppingItemFormScreen';
import ShoppingListDetailScreen from '../../screens/registers/shopping/ShoppingListDetailScreen';
import ShoppingListFormScreen from '../../screens/registers/shopping/ShoppingListFormScreen';
import ShoppingPurchaseFormScreen from '../../screens/registers/shopping/ShoppingPurchaseFormScreen';
import ShoppingScreen from '../../screens/registers/shopping/ShoppingScreen';

export const REGISTER_ROUTES = [
  { name: 'Gold', component: GoldScreen, path: 'gold' },
  { name: 'GoldDetail', component: GoldDetailScreen, path: 'gold/:id', entity: 'gold_purchase' },
  {
    name: 'GoldForm',
    component: GoldFormScreen,
    path: 'edit/gold/:id?',
    entity: 'gold_purchase',
    isForm: true,
  },
  { name: 'Shopping', component: ShoppingScreen, path: 'shopping' },
  {
    name: 'ShoppingListDetail',
    component: ShoppingListDetailScreen,
    path: 'shopping/:id',
    entity: 'shopping_list',
  },
  {
    name: 'ShoppingListForm',
    component: ShoppingListFormScreen,
    path: 'edit/shopping-list/:id?',
    entity: 'shopping_list',
    isForm: true,
  },
  {
    name: 'ShoppingItemDetail',
    component: ShoppingItemDetailScreen,
    path: 'shopping-items/:id',
    entity: 'shopping_item',
  },
  {
    name: 'ShoppingItemForm',
    component: ShoppingItemFormScreen,
    path: 'edit/shopping-item/:id?',
    entity: 'shopping_item',
    isForm: true,
  },
  {
    name: 'ShoppingPurchaseForm',
    component: ShoppingPurchaseFormScreen,
    path: 'edit/shopping-purchase/:id',
    entity: 'shopping_item',
    isForm: true,
  },
  { name: 'Gifts', component: GiftsScreen, path: 'gifts' },
  { name: 'GiftDetail', component: GiftDetailScreen, path: 'gifts/:id', entity: 'gift' },
  {
    name: 'GiftForm',
    component: GiftFormScreen,
    path: 'edit/gift/:id?',
    entity: 'gift',
    isForm: true,
  },
];
