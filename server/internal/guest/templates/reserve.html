{{define "reserve"}}
{{template "pageStart" .}}
<main class="narrow"><div id="dialog" class="surface">{{template "reserveForm" .Form}}</div></main>
{{template "footer"}}
{{template "pageEnd" .}}
{{end}}

{{define "fieldError"}}{{with .Text}}<p class="field-error" id="{{$.ID}}">{{icon "alert"}}{{.}}</p>{{end}}{{end}}

{{define "reserveForm"}}
<form class="sheet" id="reserve-{{.Item.ID}}" method="post" action="{{.Action}}" novalidate>
<input type="hidden" name="itemId" value="{{.Item.ID}}">
<input type="hidden" name="reservationId" value="{{.ReservationID}}">
<div class="sheet-header">
{{template "thumbnail" .Item}}
<div class="sheet-heading">
<h2 id="sheet-title">{{.Item.Name}}</h2>
<p class="summary">{{.Summary}}</p>
</div>
<a class="icon-button" href="{{.ListURL}}" aria-label="{{t "page.close"}}" data-close>{{icon "close"}}</a>
</div>
{{with .Item.Note}}<p class="note">{{.}}</p>{{end}}
<div id="sheet-alert" role="alert">{{with .Alert}}<p>{{.}}</p>{{if $.IsUnavailable}}<a href="{{$.ListURL}}" data-close>{{t "reserve.chooseAnother"}}</a>{{end}}{{end}}</div>
<div class="field" id="name-field">
<label for="guest-name">{{t "reserve.name"}}</label>
<input id="guest-name" name="guestName" value="{{.GuestName}}" required autocomplete="name" autocapitalize="words" enterkeyhint="done"{{if .NameError.Text}} aria-invalid="true" aria-describedby="{{.NameError.ID}}"{{end}}>
{{template "fieldError" .NameError}}
</div>
{{if .HasQuantityField}}
<div class="field" id="quantity-field">
<label for="quantity">{{t "reserve.quantity"}}</label>
<div class="stepper">
<button class="icon-button needs-script" id="decrease" type="button" data-step="-1" aria-label="{{t "reserve.decrease"}}">{{icon "minus"}}</button>
<input id="quantity" name="quantity" type="number" inputmode="numeric" min="1" max="{{.MaxQuantity}}" value="{{.Quantity}}"{{if .QuantityError.Text}} aria-invalid="true" aria-describedby="{{.QuantityError.ID}}"{{end}}>
<button class="icon-button needs-script" id="increase" type="button" data-step="1" aria-label="{{t "reserve.increase"}}">{{icon "plus"}}</button>
</div>
{{template "fieldError" .QuantityError}}
</div>
{{end}}
<div class="field" id="message-field">
<label for="message">{{t "reserve.message"}}</label>
<textarea id="message" name="message" rows="2"{{if .MessageError.Text}} aria-invalid="true"{{end}} aria-describedby="message-hint{{if .MessageError.Text}} {{.MessageError.ID}}{{end}}">{{.Message}}</textarea>
{{template "fieldError" .MessageError}}
<p class="hint" id="message-hint">{{t "reserve.messageHint"}}</p>
</div>
<button class="button is-large{{if .IsUnavailable}} is-muted{{end}}" id="confirm">{{t "card.reserve"}}</button>
<p class="hint is-centered">{{t "reserve.secret"}}</p>
</form>
{{end}}

{{define "confirmation"}}
<form class="sheet confirmation" id="confirmation" method="dialog">
<div class="seal">{{icon "check"}}</div>
<h2 id="sheet-title" tabindex="-1">{{t "confirmation.title"}}</h2>
<p class="thanks">{{tName "confirmation.text" .GuestName}}</p>
<div class="sheet-header">
{{template "thumbnail" .Item}}
<div class="sheet-heading"><h3>{{.Item.Name}}</h3><p class="summary">{{.Summary}}</p></div>
</div>
{{with .Item.URL}}<a class="button is-large" href="{{.}}" target="_blank" rel="noopener nofollow">{{t "confirmation.shop"}}{{icon "external"}}</a>{{end}}
<button class="button is-large{{if .Item.URL}} is-outlined{{end}}">{{t "confirmation.done"}}</button>
{{template "privateLink" .PrivateURL}}
</form>
{{end}}
