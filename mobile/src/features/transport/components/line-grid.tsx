import { TRANSIT_MODES, type Line, type TransitMode } from "@orloj/common";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { List } from "@/components/list";
import { Section } from "@/components/section";
import { Inline } from "@/components/stack";
import { column, space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLoadLineAhead } from "../api/transit";
import { markOf } from "../lib/line-mark";
import { LineBadge, ModeIcon } from "./line-badge";

const CELL_WIDTH = 58;
// Nobody would scroll past seven hundred buses to the trains and ferries.
const MODES: TransitMode[] = [...TRANSIT_MODES.filter((mode) => mode !== "bus"), "bus"];

type Item = { mode: TransitMode; night: boolean } | Line[];

function headingsAndRows(lines: Line[], columns: number): Item[] {
  const headings = MODES.flatMap((mode) => [false, true].map((night) => ({ mode, night })));
  return headings.flatMap((heading) => {
    const group = lines.filter(
      ({ mode, night }) => mode === heading.mode && night === heading.night,
    );
    const rows = Array.from({ length: Math.ceil(group.length / columns) }, (_, row) =>
      group.slice(row * columns, (row + 1) * columns),
    );
    return rows.length > 0 ? [heading, ...rows] : [];
  });
}

interface Props {
  lines: Line[] | undefined;
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function LineGrid({ lines, header, whenEmpty }: Props) {
  const { t } = useTranslation("transport");
  const navigation = useAppNavigation();
  const loadLine = useLoadLineAhead();
  const width = Math.min(useWindowDimensions().width, column.maxWidth) - space.xl;
  const columns = Math.max(1, Math.floor(width / CELL_WIDTH));
  const items = useMemo(() => headingsAndRows(lines ?? [], columns), [lines, columns]);

  return (
    <List
      data={items}
      getItemType={(item) => (Array.isArray(item) ? "lines" : "heading")}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) =>
        Array.isArray(item) ? (
          <Inline style={styles.row}>
            {item.map((line, index) => (
              <LineBadge
                key={index}
                line={markOf(line)}
                large
                style={[styles.cell, { width: width / columns - space.sm }]}
                hitSlop={space.xs}
                onPressIn={() => loadLine(line.id)}
                onPress={() => navigation.navigate("Line", { lineId: line.id })}
              />
            ))}
          </Inline>
        ) : (
          <Inline style={styles.heading}>
            <ModeIcon mode={item.mode} />
            <Section
              title={t(item.night ? "atNight" : "byDay", { modes: t(`modes.${item.mode}`) })}
            />
          </Inline>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
  row: { paddingVertical: space.xs },
  cell: { flexShrink: 1 },
});
