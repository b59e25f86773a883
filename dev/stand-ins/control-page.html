<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Orloj stand-ins</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.5 system-ui,
          sans-serif;
        accent-color: #5e6ad2;
      }
      body {
        max-width: 800px;
        margin: 32px auto;
        padding: 0 16px;
      }
      section {
        border: 1px solid #8885;
        border-radius: 12px;
        padding: 16px;
        margin: 16px 0;
        overflow-x: auto;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 17px;
      }
      button {
        padding: 8px 12px;
      }
      form {
        display: grid;
        gap: 8px;
        grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
      }
      input[type="number"] {
        width: 70px;
      }
    </style>
  </head>
  <body>
    <h1>Orloj stand-ins</h1>
    <section>
      <h2>Test login and cards</h2>
      <p><code>{{login.email}}</code> with the password <code>{{login.password}}</code></p>
      <p>
        Any card works, such as <code>4242424242424242</code>. <code>4000000000000002</code> is
        saved and then declines every charge, <code>4000000000003220</code> asks for the bank's
        approval, and fleet PIN <code>0000</code> is wrong.
      </p>
    </section>
    <section>
      <h2>Clock: {{time now}} in Prague</h2>
      <button data-minutes="5">+5 min</button>
      <button data-minutes="15">+15 min</button>
      <button data-minutes="60">+1 hour</button>
      <button data-minutes="1440">+1 day</button>
    </section>
    <section>
      <h2>Faults</h2>
      <form>
        {{#each switches}}
        <label>
          {{#if isNumber}}<input type="number" min="0" name="{{name}}" value="{{value}}" /> {{else
          if value}}<input type="checkbox" name="{{name}}" checked /> {{else}}<input
            type="checkbox"
            name="{{name}}"
          />{{/if}} {{name}}
        </label>
        {{/each}}
      </form>
    </section>
    <section>
      <h2>Mailbox</h2>
      {{#each mail}}
      <div>
        <a href="/mail/{{index}}">{{subject}}</a> to {{to}} {{#each attachments}} ·
        <a href="/mail/{{../index}}/attachments/{{@index}}">{{filename}}</a>{{/each}}
      </div>
      {{else}} No mail yet. {{/each}}
    </section>
    <section>
      <h2>Gateway ledger</h2>
      {{#each movements}}
      <div>
        {{type}} of {{money amountMinor}} <small><code>{{key}}</code></small>
      </div>
      {{else}} No money has moved. {{/each}}
    </section>
    <section>
      <h2>City registry</h2>
      {{#each registrations}}
      <div>{{plate}} in {{zoneCode}} from {{time from}} until {{time until}}</div>
      {{else}} No car is registered. {{/each}}
    </section>
    <script>
      const send = (method, path, body) =>
        fetch(path, {
          method,
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify(body),
        });

      for (const button of document.querySelectorAll("[data-minutes]")) {
        button.onclick = async () => {
          await send("POST", "/clock", { advanceMin: button.dataset.minutes });
          location.reload();
        };
      }
      document.forms[0].onchange = ({ currentTarget: form }) => {
        const settings = [...form].map((input) => [
          input.name,
          input.type === "number" ? Number(input.value) : input.checked,
        ]);
        send("PUT", "/switches", Object.fromEntries(settings));
      };
    </script>
  </body>
</html>
