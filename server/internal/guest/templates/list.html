{{define "list"}}
{{template "pageStart" .}}
<main id="list" class="wide"{{if not .IsMemberView}} data-events="{{.Path}}/events" data-version="{{.Version}}" data-revision="{{.Revision}}"{{end}}>
{{if .IsMemberView}}{{template "memberBanner" .}}{{end}}
{{with .Greeting}}<p class="greeting">{{.}}</p>{{end}}
{{if .IsArchived}}
<section class="banner" id="archived">{{icon "lock"}}<div><h2>{{t "list.archivedTitle"}}</h2><p>{{t "list.archivedText"}}</p></div></section>
{{end}}
<form id="list-form" action="{{.Path}}/reserve">
{{/* Enter in a filter activates the first button. This one does nothing, unlike Reserve or Cancel. */}}
<button class="visually-hidden" formmethod="dialog" tabindex="-1" aria-hidden="true"></button>
<input type="hidden" name="slug" value="{{.Slug}}">
{{with .Bank}}{{template "bank" .}}{{end}}
{{with .Own}}
<details class="panel" id="own">
<summary>{{icon "gift"}}<span>{{t "own.title"}}</span><b class="count">{{len .Reservations}}</b>{{icon "chevron"}}</summary>
<div class="panel-body">{{template "ownReservations" .}}</div>
</details>
{{end}}
<h2 class="visually-hidden">{{t "list.gifts"}}</h2>
{{if .ItemCount}}
{{template "filters" .}}
<ul id="cards" data-append-only{{if .IsPartial}} data-partial{{end}}>{{range .Cards}}{{.}}{{end}}</ul>
<section class="notice" id="no-match">{{icon "search"}}<h3>{{t "filter.noMatchTitle"}}</h3><p>{{t "filter.noMatchText"}}</p></section>
{{else}}
<section class="notice" id="empty">{{icon "gift"}}<h3>{{t "list.emptyTitle"}}</h3><p>{{t "list.emptyText"}}</p></section>
{{end}}
</form>
</main>
{{template "footer"}}
<dialog id="dialog" aria-labelledby="sheet-title"{{if .Confirmation}} open{{end}}>{{with .Confirmation}}{{template "confirmation" .}}{{end}}</dialog>
{{template "pageEnd" .}}
{{end}}

{{define "memberBanner"}}
<section class="banner" id="member">
{{icon "hidden"}}
<div>
<h2>{{t "member.title"}}</h2>
<p>{{t "member.text"}}</p>
<form method="post" action="{{.Path}}/guest-mode">
<button class="text-button" aria-describedby="leave-warning">{{t "member.leave"}}</button>
<p class="hint" id="leave-warning">{{t "member.leaveWarning"}}</p>
</form>
</div>
</section>
{{end}}

{{define "bank"}}
<details class="panel" id="bank">
<summary>{{icon "wallet"}}<span>{{t "bank.title"}}</span>{{icon "chevron"}}</summary>
<div class="panel-body">
{{with .Note}}<p class="note">{{.}}</p>{{end}}
<div class="copy-row">
<p><span class="label" id="account-label">{{t "bank.account"}}</span><b>{{.Account}}</b></p>
<button class="button is-outlined needs-script" type="button" data-copy="{{.Account}}" aria-describedby="account-label">{{t "page.copy"}}</button>
</div>
<div class="copy-row">
<p><span class="label" id="kennitala-label">{{t "bank.kennitala"}}</span><b>{{.Kennitala}}</b></p>
<button class="button is-outlined needs-script" type="button" data-copy="{{.Kennitala}}" aria-describedby="kennitala-label">{{t "page.copy"}}</button>
</div>
</div>
</details>
{{end}}

{{define "filters"}}
<div class="toolbar">
{{if gt .ItemCount 1}}
<div id="filters" role="group" aria-label="{{t "filter.label"}}">
{{if not (or .IsMemberView .IsArchived)}}
<label class="chip"><input type="radio" name="show" value=""{{if not .Filter.IsAvailableOnly}} checked{{end}}>{{t "filter.all"}}</label>
<label class="chip"><input type="radio" name="show" value="available" id="available-only"{{if .Filter.IsAvailableOnly}} checked{{end}}>{{t "filter.available"}}</label>
{{end}}
<label class="select-chip">
<select name="price" aria-label="{{t "filter.price"}}">
<option value="">{{t "filter.anyPrice"}}</option>
{{range priceOptions}}<option value="{{.Value}}"{{if eq .Value $.Filter.PriceBand}} selected{{end}}>{{.Label}}</option>{{end}}
</select>
{{icon "chevron"}}
</label>
</div>
{{end}}
{{if not (or .IsMemberView .IsArchived)}}
{{/* Both texts share one grid cell, so that the last reservation moves no card. */}}
<div class="status{{if .IsFullyReserved}} is-complete{{end}}">
<p class="status-open">{{t "list.hint"}}</p>
<p class="status-complete">{{icon "check"}}{{t "list.allReserved"}}</p>
</div>
{{end}}
</div>
{{end}}
