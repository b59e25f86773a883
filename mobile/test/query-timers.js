const { clearInterval, clearTimeout, setInterval, setTimeout } = require("node:timers");
const { timeoutManager } = require("@tanstack/react-query");

// The app's cache lasts as long as the app does, and its timers, of up to 14 days, would keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
