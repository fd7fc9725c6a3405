<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8FAFC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0C111D" media="(prefers-color-scheme: dark)" />
    <title>{{.Link.Heading}} · Wishbow</title>
    <meta property="og:site_name" content="Wishbow" />
    <meta property="og:title" content="{{.Link.Heading}}" />
    <meta property="og:description" content="{{.Link.Summary}}" />
    <meta property="og:image" content="{{.PublicURL}}/static/icon.png" />
    <link rel="icon" href="/static/logo.svg" />
    <link rel="apple-touch-icon" href="/static/icon.png" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header><img src="/static/logo.svg" alt="" width="32" height="32" />Wishbow</header>
    <main>
      <section class="introduction">
        <div class="art">
          <img class="art-left" src="/static/birthday.svg" alt="" />
          <img class="art-center" src="/static/myself.svg" alt="" />
          <img class="art-right" src="/static/wedding.svg" alt="" />
        </div>
        <h1>{{.Link.Heading}}</h1>
        <p>{{.Link.Summary}}</p>
        <a class="button button-primary" href="{{.AppURL}}">{{.Text.OpenApp}}</a>
        <p class="desktop-hint">{{.Text.DesktopHint}}</p>
      </section>
      <section>
        <h2>{{.Text.StepsHeading}}</h2>
        <ol>
          <li>
            <h3>{{.Text.Install.Title}}</h3>
            <p>{{.Text.Install.Detail}}</p>
            {{- if or .Site.AppStoreURL .Site.PlayStoreURL}}
            <div class="stores">
              {{- with .Site.AppStoreURL}}<a class="button" href="{{.}}">App Store</a>{{end}}
              {{- with .Site.PlayStoreURL}}<a class="button" href="{{.}}">Google Play</a>{{end}}
            </div>
            {{- end}}
          </li>
          <li>
            <h3>{{.Link.Reopen.Title}}</h3>
            <p>{{.Link.Reopen.Detail}}</p>
          </li>
          <li>
            <h3>{{.Text.SignIn.Title}}</h3>
            <p>{{.Text.SignIn.Detail}}</p>
          </li>
        </ol>
      </section>
    </main>
    <footer>
      <a href="/privacy">{{.Text.Privacy}}</a>
      <a href="/imprint">{{.Text.Imprint}}</a>
    </footer>
  </body>
</html>
