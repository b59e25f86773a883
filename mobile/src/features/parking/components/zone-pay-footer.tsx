import type { Vehicle } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Text } from "@/components/text";
import { gatewayReturnUrl } from "@/features/cards";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { pay } from "../api/payments";
import type { ZoneOffer } from "../hooks/use-zone-offer";
import { carSpotIn } from "../lib/car-spots";
import { canExtend } from "../lib/session-facts";
import { closeZoneSheet } from "../lib/zone-draft";
import { PayFooter, type NextStep } from "./pay-footer";

export function ZonePayFooter({ offer }: { offer: ZoneOffer }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const { zone, minutes, endAt, amountMinor, vehicle, card, replaced, duplicate } = offer;

  if (duplicate && duplicate === replaced) return <Banner message={t("wrong.howTo")} />;
  if (duplicate) {
    const { id: sessionId, plateSnapshot: plate } = duplicate;
    const extend = canExtend(duplicate);
    return (
      <>
        <Banner message={t("zone.alreadyParked", { plate, time: format.time(duplicate.endAt) })} />
        <Button
          label={extend ? t("extend.action") : t("zone.showParking")}
          onPress={() => {
            closeZoneSheet();
            navigation.navigate("Session", { sessionId, extend });
          }}
        />
      </>
    );
  }

  const start = ({ id: vehicleId, plate }: Vehicle) =>
    pay(runtime, {
      kind: "start",
      plate,
      zoneCode: zone.code,
      endAt: endAt.toISOString(),
      replacesSessionId: replaced?.id,
      carSpot: carSpotIn(zone, replaced?.id),
      body: {
        zoneCode: zone.code,
        vehicleId,
        cardId: card.chosen?.id,
        minutes,
        expectedAmountMinor: amountMinor,
        returnUrl: gatewayReturnUrl(),
      },
    });

  function nextStep(): NextStep {
    const amount = format.money(amountMinor);
    const label = amountMinor > 0 ? t("pay.amount", { amount }) : t("pay.free");
    const { chosen } = vehicle;
    if (!signedIn) return { label, onPress: () => navigation.navigate("SignIn") };
    if (offer.unloaded) return { label };
    if (!chosen) return { label: t("vehicle.addToPay"), onPress: vehicle.add };
    if (!card.chosen && amountMinor > 0) return { label: t("card.addToPay"), onPress: card.add };
    return { label: `${label} · ${chosen.plate}`, onPress: () => void start(chosen) };
  }

  return (
    <>
      {/* A refreshed list can change the default plate, so the key restarts the pause before a tap. */}
      <PayFooter key={vehicle.chosen?.id} attempt={offer.attempt} next={nextStep()} />
      {!signedIn && (
        <Text variant="caption" colour="muted" centred>
          {t("pay.signInFirst")}
        </Text>
      )}
    </>
  );
}
