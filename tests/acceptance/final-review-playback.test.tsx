import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { advanceTime, getCountdownLabel, pressButton } from "@tests/support/actions";
import { changeAppState, renderApp } from "@tests/support/render-app";
import { getSlidePosition, openFinalReview, skipSlides } from "@tests/support/review";

const SLIDE_TIMEOUT_MS = 7100;

describe("acceptance check 10: the end date was yesterday", () => {
  it("shows 0 and the banner on Home", async () => {
    await renderApp({ now: "2027-09-28T09:00" });

    expect(getCountdownLabel()).toBe("0 days left, 100% served");
    expect(screen.getByText("Your term is over")).toBeOnTheScreen();
  });

  it("plays the review to its end and offers Share", async () => {
    await renderApp({ now: "2027-09-28T09:00" });

    await pressButton(/^Your term is over/);
    await advanceTime(SLIDE_TIMEOUT_MS);
    await advanceTime(SLIDE_TIMEOUT_MS);
    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(screen.getByRole("heading", { name: "270 days. Done." })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  });
});

describe("banner", () => {
  it("is absent on the last day", async () => {
    await renderApp({ now: "2027-09-27T09:00" });

    expect(screen.queryByText("Your term is over")).not.toBeOnTheScreen();
  });

  it("starts the review again after it was closed midway", async () => {
    await openFinalReview();
    await skipSlides(1);

    await pressButton("Close");
    await pressButton(/^Your term is over/);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });
});

describe("playback", () => {
  it("goes back on a tap on the left", async () => {
    await openFinalReview();
    await skipSlides(2);

    await pressButton("Previous");

    expect(getSlidePosition()).toBe("Slide 2 of 7");
  });

  it("stays on the slide during a hold", async () => {
    await openFinalReview();

    fireEvent(screen.getByRole("button", { name: "Next" }), "longPress");
    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });

  it("plays the rest of the slide after a hold", async () => {
    await openFinalReview();
    await advanceTime(4000);

    await userEvent.longPress(screen.getByRole("button", { name: "Previous" }));
    await advanceTime(3100);

    expect(getSlidePosition()).toBe("Slide 2 of 7");
  });

  it("stays on the slide after Pause", async () => {
    await openFinalReview();

    await pressButton("Pause");
    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });

  it("stays on the slide in the background", async () => {
    await openFinalReview();

    await changeAppState("background");
    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });

  it("continues on resume", async () => {
    await openFinalReview();
    await changeAppState("background");

    await changeAppState("active");
    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 2 of 7");
  });
});

describe("with reduced motion", () => {
  it("does not advance by itself", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await openFinalReview();

    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });
});

describe("with a screen reader", () => {
  const services = { isScreenReaderEnabled: async () => true };

  it("does not advance by itself", async () => {
    await openFinalReview({ services });

    await advanceTime(SLIDE_TIMEOUT_MS);

    expect(getSlidePosition()).toBe("Slide 1 of 7");
  });

  it("announces the slide that Next shows", async () => {
    await openFinalReview({ services });

    await skipSlides(3);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "You picked up 3 penalty days. That added 3 days to your term.",
    );
  });
});
