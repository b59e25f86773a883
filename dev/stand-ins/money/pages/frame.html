<!doctype html>
<html lang="{{locale}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../styles.css" />
    <title>{{title}}</title>
  </head>
  <body>
    <main>
      <p class="brand">{{brand}}</p>
      <h1>{{title}}</h1>
      {{{content}}}
      <p class="notice">{{words.notice}}</p>
    </main>
  </body>
</html>
