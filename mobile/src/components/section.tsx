import type { ReactNode } from "react";
import { Stack } from "./stack";
import { Text } from "./text";

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text variant="overline" colour="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
