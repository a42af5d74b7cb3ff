function parseGroups(text: string): string[][] {
  return text.split(',').map((group) => group.trim().split(/\s+/));
}

/** In each group of equivalent words, the first is the canonical one. */
export const DIRECTIONS = parseGroups(`
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast, sw southwest`);

export const STREET_WORDS = parseGroups(`
  aly alley, ave avenue av, blvd boulevard, brg bridge, brk brook, byp bypass, cir circle,
  cor corner, cres crescent, crk creek, ct court, ctr center centre, cv cove, dr drive,
  est estate, ests estates, expy expressway, ext extension, frk fork, ft fort, fwy freeway,
  gdns gardens, gln glen, grn green, grv grove, hl hill, hls hills, holw hollow, hts heights,
  hwy highway, jct junction, knl knoll, lk lake, ln lane, lndg landing, mdw meadow,
  mdws meadows, mnr manor, mt mount, mtn mountain, pkwy parkway, pl place, plz plaza, pt point,
  rd road, rdg ridge, rte route rt, spgs springs, sq square, st street str saint, sta station,
  ter terrace terr, tpke turnpike, trl trail, vlg village, vly valley, vw view, way wy,
  xing crossing, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth,
  7th seventh, 8th eighth, 9th ninth, 10th tenth`);

/** The words of each US state's name, by its postal code. */
export const US_STATE_WORDS = new Map(
  parseGroups(`
    al alabama, ak alaska, az arizona, ar arkansas, ca california, co colorado, ct connecticut,
    de delaware, dc district of columbia, fl florida, ga georgia, hi hawaii, id idaho,
    il illinois, in indiana, ia iowa, ks kansas, ky kentucky, la louisiana, me maine,
    md maryland, ma massachusetts, mi michigan, mn minnesota, ms mississippi, mo missouri,
    mt montana, ne nebraska, nv nevada, nh new hampshire, nj new jersey, nm new mexico,
    ny new york, nc north carolina, nd north dakota, oh ohio, ok oklahoma, or oregon,
    pa pennsylvania, pr puerto rico, ri rhode island, sc south carolina, sd south dakota,
    tn tennessee, tx texas, ut utah, vt vermont, va virginia, wa washington, wv west virginia,
    wi wisconsin, wy wyoming`).map(([code, ...words]) => [code, words]),
);
