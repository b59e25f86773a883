import type { Line, LineMark } from "@orloj/common";

export const markOf = ({ id, code, mode, colour }: Line): LineMark => ({
  lineId: id,
  lineCode: code,
  mode,
  colour,
});
