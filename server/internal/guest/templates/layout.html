{{define "pageStart"}}<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
{{with .LinkCard}}
<meta property="og:title" content="{{.Title}}">
<meta property="og:description" content="{{.Description}}">
<meta property="og:image" content="{{.ImageURL}}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:width" content="{{.ImageWidth}}">
<meta property="og:image:height" content="{{.ImageHeight}}">
<meta property="og:image:alt" content="{{.Title}}">
<meta property="og:url" content="{{.URL}}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Óskastund">
<meta name="twitter:card" content="summary_large_image">
<meta name="description" content="{{.Description}}">
{{end}}
<title>{{.Title}} · Óskastund</title>
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="format-detection" content="telephone=no">
<meta name="theme-color" content="{{.Style.HeroColor}}">
<link rel="preload" href="{{.Style.FontURL}}" as="font" type="font/woff2" crossorigin>
<link rel="icon" href="{{staticURL "favicon.svg"}}" type="image/svg+xml">
<link rel="apple-touch-icon" href="{{staticURL "apple-touch-icon.png"}}">
{{/* A half-parsed card or form would shift when the rest of it arrives. */}}
<link rel="expect" href="#{{or .FirstPaintID "toast"}}" blocking="render">
{{with .Style.CSS}}<style id="style">{{.}}</style>{{end}}
<script type="module" src="{{staticURL "main.js"}}"></script>
</head>
<body data-offline-text="{{t "page.offline"}}" data-copied-text="{{t "page.copied"}}" data-copy-failed-text="{{t "page.copyFailed"}}">
<script>{{inlineScript}}</script>
{{template "icons"}}
<div id="page">
<header class="theme-hero {{.HeadingSize}}">
{{with .LanguageLinks}}
<nav class="languages" aria-label="{{t "page.language"}}">
{{range .}}
<a href="{{.URL}}" lang="{{.Code}}" hreflang="{{.Code}}" aria-label="{{.Label}} – {{.Name}}" rel="nofollow"{{if .IsCurrent}} aria-current="true"{{end}}>{{.Label}}</a>
{{end}}
</nav>
{{end}}
<div class="hero-text">
<p class="eyebrow">{{.Eyebrow}}</p>
<h1>{{.Title}}</h1>
{{with .Subtitle}}<p class="subtitle">{{.}}</p>{{end}}
</div>
</header>
{{end}}

{{define "footer"}}
<footer>
<a class="brand" href="/"><img src="{{staticURL "logo.svg"}}" alt="" width="26" height="26" loading="lazy">Óskastund</a>
<p>{{t "page.tagline"}}</p>
<a class="privacy-link" href="/privacy">{{t "page.privacy"}}</a>
</footer>
</div>
{{end}}

{{define "pageEnd"}}
<p id="toast" role="status">{{.Toast}}</p>
</body>
</html>
{{end}}
