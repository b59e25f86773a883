import { expect, onTestFinished, test } from "vitest";
import { listen } from "../../../dev/listen";
import { HttpPaymentGateway } from "../../src/gateways/payment.gateway";
import { NoAnswer } from "../../src/gateways/provider-client";

async function gatewayThat(answers) {
  const { url, close } = await listen((_request, response) => answers(response));
  onTestFinished(close);
  return new HttpPaymentGateway({ GATEWAY_URL: url, GATEWAY_KEY: "key" });
}

test.each([
  ["an error status, whatever its body says", 402, '{"status":"failed","reason":"No"}'],
  ["a redirect", 307, ""],
  ["a proxy's page", 200, "<html>Maintenance</html>"],
  ["a success with no reference", 200, '{"status":"succeeded"}'],
  ["a word that isn't final", 200, '{"status":"pending","approvalUrl":"https://bank.test/"}'],
])("%s doesn't close a charge", async (_case, status, body) => {
  const gateway = await gatewayThat((response) =>
    response.writeHead(status, { Location: "/" }).end(body),
  );
  await expect(gateway.closeCharge("key")).rejects.toThrow(NoAnswer);
});

test("a decline counts even with extra fields and a reason that couldn't be stored", async () => {
  const answer = { status: "failed", reason: `No\u0000funds${"!".repeat(1000)}`, riskScore: 3 };
  const gateway = await gatewayThat((response) => response.end(JSON.stringify(answer)));
  expect(await gateway.closeCharge("key")).toEqual({
    status: "failed",
    reason: "No funds".padEnd(300, "!"),
  });
});
