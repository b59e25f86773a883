import { AppState } from "react-native";
import { afterPaint } from "@/lib/after-paint";

const work = jest.fn();
beforeEach(() => {
  jest.useFakeTimers();
  work.mockClear();
  AppState.currentState = "active";
});
afterEach(() => jest.useRealTimers());

test("work waits for the next frame", () => {
  afterPaint(work);
  expect(work).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

test("a pocketed phone, which draws no frame, does it at once", () => {
  AppState.currentState = "background";
  afterPaint(work);
  expect(work).toHaveBeenCalledTimes(1);
});

test("a phone that is pocketed before the frame does it then, and not again", () => {
  afterPaint(work);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange("background");
  expect(work).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});
