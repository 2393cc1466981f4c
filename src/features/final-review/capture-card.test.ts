import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { captureCard } from "./capture-card";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe("captureCard", () => {
  it.each([
    ["ios", 3, { width: 360, height: 540 }],
    ["ios", 2, { width: 540, height: 810 }],
    ["android", 2.625, { width: 1080, height: 1620 }],
  ])("requests 1080 by 1620 pixels on %s at pixel ratio %d", (platform, pixelRatio, expected) => {
    const cardRef = { current: {} };
    jest.replaceProperty(Platform, "OS", platform);
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

    captureCard(cardRef);

    expect(captureRef).toHaveBeenLastCalledWith(cardRef, expect.objectContaining(expected));
  });
});
