{{define "icons"}}
<svg class="sprite" aria-hidden="true">
<symbol id="gift" viewBox="0 0 24 24"><path d="M5 12v7a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-7M4 8h16v4H4zM12 8v13M12 8C11 3 7 2.5 7 5.5 7 7.5 10 8 12 8s5-.5 5-2.5C17 2.5 13 3 12 8"/></symbol>
<symbol id="wallet" viewBox="0 0 24 24"><rect x="3" y="7" width="18" height="13" rx="2.5"/><path d="M4 7.5 16 4a2 2 0 0 1 2.5 2v1M16.5 13.5h.5"/></symbol>
<symbol id="star" viewBox="0 0 24 24"><path fill="currentColor" d="m12 3 2.7 5.8 6.3.8-4.6 4.4 1.2 6.3-5.6-3.1-5.6 3.1L7.6 14 3 9.6l6.3-.8z"/></symbol>
<symbol id="external" viewBox="0 0 24 24"><path d="M7 17 17 7M9 7h8v8"/></symbol>
<symbol id="chevron" viewBox="0 0 24 24"><path d="m6 9 6 6 6-6"/></symbol>
<symbol id="close" viewBox="0 0 24 24"><path d="m6 6 12 12M18 6 6 18"/></symbol>
<symbol id="plus" viewBox="0 0 24 24"><path d="M12 5v14M5 12h14"/></symbol>
<symbol id="minus" viewBox="0 0 24 24"><path d="M5 12h14"/></symbol>
<symbol id="check" viewBox="0 0 24 24"><path d="m5 12.5 4.5 4.5L19 7.5"/></symbol>
<symbol id="lock" viewBox="0 0 24 24"><rect x="5" y="10" width="14" height="11" rx="2.5"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/></symbol>
<symbol id="hidden" viewBox="0 0 24 24"><path d="M3 9c4 7 14 7 18 0M12 14.5V18M7 13l-2 3M17 13l2 3"/></symbol>
<symbol id="clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></symbol>
<symbol id="search" viewBox="0 0 24 24"><circle cx="11" cy="11" r="7"/><path d="m16 16 5 5"/></symbol>
<symbol id="alert" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7.5V13M12 16.3v.2"/></symbol>
<symbol id="mail" viewBox="0 0 24 24"><rect x="3" y="5" width="18" height="14" rx="2.5"/><path d="m4 7 8 6 8-6"/></symbol>
</svg>
{{end}}
