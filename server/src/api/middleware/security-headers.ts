import helmet from "helmet";

/** For every answer. The headers left out only matter to what a browser shows. */
export const dataHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** For pages and files. TLS ends at the proxy, so forcing it would break a plain local address. */
export const documentHeaders = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});
