html {
  background: gainsboro;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  /* Makes the body the containing block of sheets, which have a fixed position. */
  contain: paint;
}
