<section>
  <p class="amount">{{amount}}</p>
  <dl>
    <dt>{{words.merchant}}</dt>
    <dd>Orloj</dd>
    <dt>{{words.card}}</dt>
    <dd>•••• {{last4}}</dd>
  </dl>
</section>
<form method="post">
  <button class="wide" name="decision" value="approve">{{words.approve}}</button>
  <button class="wide quiet" name="decision" value="reject">{{words.reject}}</button>
</form>
