// A stack router in which every navigation is a new entry, as in the browser's history.

import { StackActions, StackRouter } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

/** Creates the router. Navigating to the current route with the same params changes nothing. */
export function createHistoryRouter(routerOptions) {
  const stackRouter = StackRouter(routerOptions);

  function getStateForAction(state, action, options) {
    if (action.type !== 'NAVIGATE') return stackRouter.getStateForAction(state, action, options);
    const { name } = action.payload;
    // A null param would come back from the URL as the text "null".
    const params = omitBy(action.payload.params, isNil);
    const currentRoute = state.routes[state.index];
    if (currentRoute.name === name && isEqual(currentRoute.params ?? {}, params)) return state;
    return stackRouter.getStateForAction(state, StackActions.push(name, params), options);
  }

  return { ...stackRouter, getStateForAction };
}
