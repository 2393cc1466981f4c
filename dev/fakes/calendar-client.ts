import type { CalendarClient } from "@/services/google/calendar-client";
import type { FakeGoogleAuth } from "./google-auth";
import type { FakeNetwork } from "./network";

export type FakeCalendarClient = CalendarClient;
export type FakeCalendarState = object;

export function createFakeCalendarState(): FakeCalendarState {
  return {};
}

export function createFakeCalendarClient(
  network: FakeNetwork,
  auth: FakeGoogleAuth,
  state: FakeCalendarState,
): FakeCalendarClient {
  return {} as FakeCalendarClient;
}
