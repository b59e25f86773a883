import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NumberPlate } from "@/components/number-plate";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { Stack } from "@/components/stack";
import { TopFirst } from "@/components/top-first";
import { useIsCramped } from "@/hooks/use-cramped";
import type { PageProps } from "@/lib/navigation";
import { useSession } from "../api/sessions";
import { CountdownDial } from "../components/countdown";
import { ExtendSheet } from "../components/extend-sheet";
import { SessionActions } from "../components/session-actions";
import { SessionFactsGrid } from "../components/session-facts-grid";
import { CarLinks, SessionRecords } from "../components/session-links";
import { SessionNotices } from "../components/session-notices";
import { SessionPayments } from "../components/session-payments";
import { StateBadge } from "../components/state-badge";
import { ZoneSheet } from "../components/zone-sheet";
import { useStillRunning } from "../hooks/use-running-sessions";
import { asRunOut, canExtend } from "../lib/session-facts";
import { useZoneDraft } from "../lib/zone-draft";

export function SessionPage({ route, navigation }: PageProps<"Session">) {
  const { sessionId, extend } = route.params;
  const { t } = useTranslation("parking");
  const isCramped = useIsCramped();
  const query = useSession(sessionId);
  const running = useStillRunning(query.data && [query.data])?.[0];
  const session = running ?? (query.data && asRunOut(query.data));
  // An alert may open this page while the map's sheet is open, and that sheet isn't wanted here.
  const hasOwnDraft = useZoneDraft(({ draft }) => draft?.fromSessionId === sessionId);

  if (!session) {
    return (
      <Page title={t("title")}>
        <QueryView query={query} />
      </Page>
    );
  }

  const isExtending = extend && running && canExtend(session);
  const badge = <StateBadge state={session.state} />;
  return (
    <Page
      key={sessionId}
      title={session.zoneName}
      action={!isCramped && badge}
      footer={
        <SessionActions session={session} onExtend={() => navigation.setParams({ extend: true })} />
      }
    >
      {!isExtending && <SessionNotices session={session} />}
      <Stack gap="lg" style={styles.hero}>
        {running && <CountdownDial session={session} />}
        <NumberPlate plate={session.plateSnapshot} large />
        {isCramped && badge}
      </Stack>
      <SessionFactsGrid session={session} />
      <TopFirst inView={running ? 1 : 2}>
        <CarLinks session={session} />
        <SessionRecords session={session} />
        <SessionPayments payments={session.payments} />
      </TopFirst>

      {isExtending && (
        <ExtendSheet session={session} onClose={() => navigation.setParams({ extend: false })} />
      )}
      {hasOwnDraft && <ZoneSheet />}
    </Page>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: "center" } });
