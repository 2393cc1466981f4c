import { screen, within } from "@testing-library/react-native";
import { createFakeNetwork } from "@dev/fakes/network";
import { openTab, pressButton, selectOption } from "@tests/support/actions";
import { buildProfile, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

async function openRanks(profileOverrides = {}, services = {}) {
  await renderApp({ record: buildRecord({ profile: buildProfile(profileOverrides) }), services });
  await openTab("More");
  await pressButton(/^Ranks,/);
}

function getRowTexts(row) {
  return within(row)
    .getAllByText(/./)
    .map((text) => text.props.children);
}

describe("acceptance check 11: ranks offline", () => {
  it("lists the Navy's ranks in order without a network", async () => {
    const networkStatus = createFakeNetwork();
    networkStatus.setOnline(false);
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("offline"));
    await openRanks({ branch: "army" }, { networkStatus });

    await selectOption("Navy");

    expect(screen.getAllByRole("listitem").map((row) => getRowTexts(row)[0])).toEqual([
      "Seaman",
      "Able Seaman",
      "Leading Seaman",
      "Petty Officer",
      "Petty Officer First Class",
      "Chief Petty Officer",
      "Warrant Officer",
      "Reserve Officer Cadet",
      "Ensign",
      "Lieutenant Junior Grade",
      "Lieutenant",
      "Lieutenant Commander",
      "Commander",
      "Captain",
      "Commodore",
      "Rear Admiral",
      "Vice Admiral",
      "Admiral",
    ]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe("Ranks", () => {
  it("opens on the Greek ranks of the user's branch", async () => {
    await openRanks({ branch: "air" });

    expect(screen.getByText(/^Greek Air Force ranks/)).toBeOnTheScreen();
  });

  it("marks a rank that was typed in the other language", async () => {
    await openRanks({ branch: "army", rank: "ΔΕΚΑΝΕΑΣ" });

    const markedRow = screen.getByRole("listitem", { name: "You" });
    expect(getRowTexts(markedRow)).toEqual(["Corporal", "Δεκανέας", "You", "OR-5"]);
  });

  it("does not mark a rank of the same name in another branch", async () => {
    await openRanks({ branch: "army", rank: "Corporal" });

    await selectOption("Air Force");

    expect(screen.queryByText("You")).toBeNull();
  });
});
