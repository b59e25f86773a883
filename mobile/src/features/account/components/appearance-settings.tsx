import { LOCALES } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/section";
import { Segments } from "@/components/segments";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { useAppearance } from "@/lib/appearance";

const THEMES = ["system", "light", "dark"] as const;

export function AppearanceSettings() {
  const { t } = useTranslation("account");
  const appearance = useAppearance();
  return (
    <>
      <Section title={t("language")}>
        <Segments
          options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={appearance.language}
          onChange={(language) => useAppearance.setState({ language })}
        />
      </Section>
      <Section title={t("theme.title")}>
        <Segments
          options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={appearance.theme}
          onChange={(theme) => useAppearance.setState({ theme })}
        />
      </Section>
    </>
  );
}
