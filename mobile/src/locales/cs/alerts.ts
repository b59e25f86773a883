export const alerts = {
  extend: "Prodloužit",
  expiry: {
    title: "Parkování končí v {{end}}",
    body: {
      possible: "{{plate}}, {{zone}}. Prodlužte ho, nebo přeparkujte.",
      atMaxStay: "{{plate}}, {{zone}}. Déle se tu stát nesmí, přeparkujte.",
      unknown: "{{plate}}, {{zone}}. Ověřte si v Orloji, zda platba prošla.",
    },
  },
  ended: {
    title: "Parkování skončilo v {{end}}",
    body: "{{plate}} už nemá v zóně {{zone}} zaplaceno.",
  },
  leave: {
    title: "Je čas vyrazit k autu",
    body: "{{plate}} má v zóně {{zone}} zaplaceno do {{end}}.",
  },
  unconfirmed: {
    title: "Platba není potvrzená",
    body: "{{plate}} možná nemá v zóně {{zone}} zaplaceno. Ověřte to v Orloji.",
  },
  arrival: {
    title: "Parkujete tady?",
    body: "V zóně {{zone}} se teď platí. Klepnutím přejdete k platbě.",
    mute: "Tady nepřipomínat",
    muted: "Připomínky vypnuty: {{place}} a okolí",
  },
  paidHours: {
    title: "Od {{start}} se za parkování platí",
    body: "Zaplaťte v zóně {{zone}}, nebo přeparkujte.",
    remindMe: "Připomenout",
    cancel: "Zrušit připomínku",
    set: "Připomínka nastavena: {{time}}",
  },
  refused: {
    title: "Orloj má vypnutá oznámení",
    message:
      "Telefon je blokuje, takže vás Orloj nemůže včas upozornit. Povolte je v nastavení telefonu.",
  },
  background: {
    title: "Používat polohu na pozadí?",
    message:
      "Aby Orloj poznal, že jste přijeli do placené zóny, potřebuje vaši polohu, i když je zavřený. Slouží jen k vyhledání zón v okolí a náš server ji neukládá. Až se telefon zeptá, zvolte „Vždy“.",
    confirm: "Pokračovat",
    allow: "Povolit polohu",
    missing: "Připomínka po příjezdu na tomto telefonu nefunguje, dokud polohu nepovolíte „Vždy“.",
  },
  settings: {
    title: "Oznámení",
    notSaved: "Změna se neuložila",
    unasked: "Povolte oznámení, aby vás Orloj mohl upozornit před koncem parkování.",
    allow: "Povolit oznámení",
    whileParked: "Během parkování",
    expiry: "Upozornění před koncem",
    expiryHint: "Než zaplacený čas vyprší, i bez signálu",
    lead: "Jak dlouho předem",
    ended: "Konec parkování",
    endedHint: "Když zaplacený čas vyprší",
    onTime: "Upozornit na minutu přesně",
    onTimeHint: "Povolte Orloji „Budíky a připomenutí“, jinak může Android upozornění zpozdit",
    onTheWay: "Na cestě",
    arrival: "Připomínka po příjezdu",
    arrivalHint: "Když přijedete do placené zóny a nemáte zaplaceno",
    muted: "Kde nepřipomínat",
    around: "Okolí zóny {{zone}}",
    unmute: "Znovu připomínat: {{place}}",
  },
};
