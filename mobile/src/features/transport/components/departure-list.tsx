import { pragueDate } from "@orloj/common";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "@/components/list";
import { Section } from "@/components/section";
import { Touchable } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { themed } from "@/hooks/use-theme";
import { expectedAt, leavesSoon, type BoardRow } from "../lib/board";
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
      renderItem={({ item, index }) => <Entry row={item} before={rows[index - 1]} now={now} />}
    />
  );
}

interface EntryProps extends Pick<Props, "now"> {
  row: BoardRow;
  before: BoardRow | undefined;
}

const Entry = memo(function Entry({ row, before, now }: EntryProps) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const day = pragueDate(expectedAt(row));
  const opensDay = now !== undefined && day > pragueDate(before ? expectedAt(before) : now);
  return (
    <>
      {opensDay && (
        <View style={styles.day}>
          <Section title={format.day(day)} />
        </View>
      )}
      <Touchable
        style={styles.row}
        onPress={() => navigation.push("Line", { lineId: row.lineId, headsign: row.headsign })}
      >
        <DepartureRow row={row} soon={now !== undefined && leavesSoon(row, now)} />
      </Touchable>
    </>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    day: { paddingTop: space.xl, paddingBottom: space.xs },
    row: { borderBottomWidth: 1, borderBottomColor: palette.border },
  }),
);
