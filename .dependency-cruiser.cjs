const TESTS = "\\.test\\.tsx?$|^(server|mobile)/test/";

const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const server = (folders) => `^server/src/(${folders})/`;

module.exports = {
  forbidden: [
    forbid("no-cycles", {}, { circular: true }),
    forbid("nothing-unresolved", {}, { couldNotResolve: true }),
    forbid(
      "shipped-code-knows-no-dev",
      { path: "^(common|server/src|mobile)/", pathNot: TESTS },
      { path: "^(dev|e2e|bench)/" },
    ),
    forbid("common-stands-alone", { path: "^common/" }, { path: "^(server|mobile)/" }),
    forbid(
      "phone-and-server-meet-in-common",
      { path: "^(mobile|server)/" },
      { path: "^(mobile|server)/", pathNot: "^$1/" },
    ),
    forbid(
      "controllers-know-no-routers",
      { path: server("api/controllers") },
      { path: server("api/routers") },
    ),
    forbid(
      "http-and-jobs-go-through-services",
      { path: server("api/routers|api/controllers|jobs|commands") },
      { path: server("repositories|gateways") },
    ),
    forbid(
      "services-know-no-callers",
      { path: server("services") },
      { path: server("api|jobs|commands|wiring") },
    ),
    forbid(
      "lower-layers-know-no-services",
      { path: server("repositories|gateways|feeds|documents|db") },
      { path: server("api|services|jobs|commands|wiring") },
    ),
    forbid(
      "pure-code-does-no-io",
      { path: `^common/src/|${server("transit|search|parking|json")}`, pathNot: TESTS },
      {
        path: `${server("api|services|repositories|gateways|db")}|^(node:)?(fs|http|net)|node_modules/(pg|express)/`,
      },
    ),
    forbid(
      "features-meet-at-their-index",
      { path: "^mobile/src/(features/[^/]+|app)/" },
      {
        path: "^mobile/src/features/",
        pathNot: "^mobile/src/$1/|^mobile/src/features/[^/]+/index\\.ts$",
      },
    ),
    forbid(
      "shared-parts-know-no-feature",
      { path: "^mobile/src/(components|constants|hooks|lib|locales)/" },
      { path: "^mobile/src/(features|app)/" },
    ),
    forbid(
      "only-phone-entries-touch-the-device",
      { pathNot: `^mobile/(index\\.tsx|src/device/)|^dev/phone/|${TESTS}` },
      { path: "^mobile/src/device/" },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(server/dist|dev/web/public)/|/\\.expo/|expo-env\\.d\\.ts" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "react-native", "default", "types"],
      mainFields: ["main", "types"],
    },
  },
};
