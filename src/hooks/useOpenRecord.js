// Navigates to a record's own screen.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { DETAIL_ROUTE_BY_ENTITY } from '../constants/recordRoutes';

/** Returns a stable `openRecord({ entity, id })`. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return useCallback(
    ({ entity, id }) => navigation.navigate(DETAIL_ROUTE_BY_ENTITY[entity], { id }),
    [navigation],
  );
}
