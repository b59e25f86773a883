<form method="post">
  <div class="wide">
    <label for="number">{{words.number}}</label>
    <input
      id="number"
      name="number"
      value="{{typed.number}}"
      inputmode="numeric"
      autocomplete="off"
      aria-invalid="{{faults.number}}"
      aria-describedby="number-fault"
      autofocus
    />
    <small id="number-fault">{{#if faults.number}}{{words.badNumber}}{{/if}}</small>
  </div>
  <div>
    <label for="expiry">{{words.expiry}}</label>
    <input
      id="expiry"
      name="expiry"
      value="{{typed.expiry}}"
      placeholder="{{words.expiryFormat}}"
      inputmode="numeric"
      autocomplete="off"
      aria-invalid="{{faults.expiry}}"
      aria-describedby="expiry-fault"
    />
    <small id="expiry-fault">{{#if faults.expiry}}{{words.badExpiry}}{{/if}}</small>
  </div>
  <div>
    <label for="code">{{words.code}}</label>
    <input
      id="code"
      name="code"
      value="{{typed.code}}"
      inputmode="numeric"
      autocomplete="off"
      aria-invalid="{{faults.code}}"
      aria-describedby="code-fault"
    />
    <small id="code-fault">{{#if faults.code}}{{words.badCode}}{{/if}}</small>
  </div>
  <button class="wide">{{words.save}}</button>
  <a class="wide quiet" href="{{returnUrl}}">{{words.cancel}}</a>
</form>
