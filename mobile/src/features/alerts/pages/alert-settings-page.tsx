import { EXPIRY_LEADS_MIN, type Preferences } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { IconButton } from "@/components/button";
import { SwitchRow } from "@/components/choice-rows";
import { confirm } from "@/components/dialog";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { Row, RowGroup } from "@/components/row";
import { Segments } from "@/components/segments";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { useFailureToast } from "@/components/use-failure-toast";
import { space } from "@/constants/metrics";
import { useMe, useUpdatePreferences } from "@/features/auth";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { usePermission } from "../api/permissions";
import { useArrival } from "../lib/arrival-state";

interface GroupProps {
  preferences: Preferences;
  save: (changes: Partial<Preferences>) => void;
}

export function AlertSettingsPage() {
  const { t } = useTranslation(["alerts", "general"]);
  const { openSettings } = useRuntime();
  const showFailure = useFailureToast(t("settings.notSaved"));
  const { permission, ask } = usePermission("alerts");
  const update = useUpdatePreferences();
  const save = (changes: Partial<Preferences>) =>
    void update.mutateAsync(changes).catch(showFailure);

  return (
    <Page title={t("settings.title")}>
      {permission === "denied" && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t("refused.title")}
          message={t("refused.message")}
          action={{ label: t("general:openSettings"), onPress: openSettings }}
        />
      )}
      {permission === "undetermined" && (
        <Banner
          icon="notifications-outline"
          message={t("settings.unasked")}
          action={{ label: t("settings.allow"), onPress: () => void ask() }}
        />
      )}
      <QueryView query={useMe()}>
        {(preferences) => (
          <>
            <SessionAlerts preferences={preferences} save={save} />
            <ArrivalReminder preferences={preferences} save={save} />
          </>
        )}
      </QueryView>
      <MutedPlaces />
    </Page>
  );
}

function SessionAlerts({ preferences, save }: GroupProps) {
  const { t } = useTranslation("alerts");
  const format = useFormat();
  const { openAlarmSettings } = useRuntime();
  return (
    <RowGroup title={t("settings.whileParked")}>
      <SwitchRow
        icon="alarm-outline"
        title={t("settings.expiry")}
        subtitle={t("settings.expiryHint")}
        on={preferences.notifyExpiry}
        onChange={(notifyExpiry) => save({ notifyExpiry })}
      />
      {preferences.notifyExpiry && (
        <Stack gap="sm" style={styles.lead}>
          <Text variant="label" colour="soft">
            {t("settings.lead")}
          </Text>
          <Segments
            options={EXPIRY_LEADS_MIN.map((value) => ({ value, label: format.duration(value) }))}
            value={preferences.expiryLeadMin}
            onChange={(expiryLeadMin) => save({ expiryLeadMin })}
          />
        </Stack>
      )}
      <SwitchRow
        icon="flag-outline"
        title={t("settings.ended")}
        subtitle={t("settings.endedHint")}
        on={preferences.notifyEnded}
        onChange={(notifyEnded) => save({ notifyEnded })}
      />
      {openAlarmSettings && (
        <Row
          icon="timer-outline"
          title={t("settings.onTime")}
          subtitle={t("settings.onTimeHint")}
          onPress={openAlarmSettings}
        />
      )}
    </RowGroup>
  );
}

function ArrivalReminder({ preferences, save }: GroupProps) {
  const { t } = useTranslation(["alerts", "general"]);
  const { openSettings } = useRuntime();
  const alerts = usePermission("alerts");
  const location = usePermission("backgroundLocation");

  async function turnOn() {
    const question = {
      title: t("background.title"),
      message: t("background.message"),
      confirmLabel: t("background.confirm"),
    };
    if (!(await confirm(question))) return;
    await alerts.ask();
    await location.ask();
    save({ notifyArrival: true });
  }

  const mend =
    location.permission === "denied"
      ? { label: t("general:openSettings"), onPress: openSettings }
      : { label: t("background.allow"), onPress: () => void turnOn() };

  return (
    <>
      <RowGroup title={t("settings.onTheWay")}>
        <SwitchRow
          icon="navigate-outline"
          title={t("settings.arrival")}
          subtitle={t("settings.arrivalHint")}
          on={preferences.notifyArrival}
          onChange={(on) => (on ? void turnOn() : save({ notifyArrival: false }))}
        />
      </RowGroup>
      {preferences.notifyArrival && location.permission && location.permission !== "granted" && (
        <Banner tone="warning" message={t("background.missing")} action={mend} />
      )}
    </>
  );
}

function MutedPlaces() {
  const { t } = useTranslation("alerts");
  const muted = useArrival((state) => state.muted);
  if (muted.length === 0) return null;
  const unmute = (code: string) =>
    void useArrival.setState({ muted: muted.filter((place) => place.code !== code) });

  return (
    <RowGroup title={t("settings.muted")}>
      {muted.map(({ code, name }) => (
        <Row
          key={code}
          icon="notifications-off-outline"
          tone="muted"
          title={name || code}
          subtitle={t("settings.around", { zone: code })}
          trailing={
            <IconButton
              label={t("settings.unmute", { place: name || code })}
              icon="close"
              variant="quiet"
              onPress={() => unmute(code)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
