import { acceptUndoOffer, showMessage, showUndoOffer } from "./snackbar-store";

function showTestOffer() {
  const offer = { itemId: "entry1", message: "Deleted", onUndo: jest.fn(), onExpire: jest.fn() };
  showUndoOffer(offer);
  return offer;
}

beforeEach(() => jest.useFakeTimers());

describe("undo offer", () => {
  it("survives a message", () => {
    const offer = showTestOffer();
    showMessage("Export failed");

    acceptUndoOffer();

    expect(offer.onUndo).toHaveBeenCalledTimes(1);
  });

  it("does not expire after an undo", () => {
    const offer = showTestOffer();
    acceptUndoOffer();

    jest.advanceTimersByTime(5000);

    expect(offer.onExpire).not.toHaveBeenCalled();
  });

  it("gets the full timeout when it replaces another", () => {
    showTestOffer();
    jest.advanceTimersByTime(4000);
    const offer = showTestOffer();

    jest.advanceTimersByTime(4999);

    expect(offer.onExpire).not.toHaveBeenCalled();
  });
});
