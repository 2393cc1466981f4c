import type { BackupClient } from "@/services/google/backup-client";
import {
  createFakeBackupClient,
  createFakeBackupState,
  type FakeBackupState,
} from "./backup-client";
import {
  createFakeCalendarClient,
  createFakeCalendarState,
  type FakeCalendarClient,
  type FakeCalendarState,
} from "./calendar-client";
import { createFakeGoogleAuth, type FakeAuthState, type FakeGoogleAuth } from "./google-auth";
import { createFakeNetwork, type FakeNetwork } from "./network";

export type FakeGoogleState = {
  auth: FakeAuthState;
  calendar: FakeCalendarState;
  backup: FakeBackupState;
};

export type FakeGoogleServices = {
  networkStatus: FakeNetwork;
  googleAuth: FakeGoogleAuth;
  calendarClient: FakeCalendarClient;
  backupClient: BackupClient;
};

export function createFakeGoogleState(): FakeGoogleState {
  return {
    auth: { account: null },
    calendar: createFakeCalendarState(),
    backup: createFakeBackupState(),
  };
}

/** The fakes read and mutate `state`. */
export function createFakeGoogleServices(
  state: FakeGoogleState = createFakeGoogleState(),
  network: FakeNetwork = createFakeNetwork(),
): FakeGoogleServices {
  const googleAuth = createFakeGoogleAuth(network, state.auth);
  return {
    networkStatus: network,
    googleAuth,
    calendarClient: createFakeCalendarClient(network, googleAuth, state.calendar),
    backupClient: createFakeBackupClient(network, googleAuth, state.backup),
  };
}
