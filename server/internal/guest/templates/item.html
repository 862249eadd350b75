{{define "thumbnail"}}
<div class="thumbnail">{{if .ImageURL}}<img src="{{.ImageURL}}" alt="" loading="lazy">{{else}}{{icon "gift"}}{{end}}</div>
{{end}}

{{define "shop"}}
{{if .URL}}
<p class="shop"><a href="{{.URL}}" target="_blank" rel="noopener nofollow">{{.Shop}}</a></p>
{{else if .Shop}}
<p class="shop">{{.Shop}}</p>
{{end}}
{{end}}

{{define "card"}}
<li class="card{{if .OwnReservations}} is-own{{else if not .Remaining}} is-reserved{{end}}" id="item-{{.ID}}" data-remaining="{{.Remaining}}" data-price="{{.PriceBand}}">
<div class="card-body">
<h3 id="name-{{.ID}}">{{.Name}}</h3>
{{template "shop" .}}
{{with .Note}}<p class="note">{{.}}</p>{{end}}
<p class="facts"><b>{{.Price}}</b> <span class="remaining">{{.RemainingText}}</span></p>
{{range .OwnReservations}}
<button class="button is-outlined" formmethod="post" formaction="/reservations/{{.ID}}/cancel" aria-describedby="name-{{$.ID}}"{{if $.IsReadOnly}} disabled{{end}}>{{tQuantity "card.cancelOwn" .Quantity}}</button>
{{else}}
{{if not .Remaining}}
<button class="button is-muted" type="button" aria-disabled="true" aria-describedby="name-{{.ID}}">{{t "card.reserved"}}</button>
{{else if .IsPreview}}
<button class="button" type="button" disabled>{{t "card.reserve"}}</button>
{{else if not .IsReadOnly}}
<button class="button" name="itemId" value="{{.ID}}" aria-describedby="name-{{.ID}}">{{t "card.reserve"}}</button>
{{end}}
{{end}}
</div>
<div class="tile">
{{if .IsFavourite}}<p class="badge">{{icon "star"}}{{t "card.favourite"}}</p>{{end}}
{{if .ImageURL}}<img src="{{.ImageURL}}" alt="" {{if .IsAboveFold}}fetchpriority="high"{{else}}loading="lazy"{{end}}>{{else}}{{icon "gift"}}{{end}}
{{if and .OwnReservations .Remaining (not .IsReadOnly)}}
<button class="reserve-more" name="itemId" value="{{.ID}}" aria-label="{{t "card.reserveMore"}}" aria-describedby="name-{{.ID}}">{{icon "plus"}}</button>
{{end}}
</div>
</li>
{{end}}
