{{define "reservations"}}
{{template "pageStart" .}}
<main class="narrow">
<form class="surface panel-body">
<input type="hidden" name="token" value="{{.GuestToken}}">
{{template "ownReservations" .Own}}
<p class="hint">{{t "own.linkWarning"}}</p>
</form>
</main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}

{{define "ownReservations"}}
<div class="reservations">
{{range .Reservations}}
<article class="reservation{{if .IsItemDeleted}} is-removed{{end}}" id="reservation-{{.ID}}">
{{template "thumbnail" .Item}}
<div class="reservation-text">
<p class="name" id="reservation-name-{{.ID}}">{{.Item.Name}}</p>
{{if .IsItemDeleted}}
<p class="removed">{{t "own.removed"}}</p>
{{else}}
<p class="summary">{{.Summary}}</p>
{{template "shop" .Item}}
{{with .Item.Note}}<p class="note">{{.}}</p>{{end}}
{{end}}
{{if .IsListArchived}}<p class="closed">{{t "list.archivedTitle"}}</p>{{end}}
</div>
{{if not .IsListArchived}}
<button class="button is-outlined" formmethod="post" formaction="/reservations/{{.ID}}/cancel" aria-describedby="reservation-name-{{.ID}}">{{t "own.cancel"}}</button>
{{end}}
</article>
{{end}}
</div>
{{template "privateLink" .PrivateURL}}
{{end}}

{{define "privateLink"}}
<div class="copy-row private-link">
<p><a href="{{.}}">{{t "own.link"}}</a><span class="hint">{{t "own.linkText"}}</span></p>
<button class="button is-outlined needs-script" type="button" data-copy="{{.}}" aria-label="{{t "page.copy"}}: {{t "own.link"}}">{{t "page.copy"}}</button>
</div>
{{end}}
