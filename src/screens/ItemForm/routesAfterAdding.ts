import type {
  NavigationState,
  PartialRoute,
  Route,
} from '@react-navigation/native';

type StackRoute = PartialRoute<Route<string>>;

function isEditorOfList({ name, params }: StackRoute, listId: string): boolean {
  return (
    name === 'ListEditor' &&
    params !== undefined &&
    'listId' in params &&
    params.listId === listId
  );
}

/**
 * Returns the stack without the form and, for a shared item, without its list picker.
 * The top route is the picker of an earlier share, if one is waiting, or else the list's editor.
 * Lower routes stay: a share can arrive above a form with unsaved changes.
 */
export function getRoutesAfterAdding(
  routes: NavigationState['routes'],
  listId: string,
  isShared: boolean,
): StackRoute[] {
  const remainingRoutes = routes
    .slice(0, isShared ? -2 : -1)
    .map(({ key, name, params }) => ({ key, name, params }));
  const topRoute = remainingRoutes[remainingRoutes.length - 1];
  if (topRoute.name === 'ShareTarget' || isEditorOfList(topRoute, listId)) {
    return remainingRoutes;
  }
  return [...remainingRoutes, { name: 'ListEditor', params: { listId } }];
}
