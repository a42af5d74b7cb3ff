html {
  background: gainsboro;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  /* Makes the body the containing block of sheets, which have a fixed position. */
  contain: paint;
}

/* As on a phone, an inactive screen keeps its layout and scroll position but takes no focus. */
#root div[aria-hidden='true']:not([dir], [role]) {
  display: flex !important;
  visibility: hidden;
}
