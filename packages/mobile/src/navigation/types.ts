// The screens of the native stack and their parameters.

import type { Platform } from '@quadrello/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface ScreenParams {
  SignIn: undefined;
  Map: { focus?: 'nextSquare' } | undefined;
  Ride: undefined;
  History: undefined;
  RideDetail: { rideId: string };
  Routes: undefined;
  Import: undefined;
  ImportJob: { jobId: string };
  Connection: { platform: Platform };
  Progress: undefined;
  TileExport: undefined;
  Settings: undefined;
  Goal: undefined;
  Language: undefined;
  Units: undefined;
  Appearance: undefined;
  Feedback: undefined;
  FeedbackLog: { logText: string };
  Privacy: undefined;
  DeleteAccount: undefined;
}

// React Navigation needs a mapped type here; an interface has no index signature.
export type StackParams = Pick<ScreenParams, keyof ScreenParams>;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
