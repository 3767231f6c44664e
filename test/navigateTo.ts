import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { RouteParams } from '../src/navigation/routes';
import { PatientsScreen } from '../src/screens/patients/PatientsScreen';

type Navigation = NativeStackScreenProps<RouteParams>['navigation'];

/** After `renderApp`, opens a route above Patients. Returns the stack's navigation object. */
export async function navigateTo<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
): Promise<Navigation> {
  const navigation: Navigation = (await waitFor(() => screen.UNSAFE_getByType(PatientsScreen)))
    .props.navigation;
  act(() => navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  return navigation;
}
