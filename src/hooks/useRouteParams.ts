import { useRoute } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

/** Returns the parameters of the current route, which must be `routeName`. */
export function useRouteParams<Name extends keyof Routes>(routeName: Name): Routes[Name] {
  const route = useRoute();
  if (route.name !== routeName) throw new Error(`Route is ${route.name}, not ${routeName}`);
  return route.params as Routes[Name];
}
