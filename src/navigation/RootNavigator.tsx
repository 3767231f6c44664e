import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { PaywallSheet } from '../screens/paywall/PaywallSheet';
import { AnnotationEditorScreen } from '../screens/annotationEditor/AnnotationEditorScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { UnsavedShotsNotice } from '../screens/capture/UnsavedShotsNotice';
import { ClinicSettingsScreen } from '../screens/clinicSettings/ClinicSettingsScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ConsentScreen } from '../screens/consent/ConsentScreen';
import { FollowUpReviewScreen } from '../screens/followUpReview/FollowUpReviewScreen';
import { MediaViewerScreen } from '../screens/mediaViewer/MediaViewerScreen';
import { PatientDetailScreen } from '../screens/patientDetail/PatientDetailScreen';
import { PatientsScreen } from '../screens/patients/PatientsScreen';
import { PresentationScreen } from '../screens/presentation/PresentationScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RecoveryKeyScreen } from '../screens/recoveryKey/RecoveryKeyScreen';
import { SeriesSettingsScreen } from '../screens/seriesSettings/SeriesSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncSettingsScreen } from '../screens/sync/SyncSettingsScreen';
import { TagSettingsScreen } from '../screens/tagSettings/TagSettingsScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { useIsPresenting } from '../stores/presentationStore';
import { useIsDark } from '../theme/ThemeProvider';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** A component of its own, so that a presentation's start does not render the navigator again. */
function OwnerNotices(): ReactElement | null {
  if (useIsPresenting()) return null;
  return (
    <>
      <UnsavedShotsNotice />
      <PaywallSheet />
    </>
  );
}

/** No route is a native modal, because on iOS one would cover the app's sheets and the lock. */
export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
          <Stack.Screen name="Patients" component={PatientsScreen} />
          <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="Consent" component={ConsentScreen} />
          <Stack.Screen name="Trash" component={TrashScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="TagSettings" component={TagSettingsScreen} />
          <Stack.Screen name="SeriesSettings" component={SeriesSettingsScreen} />
          <Stack.Screen name="ClinicSettings" component={ClinicSettingsScreen} />
          <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
          <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {/* These screens use drags that would otherwise start the swipe back. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="FollowUpReview" component={FollowUpReviewScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
            <Stack.Screen name="AnnotationEditor" component={AnnotationEditorScreen} />
            <Stack.Screen name="Presentation" component={PresentationScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <OwnerNotices />
      </OverlayHost>
    </NavigationContainer>
  );
}
