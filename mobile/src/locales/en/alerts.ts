export const alerts = {
  extend: "Extend",
  expiry: {
    title: "Parking ends at {{end}}",
    body: {
      possible: "{{plate}} in {{zone}}. Extend it or move the car.",
      atMaxStay: "{{plate}} reaches the max stay in {{zone}}. Move the car.",
      unknown: "{{plate}} in {{zone}}. Open Orloj to check the payment.",
    },
  },
  ended: { title: "Parking ended at {{end}}", body: "{{plate}} is no longer covered in {{zone}}." },
  leave: {
    title: "Leave now to reach your car",
    body: "{{plate}} is paid for in {{zone}} until {{end}}.",
  },
  unconfirmed: {
    title: "Payment not confirmed",
    body: "{{plate}} may not be covered in {{zone}}. Open Orloj to check.",
  },
  arrival: {
    title: "Parking here?",
    body: "{{zone}} is a paid zone right now. Tap to pay.",
    mute: "Don't remind me here",
    muted: "No more reminders around {{place}}",
  },
  paidHours: {
    title: "Paid parking starts at {{start}}",
    body: "Pay for {{zone}} or move the car.",
    remindMe: "Remind me",
    cancel: "Cancel reminder",
    set: "Reminder set for {{time}}",
  },
  refused: {
    title: "Notifications are off for Orloj",
    message:
      "Your phone blocks them, so Orloj can't warn you in time. Allow them in the phone's settings.",
  },
  background: {
    title: "Use location in the background?",
    message:
      "To notice that you have come to a paid zone, Orloj needs your location even when it is closed. It is used only to look up the zones around you, and our server never stores it. When your phone asks, choose “Always”.",
    confirm: "Continue",
    allow: "Allow location",
    missing: "The arrival reminder can't work on this phone until location is allowed “Always”.",
  },
  settings: {
    title: "Notifications",
    notSaved: "The change wasn't saved",
    unasked: "Allow notifications, so that Orloj can warn you before your parking ends.",
    allow: "Allow notifications",
    whileParked: "While parked",
    expiry: "Expiry warning",
    expiryHint: "Before your paid time runs out, even with no signal",
    lead: "How long before the end",
    ended: "Session ended",
    endedHint: "When your paid time is over",
    onTime: "Warn on the minute",
    onTimeHint: "Allow “Alarms & reminders” for Orloj, or Android may warn you late",
    onTheWay: "On the way",
    arrival: "Zone reminder on arrival",
    arrivalHint: "When you come to a paid zone with no parking running",
    muted: "No reminders here",
    around: "Around {{zone}}",
    unmute: "Remind me around {{place}} again",
  },
};
