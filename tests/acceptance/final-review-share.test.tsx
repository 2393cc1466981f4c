import { screen } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";
import { doubleTapButton, pressButton } from "@tests/support/actions";
import { buildProfile } from "@tests/support/builders";
import { openFinalReview, skipSlides } from "@tests/support/review";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "aW1hZ2U=") }));

async function openSummary(record) {
  const app = await openFinalReview({ record });
  await skipSlides(6);
  return app;
}

describe("summary card", () => {
  it("lists the totals and highlights", async () => {
    await openSummary();

    expect(screen.getAllByLabelText(/: /).map((stat) => stat.props["aria-label"])).toEqual([
      "Duties · 6 h 30 min: 3",
      "Most frequent: Guard",
      "Leave days: 5",
      "Penalty days: 3",
      "Busiest month: March",
      "Longest duty streak: 2 days",
    ]);
  });

  it("shows no name, unit or service number", async () => {
    const profile = buildProfile({ name: "Test Name", unit: "Test Unit", serviceNumber: "123456" });

    await openSummary({ profile });

    expect(screen.getByText("Army · Jan 2027 – Sep 2027")).toBeOnTheScreen();
    expect(screen.queryByText(/Test Name|Test Unit|123456/)).not.toBeOnTheScreen();
  });
});

describe("Share", () => {
  it("passes the captured image to the share sheet", async () => {
    const { services } = await openSummary();

    await pressButton("Share");

    expect(services.files.shareFile).toHaveBeenCalledWith({
      baseName: "reveille-review",
      format: "png",
      content: "aW1hZ2U=",
    });
  });

  it("opens one share sheet on a double tap", async () => {
    const { services } = await openSummary();
    services.files.shareFile.mockReturnValue(new Promise(() => {}));

    await doubleTapButton("Share");

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
  });

  it("reports a failed capture", async () => {
    await openSummary();
    captureRef.mockRejectedValueOnce(new Error("The view cannot be captured"));

    await pressButton("Share");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't share the image/);
  });

  it("reports a failed write", async () => {
    const { services } = await openSummary();
    services.files.shareFile.mockRejectedValueOnce(new Error("No space left on device"));

    await pressButton("Share");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't share the image/);
  });

  it("removes the error after a successful retry", async () => {
    const { services } = await openSummary();
    services.files.shareFile.mockRejectedValueOnce(new Error("No space left on device"));
    await pressButton("Share");

    await pressButton("Share");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});
