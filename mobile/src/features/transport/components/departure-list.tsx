import type { CalendarDate } from "@orloj/common";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "@/components/list";
import { Section } from "@/components/section";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { themed } from "@/hooks/use-theme";
import { useLoadLineAhead } from "../api/transit";
import { dayOpenedBy, leavesSoon, type BoardRow } from "../lib/board";
import { DepartureRow } from "./departure-row";

interface Props {
  rows: BoardRow[];
  /** Given for a board that runs from now, which counts down and names each new day. */
  now: number | undefined;
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function DepartureList({ rows, now, header, whenEmpty }: Props) {
  return (
    <List
      data={rows}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item: row, index }) => (
        <Entry
          row={row}
          newDay={now === undefined ? undefined : dayOpenedBy(row, rows[index - 1], now)}
          soon={now !== undefined && leavesSoon(row, now)}
        />
      )}
    />
  );
}

interface EntryProps {
  row: BoardRow;
  newDay: CalendarDate | undefined;
  soon: boolean;
}

const Entry = memo(function Entry({ row, newDay, soon }: EntryProps) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const loadLine = useLoadLineAhead();
  return (
    <>
      {newDay !== undefined && (
        <View style={styles.day}>
          <Section title={format.day(newDay)} />
        </View>
      )}
      <DepartureRow
        row={row}
        soon={soon}
        style={styles.row}
        onPressIn={() => loadLine(row.lineId)}
        onPress={() => navigation.push("Line", { lineId: row.lineId, headsign: row.headsign })}
      />
    </>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    day: { paddingTop: space.xl, paddingBottom: space.xs },
    row: { borderBottomWidth: 1, borderBottomColor: palette.border },
  }),
);
