import type { LineMark } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/chip";
import { TopFirst } from "@/components/top-first";
import { useLineName } from "./line-badge";

const CHIPS_IN_VIEW = 7;

interface Props {
  lines: LineMark[];
  /** The line that the user came from. It goes first, where its chip is in view. */
  firstId: string | undefined;
  chosenId: string | undefined;
  onChange: (lineId: string | undefined) => void;
}

export function LineChips({ lines, firstId, chosenId, onChange }: Props) {
  const { t } = useTranslation("transport");
  const lineName = useLineName();
  if (lines.length < 2) return null;
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t("stop.allLines")}
        chosen={!chosenId}
        onPress={() => onChange(undefined)}
      />
      <TopFirst inView={CHIPS_IN_VIEW}>
        {[...lines]
          .sort((a, b) => Number(b.lineId === firstId) - Number(a.lineId === firstId))
          .map((line) => (
            <Chip
              key={line.lineId}
              role="radio"
              label={line.lineCode}
              aria-label={lineName(line)}
              chosen={line.lineId === chosenId}
              onPress={() => onChange(line.lineId)}
            />
          ))}
      </TopFirst>
    </ChipRow>
  );
}
