import { CITY_CENTRE, distanceM, type Place } from "@orloj/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePosition } from "@/hooks/use-position";

const REPLAN_AFTER_M = 150;

/** The user's position as a place. It holds still over a short walk, so results aren't reloaded. */
export function useHere(holdsForM = REPLAN_AFTER_M): Place {
  const { t } = useTranslation("search");
  const position = usePosition();
  const [held, setHeld] = useState(position);
  if (position && (!held || distanceM(held, position) > holdsForM)) setHeld(position);

  return useMemo(() => {
    const { lat, lon } = held ?? CITY_CENTRE;
    return { name: t(held ? "myLocation" : "cityCentre"), kind: "position", lat, lon };
  }, [held, t]);
}
