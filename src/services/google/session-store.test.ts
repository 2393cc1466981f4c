import { mockSecureStore } from "@tests/support/native-google";
import { createSessionStore } from "./session-store";

const { setItemAsync } = jest.requireMock("expo-secure-store");

const SESSION = {
  account: { email: "conscript@example.com", grantedFeatures: ["backup"] },
  accessToken: "access-1",
  refreshToken: "refresh-1",
};

beforeEach(() => mockSecureStore.clear());

describe("createSessionStore", () => {
  it("stores each token under its own key", async () => {
    await createSessionStore().saveSession(SESSION);

    expect(Object.fromEntries(mockSecureStore)).toEqual({
      "google.account": '{"email":"conscript@example.com","grantedFeatures":["backup"]}',
      "google.accessToken": "access-1",
      "google.refreshToken": "refresh-1",
    });
  });

  it("finds the session after a restart", async () => {
    await createSessionStore().saveSession(SESSION);

    expect(await createSessionStore().findSession()).toEqual(SESSION);
  });

  it("makes a read wait for a write in progress", async () => {
    const store = createSessionStore();

    const [, session] = await Promise.all([store.saveSession(SESSION), store.findSession()]);

    expect(session).toEqual(SESSION);
  });

  it("never pairs a new account with the previous tokens after a failed write", async () => {
    const store = createSessionStore();
    await store.saveSession(SESSION);
    setItemAsync
      .mockImplementationOnce(setItemAsync.getMockImplementation())
      .mockRejectedValueOnce(new Error("Could not encrypt the value"));

    const account = { email: "other@example.com", grantedFeatures: ["backup"] };
    const result = store.saveSession({ ...SESSION, account });

    await expect(result).rejects.toMatchObject({ code: "unexpected" });
    expect(await store.findSession()).toBeNull();
  });
});
