{{define "symbols"}}
<svg class="symbols" aria-hidden="true">
<symbol id="icon-alert" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5M12 16.4v.1"/></symbol>
<symbol id="icon-car" viewBox="0 0 24 24"><path d="M3.5 17v-5l2.3-5.5h12.4l2.3 5.5v5zM3.5 12h17M5.5 17v2M18.5 17v2M7 14.5h1M16 14.5h1"/></symbol>
<symbol id="icon-check" viewBox="0 0 24 24"><path d="m5 12.5 4.5 4.5 9.5-10"/></symbol>
<symbol id="icon-chevron" viewBox="0 0 24 24"><path d="m9.5 6 6 6-6 6"/></symbol>
<symbol id="icon-clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5.5h4"/></symbol>
<symbol id="icon-close" viewBox="0 0 24 24"><path d="m6.5 6.5 11 11M17.5 6.5l-11 11"/></symbol>
<symbol id="icon-document" viewBox="0 0 24 24"><path d="M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zM13 3v6h6M9 13.5h6M9 17h6"/></symbol>
<symbol id="icon-flag" viewBox="0 0 24 24"><path d="M5.5 21V4.5c5-2.5 8 2.5 13.5 0v9.5c-5.5 2.5-8.5-2.5-13.5 0"/></symbol>
<symbol id="icon-garage" viewBox="0 0 24 24"><path d="M3.5 20V9L12 4l8.5 5v11M7.5 20v-8.5h9V20M7.5 14.5h9M7.5 17.5h9"/></symbol>
<symbol id="icon-key" viewBox="0 0 24 24"><circle cx="8" cy="15.5" r="4.5"/><path d="M11.3 12.3 19.5 4M17 6.5l3 3M14.3 9.3l2 2"/></symbol>
<symbol id="icon-link" viewBox="0 0 24 24"><path d="M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M7.5 12H10M14 12h2.5"/></symbol>
<symbol id="icon-moon" viewBox="0 0 24 24"><path d="M20 14.5A8.5 8.5 0 1 1 9.5 4 7.5 7.5 0 0 0 20 14.5z"/></symbol>
<symbol id="icon-navigate" viewBox="0 0 24 24"><path d="M19.5 4.5 3.5 11.5l7.5 1.5 1.5 7.5z"/></symbol>
<symbol id="icon-person" viewBox="0 0 24 24"><circle cx="12" cy="8" r="4"/><path d="M4.5 20.5c.5-8 14.5-8 15 0z"/></symbol>
<symbol id="icon-pin" viewBox="0 0 24 24"><path d="M12 21.5c-3-3.5-6.5-8-6.5-12a6.5 6.5 0 0 1 13 0c0 4-3.5 8.5-6.5 12z"/><circle cx="12" cy="9.5" r="2.2"/></symbol>
<symbol id="icon-wrench" viewBox="0 0 24 24"><path d="M17 3.8a5.2 5.2 0 0 0-6.4 6.7l-6.4 6.4a2 2 0 0 0 2.9 2.9l6.4-6.4A5.2 5.2 0 0 0 20.2 7L17 10.2l-3.2-3.2z"/></symbol>
</svg>
{{end}}
