import type { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { TagKind } from '../models/tags';
import type { MediaFilter } from '../models/timeline';
import type { PresentationContent } from '../models/presentation';

export type RouteParams = {
  Patients: undefined;
  PatientDetail: { patientId: string };
  /** `visitId` receives the shots instead of today's visit; `repeatVisitId` is replayed. */
  Capture: { patientId: string; visitId?: string; repeatVisitId?: string };
  /** Pairs each of `mediaIds` with its reference photo. */
  FollowUpReview: { patientId: string; mediaIds: string[] };
  MediaViewer: { patientId: string; mediaId: string; filter?: MediaFilter };
  AnnotationEditor: { mediaId: string };
  Progress: { patientId: string };
  /** Opens `comparisonId`, or the photos named, or the default pair. */
  Compare: { patientId: string; comparisonId?: string; mediaAId?: string; mediaBId?: string };
  Presentation: { content: PresentationContent };
  Consent: { patientId: string };
  Trash: undefined;
  Settings: undefined;
  TagSettings: { kind: TagKind };
  SeriesSettings: undefined;
  ClinicSettings: undefined;
  SyncSettings: undefined;
  RecoveryKey: undefined;
  Backup: undefined;
  Privacy: undefined;
};

type RootStack = ReturnType<typeof createNativeStackNavigator<RouteParams>>;

/** Types `useNavigation` in screens, which do not import this layer. */
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
