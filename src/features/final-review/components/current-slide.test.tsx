import { render } from "@testing-library/react-native";
import { Profiler } from "react";
import { getTermReview } from "@/domain/term-review";
import { advanceTime } from "@tests/support/actions";
import { buildProfile } from "@tests/support/builders";
import { CurrentSlide } from "./current-slide";

describe("CurrentSlide", () => {
  it("renders once while 1,000 days count up and fill the grid", async () => {
    jest.useFakeTimers();
    const review = getTermReview(buildProfile({ termDays: 1000 }), [], "2030-01-01");
    const onRender = jest.fn();
    render(
      <Profiler id="slide" onRender={onRender}>
        <CurrentSlide slide={{ id: "days" }} review={review} isAnimated />
      </Profiler>,
    );

    await advanceTime(1800);

    expect(onRender).toHaveBeenCalledTimes(1);
  });
});
