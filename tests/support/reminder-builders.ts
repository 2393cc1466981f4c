export function buildNotification(overrides = {}) {
  return {
    id: "first",
    title: "Duty tomorrow: Guard",
    body: "Sun 10 Jan",
    triggerAt: new Date("2027-01-09T20:00"),
    entryId: "duty-1",
    channelId: "duties",
    ...overrides,
  };
}
