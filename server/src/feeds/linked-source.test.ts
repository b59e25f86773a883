import { expect, test } from "vitest";
import { linkedSource } from "./linked-source";

const feed = { url: "https://feeds.example.test/v3/gbfs.json", headers: { "X-Key": "secret" } };

test("a link on the feed's own origin carries its key", () => {
  expect(linkedSource(feed, "status.json")).toEqual({
    url: "https://feeds.example.test/v3/status.json",
    headers: feed.headers,
  });
});

test.each([
  "https://cdn.example.test/status.json",
  "https://feeds.example.test:8443/status.json",
  "http://feeds.example.test/status.json",
])("%s is another origin, and gets no key", (url) => {
  expect(linkedSource(feed, url)).toEqual({ url });
});

test.each(["file:///city/status.json", "FILE:///city/status.json", "data:,{}", "http://"])(
  "a remote feed can't link to %s",
  (url) => {
    expect(() => linkedSource(feed, url)).toThrow("isn't a web address");
  },
);

test("a feed on disk may link to the file beside it", () => {
  expect(linkedSource({ url: "file:///city/gbfs.json" }, "status.json")).toEqual({
    url: "file:///city/status.json",
  });
});
