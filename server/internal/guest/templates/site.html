{{define "notice"}}
{{template "pageStart" .}}
<main class="narrow">
<section class="surface notice"{{if .IsNotFound}} id="not-found"{{end}}>
{{icon .Icon}}
<p id="notice-text">{{.Text}}</p>
{{if .ActionURL}}<a class="button is-large" href="{{.ActionURL}}">{{.ActionLabel}}</a>{{end}}
{{with .Hint}}<p class="hint">{{.}}</p>{{end}}
</section>
</main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}

{{define "gate"}}
{{template "pageStart" .}}
<main class="narrow">
<form class="surface notice" id="gate" method="post" action="{{.Action}}" novalidate>
{{icon "lock"}}
<p id="notice-text">{{t "gate.text"}}</p>
<div class="field">
<label for="password">{{t "gate.password"}}</label>
<input id="password" name="password" type="password" required autocomplete="current-password" autocapitalize="none" spellcheck="false" enterkeyhint="go"{{if .PasswordError.Text}} autofocus aria-invalid="true" aria-describedby="{{.PasswordError.ID}}"{{end}}>
{{template "fieldError" .PasswordError}}
</div>
<label class="checkbox needs-script"><input type="checkbox" id="reveal-password">{{t "gate.reveal"}}</label>
<button class="button is-large">{{t "gate.submit"}}</button>
</form>
</main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}

{{define "home"}}
{{template "pageStart" .}}
<main class="wide">
<div class="features">
<section class="surface notice">{{icon "gift"}}<h2>{{t "home.collectTitle"}}</h2><p>{{t "home.collectText"}}</p></section>
<section class="surface notice">{{icon "mail"}}<h2>{{t "home.shareTitle"}}</h2><p>{{t "home.shareText"}}</p></section>
<section class="surface notice">{{icon "hidden"}}<h2>{{t "home.surpriseTitle"}}</h2><p>{{t "home.surpriseText"}}</p></section>
</div>
<p class="greeting">{{t "home.guest"}}</p>
</main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}

{{define "privacy"}}
{{template "pageStart" .}}
<main class="narrow">
<div class="surface prose">
<p>{{t "privacy.intro"}}</p>
<h2>{{t "privacy.guestsTitle"}}</h2><p>{{t "privacy.guestsText"}}</p>
<h2>{{t "privacy.ownersTitle"}}</h2><p>{{t "privacy.ownersText"}}</p>
<h2>{{t "privacy.cookiesTitle"}}</h2><p>{{t "privacy.cookiesText"}}</p>
<h2>{{t "privacy.addressTitle"}}</h2><p>{{t "privacy.addressText"}}</p>
<h2>{{t "privacy.cameraTitle"}}</h2><p>{{t "privacy.cameraText"}}</p>
<h2>{{t "privacy.deletionTitle"}}</h2><p>{{t "privacy.deletionText"}}</p>
</div>
</main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}
