/*
 * Printing a screen that holds a `.paper` prints that element alone, in three columns.
 * `#root` makes these rules outrank the components' own classes.
 */

@media print {
  @page {
    margin: 12mm;
  }

  #root .paper {
    /* At this zoom, the width that both A4 and Letter have room for. */
    width: 960px;
    zoom: 0.72;
    margin: auto;
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 12px;
    print-color-adjust: exact;
  }

  #root .paper > * {
    grid-column: 1 / -1;
  }

  #root .paper > .paper-column {
    grid-column: auto;
    gap: 12px;
  }

  #root .paper .paper-column * {
    row-gap: 3px;
  }

  #root .paper [role="row"] {
    padding-block: 1px;
  }

  :is(html, body, #root, #root *):has(.paper) {
    all: unset;
    display: block;
  }

  :is(body, #root, #root *):has(.paper) > :not(.paper, :has(.paper)),
  #root .paper .screen-only {
    display: none;
  }
}

@media screen {
  #root .paper-only {
    display: none;
  }
}
