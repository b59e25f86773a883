import { expect, onTestFinished, test, vi } from "vitest";
import { registration } from "./account.validator";
import { parsed, typedText } from "./general.validator";

test("accents typed apart from their letters are joined to them", () => {
  expect(typedText(10).validate(" Z\u030cluta\u0301\n").value).toBe("\u017dlut\u00e1");
});

test("a huge text is refused before anything slow reads it", () => {
  const accents = `a${"\u0323\u0301".repeat(1000)}`;
  const read = vi.fn();
  const normalise = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalise.mockRestore());

  const refusals = [
    typedText(100).validate(accents),
    parsed("anything", read).validate(accents),
    registration.validate({ email: "a@example.test", password: accents }),
  ];

  for (const { error } of refusals) expect(error.message).toMatch(/\d+ characters/);
  expect(normalise).not.toHaveBeenCalled();
  expect(read).not.toHaveBeenCalled();
});
