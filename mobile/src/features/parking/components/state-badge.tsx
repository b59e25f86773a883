import type { SessionState } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import type { Tone } from "@/constants/palette";

const STATE_TONES: Record<SessionState, Tone> = {
  pending: "warning",
  active: "success",
  ended: "muted",
  expired: "muted",
  failed: "danger",
};

export function StateBadge({ state }: { state: SessionState }) {
  const { t } = useTranslation("parking");
  return <Badge label={t(`state.${state}`)} tone={STATE_TONES[state]} />;
}
